import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { usePlatform } from '../../platform';
import { useRecord } from '../../sync';

/**
 * Lets a picker create its value in a full editor. Returns `openEditor(routeName, params)`, which
 * adds the route parameter `newId`. The editor saves its record under that id and goes back, and
 * `onSelect` then receives the record once.
 */
export function useCreateAndSelect(entity, onSelect) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { createUuid } = usePlatform();
  const [newId, setNewId] = useState(null);
  const selectedId = useRef(null);
  const { data: record } = useRecord(entity, newId);
  const selectRecord = useEffectEvent(onSelect);

  useEffect(() => {
    if (record && isFocused && selectedId.current !== record.id) {
      selectedId.current = record.id;
      selectRecord(record);
    }
  }, [record, isFocused]);

  return function openEditor(routeName, params) {
    const id = createUuid();
    setNewId(id);
    navigation.push(routeName, { ...params, newId: id });
  };
}

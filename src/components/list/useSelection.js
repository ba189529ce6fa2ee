import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Holds the selected ids of a list. Android's back button ends the selection. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState([]);
  const isActive = selectedIds.length > 0;

  const clear = useCallback(() => setSelectedIds([]), []);
  const toggle = useCallback(
    (id) =>
      setSelectedIds((ids) =>
        ids.includes(id) ? ids.filter((selectedId) => selectedId !== id) : [...ids, id],
      ),
    [],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        clear();
        return true;
      });
      return () => subscription.remove();
    }, [isActive, clear]),
  );

  return { selectedIds, isActive, toggle, clear, selectAll: setSelectedIds };
}

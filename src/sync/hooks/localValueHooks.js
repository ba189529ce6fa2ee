import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { readLocalValue, writeLocalValue } from '../../database';
import { invalidateLocalQueries } from '../queryApis';
import { defineLocalQuery } from './defineLocalQuery';
import { useAccount } from './SessionContext';

const getLocalValueTag = (key) => `localValue:${key}`;

const useLocalValueQuery = defineLocalQuery({
  entities: (key) => [getLocalValueTag(key)],
  isShared: true,
  run: readLocalValue,
});

/**
 * Returns `{value, setValue, isLoading}` for JSON that this user keeps on this device, such as a
 * list's filter. Setting null removes it.
 */
export function useLocalValue(key, defaultValue = null) {
  const { database } = useAccount();
  const dispatch = useDispatch();
  const { currentData, error } = useLocalValueQuery(key);

  const setValue = useCallback(
    async (value) => {
      await writeLocalValue(database, key, value);
      dispatch(invalidateLocalQueries([getLocalValueTag(key)]));
    },
    [database, dispatch, key],
  );

  const isLoading = currentData === undefined && !error;
  return { value: currentData ?? defaultValue, setValue, isLoading };
}

/**
 * Returns `{draft, isLoading, saveDraft, clearDraft}`. `draft` is what was stored under `key` when
 * the form opened, or null; saving does not render again.
 */
export function useDraft(key) {
  const { database } = useAccount();
  const storageKey = `draft:${key}`;
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    readLocalValue(database, storageKey)
      .catch((error) => console.error(`reading ${storageKey} failed`, error))
      .then((draft) => isCurrent && setLoaded({ storageKey, draft: draft ?? null }));
    return () => {
      isCurrent = false;
    };
  }, [database, storageKey]);

  const saveDraft = useCallback(
    (draft) => writeLocalValue(database, storageKey, draft),
    [database, storageKey],
  );
  const clearDraft = useCallback(() => saveDraft(null), [saveDraft]);

  const isLoading = loaded?.storageKey !== storageKey;
  return { draft: isLoading ? null : loaded.draft, isLoading, saveDraft, clearDraft };
}

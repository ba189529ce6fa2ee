import { useState } from 'react';

import { useContactsWithPositions } from '../../components';
import { useIsOnline } from '../../sync';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useRelationPages, useRelationSearch } from './queries';

/** Reads the list from the cache, or from the server while there is a search text. */
export function useRelationList({ entity, filter, sort, typedText }) {
  const isOnline = useIsOnline();
  const debouncedText = useDebouncedValue(typedText.trim());
  const searchText = isOnline && typedText.trim() !== '' ? debouncedText : '';
  const isSearching = searchText !== '';

  // A jump belongs to the filter and sort that it was made in.
  const viewKey = JSON.stringify([filter, sort]);
  const [jump, setJump] = useState({ viewKey, letter: null, count: 0 });
  const letter = jump.viewKey === viewKey ? jump.letter : null;

  const cachedQuery = useRelationPages({ entity, filter, sort, letter });
  const searchQuery = useRelationSearch({ entity, searchText, filter }, { skip: !isSearching });
  const positionsQuery = useContactsWithPositions(searchQuery.items, {
    skip: !isSearching || entity !== 'contacts',
  });

  if (isSearching) {
    const items = positionsQuery.currentData ?? searchQuery.items;
    return { query: searchQuery, items, searchText, resetKey: `${viewKey}:${searchText}` };
  }
  return {
    query: cachedQuery,
    items: cachedQuery.items,
    searchText,
    resetKey: `${viewKey}:${jump.count}`,
    letter,
    jumpToLetter: (nextLetter) =>
      setJump(({ count }) => ({ viewKey, letter: nextLetter, count: count + 1 })),
  };
}

import { useMailContent } from '../queries';

/** Returns the query of an item's content. What a user registered on this phone needs no request. */
export function useItemContent(item) {
  const isEditable = item.source === 'manual';
  const isLocal = isEditable && item.body !== undefined;
  const query = useMailContent({ id: item.id, isEditable }, { skip: isLocal });

  return isLocal ? { data: { text: item.body, quotedText: '', html: '' } } : query;
}

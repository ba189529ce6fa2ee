import { useState } from 'react';

import { useRecord } from '../../sync';
import { RecordFallback } from '../RecordFallback';

/**
 * Calls `children(record)` with the record as it was when the editor opened, or with null when
 * there is no `id`. Later changes are ignored, so that saving detects them as a conflict.
 */
export function RecordLoader({ entity, id, title, noun, children }) {
  const query = useRecord(entity, id);
  const [openedRecord, setOpenedRecord] = useState(null);

  if (!id) {
    return children(null);
  }
  if (openedRecord?.id === id) {
    return children(openedRecord);
  }
  if (query.data && !query.isFetching) {
    setOpenedRecord(query.data);
  }
  const fallbackQuery = { ...query, isLoading: query.isFetching || Boolean(query.data) };
  return <RecordFallback entity={entity} query={fallbackQuery} title={title} noun={noun} />;
}

import { useMemo, useState } from 'react';

import { useRecord } from '../../sync';
import { RecordFallback } from '../RecordFallback';
import { BaseVersionContext } from './BaseVersionContext';

/**
 * Calls `children(record)` with the record as it was when the editor opened, or with null when
 * there is no `id`. Later changes are ignored, so that saving detects them as a conflict. For
 * the same reason, the record takes the `updatedAt` on which a restored draft was based.
 */
export function RecordLoader({ entity, id, title, noun, children }) {
  const [openedRecord, setOpenedRecord] = useState(null);
  const query = useRecord(entity, openedRecord?.id === id ? null : id, { tracksReload: true });

  if (!id) {
    return children(null);
  }
  if (openedRecord?.id === id) {
    return <OpenedRecord key={id} record={openedRecord} renderEditor={children} />;
  }
  if (query.data && !query.isFetching) {
    setOpenedRecord(query.data);
  }
  const fallbackQuery = { ...query, isLoading: query.isFetching || Boolean(query.data) };
  return <RecordFallback entity={entity} query={fallbackQuery} title={title} noun={noun} />;
}

function OpenedRecord({ record, renderEditor }) {
  const [updatedAt, setBaseUpdatedAt] = useState(record.updatedAt);
  const baseRecord = useMemo(() => ({ ...record, updatedAt }), [record, updatedAt]);
  const baseVersion = useMemo(
    () => ({ openedUpdatedAt: record.updatedAt, setBaseUpdatedAt }),
    [record],
  );

  return <BaseVersionContext value={baseVersion}>{renderEditor(baseRecord)}</BaseVersionContext>;
}

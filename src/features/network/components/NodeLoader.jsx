import { RecordFallback } from '../../../components';
import { useRecord } from '../../../sync';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { createNode } from '../nodeTypes';

/** Renders `children(node)`, or the screen for a record that is loading or gone. */
export function NodeLoader({ type, id, title, children }) {
  const { entity, noun } = RECORD_KINDS[type];
  const query = useRecord(entity, id);

  return query.data ? (
    children(createNode(type, query.data))
  ) : (
    <RecordFallback entity={entity} noun={noun} title={title} query={query} />
  );
}

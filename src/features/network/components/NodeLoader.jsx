import { RecordFallback } from '../../../components';
import { useRecord } from '../../../sync';
import { createNode, NODE_TYPES } from '../nodeTypes';

/** Renders `children(node)`, or the screen for a record that is loading or gone. */
export function NodeLoader({ type, id, title, children }) {
  const { entity, noun } = NODE_TYPES[type];
  const query = useRecord(entity, id);

  return query.data ? (
    children(createNode(type, query.data))
  ) : (
    <RecordFallback entity={entity} noun={noun} title={title} query={query} />
  );
}

import { useState } from 'react';

import { useIsReadOnly, useOutbox } from '../../../sync';
import { ConflictSheet } from './ConflictSheet';

/** Asks about each conflict once. One that the user postpones stays in Pending changes. */
export function ConflictPrompt() {
  const outbox = useOutbox();
  const isReadOnly = useIsReadOnly();
  const [postponedKeys, setPostponedKeys] = useState([]);
  const conflict = outbox.find(
    ({ status, key }) => status === 'conflict' && !postponedKeys.includes(key),
  );

  return conflict && !isReadOnly ? (
    <ConflictSheet
      key={conflict.key}
      conflict={conflict}
      onClose={() => setPostponedKeys([...postponedKeys, conflict.key])}
    />
  ) : null;
}

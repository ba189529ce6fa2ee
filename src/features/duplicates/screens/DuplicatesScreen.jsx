import { useMemo, useState } from 'react';

import { OfflineBanner, PagedList } from '../../../components';
import { EmptyState, Header, Screen, SegmentedControl, Stack } from '../../../design-system';
import { PairCard } from '../components/PairCard';
import { useDuplicatePairs } from '../queries';

const ENTITY_OPTIONS = [
  { value: 'contacts', label: 'Contacts' },
  { value: 'organizations', label: 'Organizations' },
];

const EMPTY_MESSAGES = {
  contacts: 'Contacts with the same name, phone number, e-mail address or profile appear here.',
  organizations: 'Organizations with the same name, website or registration number appear here.',
};

export function DuplicatesScreen() {
  const [entity, setEntity] = useState('contacts');
  const query = useDuplicatePairs(entity);
  // The previous entity's pairs would be drawn as the wrong kind of row.
  const isCurrent = query.currentData !== undefined;
  const pairs = useMemo(
    () => (isCurrent ? [...new Map(query.items.map((pair) => [pair.id, pair])).values()] : []),
    [isCurrent, query.items],
  );

  return (
    <Screen>
      <Header title="Duplicates" />
      <Stack inset gap="sm">
        <SegmentedControl
          label="Show"
          options={ENTITY_OPTIONS}
          value={entity}
          onChange={setEntity}
        />
        <OfflineBanner />
      </Stack>
      <PagedList
        query={query}
        items={pairs}
        entity={entity}
        resetKey={entity}
        grouped={false}
        renderRow={(pair) => <PairCard entity={entity} pair={pair} />}
        emptyState={
          <EmptyState
            icon="check-all"
            tone="success"
            title="No duplicates found"
            message={EMPTY_MESSAGES[entity]}
          />
        }
      />
    </Screen>
  );
}

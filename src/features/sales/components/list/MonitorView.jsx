import { useState } from 'react';

import { PagedList, useSelection } from '../../../../components';
import { ChipRow, EmptyState } from '../../../../design-system';
import { useSalesPermissions } from '../../hooks/useSalesPermissions';
import { useToday } from '../../hooks/useToday';
import { useMonitorPages } from '../../queries/monitor';
import { OwnerChip } from '../FilterChips';
import { FollowUpSheet } from '../FollowUpSheet';
import { MonitorCard } from './MonitorCard';
import { SelectionBar } from './SelectionBar';

const GROUP_TITLES = {
  overdue: 'Overdue',
  today: 'Today',
  expiring: 'Expiring soon',
  noNextStep: 'Without a next step',
  later: 'Later',
};

export function MonitorView({ ownerId, onOwnerChange }) {
  const today = useToday();
  const selection = useSelection();
  const { canEdit } = useSalesPermissions();
  const [followUpSale, setFollowUpSale] = useState(null);
  const query = useMonitorPages({ ownerId, today });

  return (
    <>
      {selection.isActive ? (
        <SelectionBar selection={selection} sales={query.items.filter(canEdit)} />
      ) : (
        <ChipRow>
          <OwnerChip ownerId={ownerId} onChange={onOwnerChange} />
        </ChipRow>
      )}
      <PagedList
        query={query}
        entity="sales"
        resetKey={ownerId ?? 'team'}
        grouped={false}
        hasFloatingButton
        getSectionTitle={(sale) => GROUP_TITLES[sale.monitorGroup]}
        renderRow={(sale) => (
          <MonitorCard
            sale={sale}
            today={today}
            selection={selection}
            onChangeFollowUp={setFollowUpSale}
          />
        )}
        emptyState={
          <EmptyState
            icon="check-all"
            tone="success"
            title="Nothing to follow up"
            message="Open sales appear here, the most urgent first."
          />
        }
      />
      {followUpSale ? (
        <FollowUpSheet sale={followUpSale} onClose={() => setFollowUpSale(null)} />
      ) : null}
    </>
  );
}

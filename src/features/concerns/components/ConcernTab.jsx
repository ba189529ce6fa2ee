import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DetailList } from '../../../components';
import { Button, EmptyState, Inline, SectionHeader, StatCard, Text } from '../../../design-system';
import { useCurrentUser, useIsReadOnly, useWorkspace } from '../../../sync';
import { formatNumber, getToday } from '../../../utils/format';
import { formatCompactMoney } from '../../../utils/moneyFormat';
import { formatAmounts } from '../formatAmounts';
import { useConcernTree } from '../queries';
import { ConcernRow } from './ConcernRow';
import { ConcernSheets } from './ConcernSheets';

export function ConcernTab({ organization }) {
  const isReadOnly = useIsReadOnly();
  const canArrange = useCurrentUser().role === 'admin' && !isReadOnly;
  const currency = useWorkspace()?.currency;
  const query = useConcernTree(
    { organizationId: organization.id, today: getToday(), currency },
    { skip: !currency },
  );
  const [edit, setEdit] = useState(null);
  const members = query.data?.length > 1 ? query.data : [];
  const addChild = canArrange ? () => setEdit({ member: organization, step: 'child' }) : undefined;

  return (
    <>
      <DetailList
        query={query}
        items={members}
        entity="organizations"
        header={
          members.length > 0 ? (
            <>
              <ConcernFigures root={members[0]} />
              <SectionHeader
                title={members[0].name}
                actionLabel="Add company"
                onAction={addChild}
              />
            </>
          ) : null
        }
        renderRow={(member) => (
          <ConcernRow
            member={member}
            isCurrent={member.id === organization.id}
            onOpenMenu={canArrange ? () => setEdit({ member, step: 'menu' }) : undefined}
          />
        )}
        emptyState={
          <EmptyState
            compact
            icon="file-tree-outline"
            title="Not part of a concern"
            message={
              canArrange
                ? 'Link a parent or subsidiary to see contacts and sales for the whole group.'
                : 'An administrator can link it to a parent company or subsidiaries.'
            }
            actionLabel="Add company"
            onAction={addChild}
          >
            {canArrange ? (
              <Button
                title="Set parent"
                variant="secondary"
                size="small"
                onPress={() => setEdit({ member: organization, step: 'parent' })}
              />
            ) : null}
          </EmptyState>
        }
      />
      <ConcernSheets edit={edit} onChange={setEdit} />
    </>
  );
}

function ConcernFigures({ root }) {
  const navigation = useNavigation();
  const year = getToday().slice(0, 4);
  const [open, ...unconvertedOpen] = root.open;
  const [won, ...unconvertedWon] = root.won;
  const unconverted = [
    formatAmounts(unconvertedOpen) && `${formatAmounts(unconvertedOpen)} open`,
    formatAmounts(unconvertedWon) && `${formatAmounts(unconvertedWon)} won`,
  ].filter(Boolean);

  function openBreakdown(title, figure) {
    const query = { figure, concernId: root.id, from: `${year}-01-01`, to: `${year}-12-31` };
    navigation.push('SalesBreakdown', { title, query });
  }

  return (
    <>
      <Inline align="stretch">
        <StatCard
          icon="chart-timeline-variant"
          value={formatCompactMoney(open.amount, open.currency)}
          label="Open in group"
          onPress={() => openBreakdown(`Open at ${root.name}`, 'pipeline')}
        />
        <StatCard
          icon="trophy-outline"
          tone="success"
          value={formatCompactMoney(won.amount, won.currency)}
          label="Won this year"
          onPress={() => openBreakdown(`Won at ${root.name}`, 'won')}
        />
        <StatCard
          icon="account-multiple-outline"
          tone="info"
          value={formatNumber(root.contactCount)}
          label="Contacts"
        />
      </Inline>
      {unconverted.length > 0 ? (
        <Text variant="caption" color="textSecondary">
          Not added in, for lack of an exchange rate: {unconverted.join(' and ')}.
        </Text>
      ) : null}
    </>
  );
}

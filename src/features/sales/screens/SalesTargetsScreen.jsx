import { addMonths, startOfMonth } from 'date-fns';
import { useState } from 'react';

import { FormSwitchField, FormTextField, OfflineBanner, UnsyncedMarker } from '../../../components';
import {
  Header,
  IconButton,
  IconTile,
  Inline,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  showToast,
  Text,
} from '../../../design-system';
import { useHasPulled, useRecordWriter, useWorkspace } from '../../../sync';
import { formatMonthYear, parseDate, toDateString } from '../../../utils/format';
import { sumMoney } from '../../../utils/money';
import { formatDecimalInput, formatMoney } from '../../../utils/moneyFormat';
import { FormSheet } from '../components/FormSheet';
import { NoAccessScreen, WaitingScreen } from '../components/StateScreens';
import { useSalesPermissions } from '../hooks/useSalesPermissions';
import { useSellerOptions } from '../hooks/useSellerOptions';
import { useTargets } from '../queries/settings';
import { targetSchema } from '../schema';

const TITLE = 'Targets';
const TEAM = {
  value: null,
  label: 'Team',
  leading: <IconTile icon="account-group-outline" shape="circle" />,
};

const shiftMonth = (month, monthCount) => toDateString(addMonths(parseDate(month), monthCount));

function listRestOfYear(month) {
  const monthCount = 12 - parseDate(month).getMonth();
  return Array.from({ length: monthCount }, (_, index) => shiftMonth(month, index));
}

export function SalesTargetsScreen() {
  const { canManage } = useSalesPermissions();
  const currency = useWorkspace()?.currency;
  const hasPulled = useHasPulled('sales-targets');

  if (!canManage) {
    return <NoAccessScreen title={TITLE} message="Sales leads and administrators set targets." />;
  }
  return currency && hasPulled ? (
    <TargetList currency={currency} />
  ) : (
    <WaitingScreen title={TITLE} />
  );
}

function TargetList({ currency }) {
  const [month, setMonth] = useState(() => toDateString(startOfMonth(new Date())));
  const [editedOwner, setEditedOwner] = useState(null);
  const sellers = useSellerOptions();
  const yearTargets = useTargets(parseDate(month).getFullYear()).data ?? [];
  const monthTargets = yearTargets.filter((target) => target.month === month);
  const memberAmounts = monthTargets.filter(({ userId }) => userId).map(({ amount }) => amount);

  function renderRow(owner, fallbackText) {
    const target = monthTargets.find(({ userId }) => userId === owner.value);
    return (
      <ListRow
        key={owner.value}
        leading={owner.leading}
        title={owner.label}
        subtitle={target ? formatMoney(target.amount, currency) : fallbackText}
        subtitleLines={2}
        trailing={target ? <UnsyncedMarker id={target.id} /> : null}
        showChevron
        onPress={() => setEditedOwner(owner)}
      />
    );
  }

  return (
    <Screen>
      <Header title={TITLE} />
      <ScreenScrollView>
        <OfflineBanner />
        <Inline justify="space-between">
          <IconButton
            icon="chevron-left"
            label="Previous month"
            onPress={() => setMonth(shiftMonth(month, -1))}
          />
          <Text role="heading" aria-level={2} variant="heading">
            {formatMonthYear(month)}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Next month"
            onPress={() => setMonth(shiftMonth(month, 1))}
          />
        </Inline>
        <RowGroup>
          {renderRow(
            TEAM,
            memberAmounts.length > 0
              ? `${formatMoney(sumMoney(memberAmounts, currency), currency)}, the sum of its members`
              : 'No target',
          )}
        </RowGroup>
        <RowGroup>{sellers.map((seller) => renderRow(seller, 'No target'))}</RowGroup>
      </ScreenScrollView>
      {editedOwner ? (
        <TargetSheet
          owner={editedOwner}
          month={month}
          currency={currency}
          targets={yearTargets.filter(({ userId }) => userId === editedOwner.value)}
          onClose={() => setEditedOwner(null)}
        />
      ) : null}
    </Screen>
  );
}

/** `targets` are those of `owner` in the year of `month`. */
function TargetSheet({ owner, month, currency, targets, onClose }) {
  const { createRecord, deleteRecord, updateRecord } = useRecordWriter();
  const findTarget = (targetMonth) => targets.find((target) => target.month === targetMonth);
  const monthTarget = findTarget(month);
  const remainingMonths = listRestOfYear(month);

  async function saveTargets({ amount, appliesToRestOfYear }) {
    for (const targetMonth of appliesToRestOfYear ? remainingMonths : [month]) {
      const target = findTarget(targetMonth);
      await (target
        ? updateRecord('sales-targets', target, { amount })
        : createRecord('sales-targets', { month: targetMonth, userId: owner.value, amount }));
    }
    showToast({ message: 'Target saved' });
  }

  return (
    <FormSheet
      title={owner.label}
      subtitle={`Revenue to win in ${formatMonthYear(month)}`}
      schema={targetSchema}
      defaultValues={{
        amount: monthTarget ? formatDecimalInput(monthTarget.amount) : '',
        currency,
        appliesToRestOfYear: false,
      }}
      onSubmit={saveTargets}
      onRemove={monthTarget ? () => deleteRecord('sales-targets', monthTarget) : undefined}
      onClose={onClose}
    >
      <FormTextField name="amount" label={`Target (${currency})`} type="decimal" isLast />
      {remainingMonths.length > 1 ? (
        <FormSwitchField name="appliesToRestOfYear" label="Each month until December" />
      ) : null}
    </FormSheet>
  );
}

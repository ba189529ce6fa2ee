import { useState } from 'react';

import { NoResults, PagedList, useSelection } from '../../../../components';
import {
  ChipRow,
  createThemedStyles,
  IconTile,
  Inline,
  SearchField,
  SwipeRow,
  Text,
} from '../../../../design-system';
import { useDebouncedValue } from '../../../../utils/useDebouncedValue';
import { formatAmounts, formatSaleCount } from '../../formatSale';
import { useSaleActions } from '../../hooks/useSaleActions';
import { useSalesPermissions } from '../../hooks/useSalesPermissions';
import { useStageFlow } from '../../hooks/useStageFlow';
import { useToday } from '../../hooks/useToday';
import { useSalePages, useSaleTotals } from '../../queries/saleLists';
import { OPEN_STAGES, STAGE_DETAILS, STAGES } from '../../rules/stages';
import { OptionChip, OwnerChip } from '../FilterChips';
import { SaleRow } from '../SaleRow';
import { SelectionBar } from './SelectionBar';

const STAGE_OPTIONS = [
  { value: 'open', label: 'Open', icon: 'progress-clock', stages: OPEN_STAGES },
  ...STAGES.map((stage) => ({ value: stage, ...STAGE_DETAILS[stage], stages: [stage] })),
  { value: 'all', label: 'All stages', icon: 'format-list-bulleted' },
];

const FLAG_OPTIONS = [
  { value: null, label: 'With or without a flag' },
  { value: 'noNextStep', label: 'No next step' },
  { value: 'inactive', label: 'No activity in 30 days' },
  { value: 'closeDatePassed', label: 'Close date passed' },
  { value: 'contactDeparture', label: 'Contact left or leaving' },
];

const SORT_OPTIONS = [
  { value: 'expectedClose', label: 'Close date' },
  { value: 'amount', label: 'Largest first' },
  { value: 'newest', label: 'Newest first' },
  { value: 'title', label: 'Title' },
];

export function ListView({ ownerId, onOwnerChange, searchRef, focusesSearch }) {
  const styles = useStyles();
  const today = useToday();
  const selection = useSelection();
  const stageFlow = useStageFlow();
  const { canEdit } = useSalesPermissions();
  const [typedText, setTypedText] = useState('');
  const [stageKey, setStageKey] = useState(focusesSearch ? 'all' : 'open');
  const [flag, setFlag] = useState(null);
  const [sort, setSort] = useState('expectedClose');

  const searchText = useDebouncedValue(typedText.trim());
  const { stages } = STAGE_OPTIONS.find((option) => option.value === stageKey);
  const filter = { stages, ownerId, searchText, flag, today };
  const isClosedList = stageKey === 'won' || stageKey === 'lost';
  const query = useSalePages({
    ...filter,
    sort: isClosedList && sort === 'expectedClose' ? 'lastClosed' : sort,
  });

  function clearFilters() {
    setTypedText('');
    setStageKey('all');
    setFlag(null);
    onOwnerChange(null);
  }

  return (
    <>
      <SearchField
        ref={searchRef}
        label="Search sales"
        value={typedText}
        autoFocus={focusesSearch}
        onChangeText={setTypedText}
        style={styles.search}
      />
      {selection.isActive ? (
        <SelectionBar selection={selection} sales={query.items.filter(canEdit)} />
      ) : (
        <ChipRow>
          <OptionChip
            title="Stage"
            options={STAGE_OPTIONS}
            value={stageKey}
            selected={stageKey !== 'all'}
            onChange={setStageKey}
          />
          <OwnerChip ownerId={ownerId} onChange={onOwnerChange} />
          <OptionChip
            title="Flag"
            label={flag ? undefined : 'Flags'}
            options={FLAG_OPTIONS}
            value={flag}
            selected={flag !== null}
            onChange={setFlag}
          />
          <OptionChip
            title="Order"
            icon="sort"
            options={SORT_OPTIONS}
            value={sort}
            onChange={setSort}
          />
        </ChipRow>
      )}
      <PagedList
        query={query}
        entity="sales"
        resetKey={JSON.stringify([filter, sort])}
        hasFloatingButton
        header={query.items.length > 0 ? <ListTotals filter={filter} /> : null}
        renderRow={(sale) => (
          <SelectableSaleRow sale={sale} selection={selection} onMove={stageFlow.chooseStage} />
        )}
        emptyState={<NoResults searchText={searchText} onClear={clearFilters} />}
      />
      {stageFlow.sheets}
    </>
  );
}

function ListTotals({ filter }) {
  const styles = useStyles();
  const { data: totals } = useSaleTotals(filter);

  return totals ? (
    <Inline justify="space-between" style={styles.totals}>
      <Text variant="section">{formatSaleCount(totals.count)}</Text>
      <Text variant="captionStrong" color="primary" align="right" style={styles.totalAmount}>
        {formatAmounts(totals.amounts)}
      </Text>
    </Inline>
  ) : null;
}

function SelectableSaleRow({ sale, selection, onMove }) {
  const isEditable = useSalesPermissions().canEdit(sale);
  const { logActivity, openSale } = useSaleActions();
  const isSelected = selection.selectedIds.includes(sale.id);
  const toggleSelection = () => selection.toggle(sale.id);
  const actions = [
    { label: 'Log', icon: 'note-edit-outline', tone: 'info', onPress: () => logActivity(sale) },
    { label: 'Move', icon: 'swap-horizontal', tone: 'primary', onPress: () => onMove(sale) },
  ];

  return (
    <SwipeRow rowKey={sale.id} enabled={isEditable && !selection.isActive} rightActions={actions}>
      <SaleRow
        sale={sale}
        selected={isSelected}
        leading={isSelected ? <IconTile icon="check" tone="primary" shape="circle" /> : undefined}
        disabled={selection.isActive && !isEditable}
        onPress={selection.isActive ? toggleSelection : () => openSale(sale)}
        onLongPress={isEditable ? toggleSelection : undefined}
      />
    </SwipeRow>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.screen, marginTop: spacing.xs, marginBottom: spacing.xs },
  totals: { paddingHorizontal: spacing.xxs },
  totalAmount: { flex: 1 },
}));

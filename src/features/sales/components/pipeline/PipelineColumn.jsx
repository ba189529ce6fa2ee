import { View } from 'react-native';

import { PagedList } from '../../../../components';
import { createThemedStyles, Inline, Skeleton, Text } from '../../../../design-system';
import { useHasPulled } from '../../../../sync';
import { formatNumber, joinParts } from '../../../../utils/format';
import { formatCompactMoney } from '../../../../utils/moneyFormat';
import { formatAmounts } from '../../formatSale';
import { useSalePages, useSaleTotals } from '../../queries/saleLists';
import { shiftDate } from '../../rules/dates';
import { isOpenStage, STAGE_DETAILS } from '../../rules/stages';
import { DraggableCard } from './PipelineCard';

const CLOSED_COLUMN_DAYS = 90;

/** `showsCards` is false for a column that is off screen, which keeps few cards mounted. */
export function PipelineColumn({ stage, ownerId, today, width, showsCards, drag, ...cardProps }) {
  const styles = useStyles();
  const filter = isOpenStage(stage)
    ? { stages: [stage], ownerId }
    : {
        stages: [stage],
        ownerId,
        closedSince: shiftDate(today, -CLOSED_COLUMN_DAYS),
        sort: 'lastClosed',
      };
  const query = useSalePages(filter);
  const { data: storedTotals } = useSaleTotals(filter);
  const totals = useHasPulled('sales') ? storedTotals : undefined;
  const { label } = STAGE_DETAILS[stage];
  const isDropTarget = drag?.stage === stage && drag.sale.stage !== stage;

  return (
    <View role="group" aria-label={label} style={[{ width }, isDropTarget && styles.dropTarget]}>
      <Inline style={styles.header}>
        <Text role="heading" aria-level={2} variant="section">
          {joinParts(label, totals && formatNumber(totals.count))}
        </Text>
        <Text
          variant="captionStrong"
          color="primary"
          align="right"
          numberOfLines={1}
          style={styles.total}
        >
          {totals ? formatAmounts(totals.amounts, formatCompactMoney) : ''}
        </Text>
      </Inline>
      {showsCards ? (
        <PagedList
          query={query}
          entity="sales"
          resetKey={ownerId ?? 'team'}
          grouped={false}
          hasFloatingButton
          scrollEnabled={drag === null}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.cards}
          renderRow={(sale) => (
            <DraggableCard
              sale={sale}
              today={today}
              isDragged={drag?.sale.id === sale.id}
              {...cardProps}
            />
          )}
          emptyState={
            <View style={styles.empty}>
              <Text variant="caption" color="textSecondary" align="center">
                No sales here. Hold a card to drag it to this stage.
              </Text>
            </View>
          }
          footer={
            isOpenStage(stage) ? null : (
              <Text variant="caption" color="textTertiary" align="center" style={styles.footnote}>
                The last {CLOSED_COLUMN_DAYS} days. Older sales are in the list.
              </Text>
            )
          }
        />
      ) : (
        <Skeleton height={104} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  header: { paddingHorizontal: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  total: { flex: 1 },
  cards: { paddingHorizontal: 0, paddingTop: 0 },
  dropTarget: { borderRadius: radii.card, backgroundColor: colors.primaryContainer },
  empty: {
    padding: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  footnote: { paddingTop: spacing.sm },
}));

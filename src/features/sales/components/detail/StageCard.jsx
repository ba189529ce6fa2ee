import { Pressable, View } from 'react-native';

import { Button, Card, createThemedStyles, Inline, Text } from '../../../../design-system';
import { formatDate, joinParts } from '../../../../utils/format';
import { calculatePercentage } from '../../../../utils/money';
import { formatMoney } from '../../../../utils/moneyFormat';
import { useStageFlow } from '../../hooks/useStageFlow';
import { completeStageHistory, isOpenStage, OPEN_STAGES, STAGE_DETAILS } from '../../rules/stages';

function findLastOpenStage(sale) {
  return completeStageHistory(sale).findLast((entry) => isOpenStage(entry.stage))?.stage ?? 'lead';
}

function describeOutlook(sale) {
  const { amount, closedAt, currency, lostReason, probability, stage } = sale;
  if (isOpenStage(stage)) {
    const weightedAmount = calculatePercentage(amount, probability, currency);
    return `${probability}% likely · ${formatMoney(weightedAmount, currency)} weighted`;
  }
  return joinParts(`${STAGE_DETAILS[stage].label} on ${formatDate(closedAt)}`, lostReason);
}

/** The amount, the stage stepper, and the buttons that close or reopen the sale. */
export function StageCard({ sale, isEditable }) {
  const styles = useStyles();
  const { moveSale, sheets } = useStageFlow();
  const isOpen = isOpenStage(sale.stage);
  const lastOpenStage = findLastOpenStage(sale);
  const reachedIndex =
    sale.stage === 'won' ? OPEN_STAGES.length : OPEN_STAGES.indexOf(lastOpenStage);

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(sale.amount, sale.currency)}
        </Text>
        <Text variant="caption" color={isOpen ? 'textSecondary' : STAGE_DETAILS[sale.stage].tone}>
          {describeOutlook(sale)}
        </Text>
      </View>
      <View role="radiogroup" aria-label="Stage" style={styles.stepper}>
        {OPEN_STAGES.map((stage, index) => (
          <Pressable
            key={stage}
            role="radio"
            aria-checked={stage === sale.stage}
            disabled={!isEditable || !isOpen}
            onPress={() => moveSale(sale, stage)}
            style={({ pressed }) => [styles.step, pressed && styles.pressed]}
          >
            <View
              style={[styles.track, index <= reachedIndex && styles[isOpen ? 'open' : sale.stage]]}
            />
            <Text
              variant={stage === sale.stage ? 'captionStrong' : 'caption'}
              color={stage === sale.stage ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {STAGE_DETAILS[stage].label}
            </Text>
          </Pressable>
        ))}
      </View>
      {isEditable && isOpen ? (
        <Inline>
          <Button
            title="Won"
            icon="trophy-outline"
            size="small"
            onPress={() => moveSale(sale, 'won')}
            style={styles.button}
          />
          <Button
            title="Lost"
            icon="close-circle-outline"
            size="small"
            variant="secondary"
            onPress={() => moveSale(sale, 'lost')}
            style={styles.button}
          />
        </Inline>
      ) : null}
      {isEditable && !isOpen ? (
        <Button
          title="Reopen"
          icon="restore"
          size="small"
          variant="secondary"
          onPress={() => moveSale(sale, lastOpenStage)}
        />
      ) : null}
      {sheets}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  card: { gap: spacing.sm },
  stepper: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.xs + 2 },
  pressed: { opacity: 0.6 },
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.neutralContainer },
  open: { backgroundColor: colors.primary },
  won: { backgroundColor: colors.success },
  lost: { backgroundColor: colors.textTertiary },
  button: { flex: 1 },
}));

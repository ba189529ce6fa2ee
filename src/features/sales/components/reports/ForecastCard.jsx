import { Badge, createThemedStyles, Inline, PressableScale, Text } from '../../../../design-system';
import { BarChart, ChartLegend } from '../../../../design-system/charts';
import { formatMonth, formatMonthYear, formatPercent } from '../../../../utils/format';
import { sumMoney } from '../../../../utils/money';
import { formatCompactNumber, formatMoney } from '../../../../utils/moneyFormat';
import { ChartCard } from './ChartCard';

const ON_TRACK_RATIO = 0.8;

/** Returns won revenue plus the weighted forecast: what the period is heading for. */
export function calculateProjection({ won, weightedForecast }, currency) {
  return sumMoney([won.amount, weightedForecast], currency);
}

export function buildProjectionSegments({ won, weightedForecast }, isMuted = false) {
  return [
    { value: Number(won.amount), tone: 'success', isMuted },
    { value: Number(weightedForecast), tone: 'primary', isMuted },
  ];
}

function buildMonthBar(month, currency) {
  const projection = calculateProjection(month, currency);
  return {
    key: month.from,
    label: formatMonth(month.from),
    valueLabel: formatCompactNumber(projection),
    accessibilityLabel: `${formatMonthYear(month.from)}: ${formatMoney(projection, currency)}`,
    segments: buildProjectionSegments(month, !month.isInPeriod),
    markerValue: month.isInPeriod ? Number(month.target) : 0,
    month,
  };
}

export function ForecastCard({ cockpit, scope }) {
  const styles = useStyles();
  const { currency, months, weightedForecast } = cockpit;
  const forecastText = formatMoney(weightedForecast, currency);

  return (
    <ChartCard
      title="Weighted forecast"
      header={
        <>
          <Text variant="caption" color="textSecondary">
            Weighted forecast
          </Text>
          <Inline wrap style={styles.figureRow}>
            <PressableScale
              aria-label={`Weighted forecast: ${forecastText}`}
              onPress={() => scope.openBreakdown('Weighted forecast', { figure: 'forecast' })}
              style={styles.figure}
            >
              <Text variant="title">{forecastText}</Text>
            </PressableScale>
            <TargetBadge cockpit={cockpit} />
          </Inline>
        </>
      }
    >
      <BarChart
        bars={months.map((month) => buildMonthBar(month, currency))}
        onPressBar={({ month: { from, to } }) =>
          scope.openBreakdown('Won and weighted', { figure: 'projected', from, to })
        }
      />
      <ChartLegend
        items={[
          { label: 'Won', tone: 'success' },
          { label: 'Weighted open', tone: 'primary' },
          ...(cockpit.target ? [{ label: 'Target' }] : []),
        ]}
      />
      <Text variant="caption" color="textTertiary">
        {scope.description} · {currency}
      </Text>
    </ChartCard>
  );
}

function TargetBadge({ cockpit }) {
  const styles = useStyles();
  const target = Number(cockpit.target);
  if (!target) {
    return null;
  }
  const ratio = Number(calculateProjection(cockpit, cockpit.currency)) / target;

  return (
    <Badge
      label={`${formatPercent(ratio)} of target`}
      tone={ratio >= ON_TRACK_RATIO ? 'success' : 'warning'}
      style={styles.badge}
    />
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  figureRow: { marginVertical: -spacing.xs, marginRight: -spacing.xxl, rowGap: 0 },
  figure: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  badge: { alignSelf: 'center' },
}));

import { ChartLegend, HorizontalBarChart } from '../../../../design-system/charts';
import { formatPercent, joinParts } from '../../../../utils/format';
import { formatCompactMoney } from '../../../../utils/moneyFormat';
import { useUserNames } from '../../hooks/useUserNames';
import { ChartCard } from './ChartCard';
import { buildProjectionSegments, calculateProjection } from './ForecastCard';

function buildBar(key, label, figures, currency) {
  const formatAmount = (amount) => formatCompactMoney(amount, currency);
  const target = Number(figures.target);
  const projection = calculateProjection(figures, currency);
  return {
    key,
    label,
    valueLabel: target
      ? `${formatAmount(projection)} of ${formatAmount(target)}`
      : formatAmount(projection),
    caption: joinParts(
      `${formatAmount(figures.won.amount)} won`,
      target
        ? `${formatPercent(Number(figures.won.amount) / target)} of target so far`
        : 'No target',
    ),
    segments: buildProjectionSegments(figures),
    markerValue: target,
  };
}

/** Won and weighted revenue against the target, for the team and for each of its members. */
export function TargetsCard({ cockpit, scope }) {
  const getUserName = useUserNames();
  const { currency, owners } = cockpit;
  const ownerBars = owners.map((owner) => ({
    ...buildBar(owner.ownerId, getUserName(owner.ownerId), owner, currency),
    ownerId: owner.ownerId,
  }));
  const teamBars = scope.params.ownerId ? [] : [buildBar('team', 'Team', cockpit, currency)];

  return (
    <ChartCard
      title="Progress to target"
      subtitle={scope.description}
      emptyMessage={
        owners.length === 0 && !cockpit.target ? 'No sales or targets in this period.' : null
      }
    >
      <HorizontalBarChart
        bars={[...teamBars, ...ownerBars]}
        hasSharedScale={false}
        onPressBar={({ ownerId }) =>
          scope.openBreakdown('Won and weighted', { figure: 'projected', ownerId })
        }
      />
      <ChartLegend
        items={[
          { label: 'Won', tone: 'success' },
          { label: 'Weighted open', tone: 'primary' },
          { label: 'Target' },
        ]}
      />
    </ChartCard>
  );
}

import {
  BarChart,
  DonutChart,
  FunnelChart,
  HorizontalBarChart,
} from '../../../../design-system/charts';
import {
  formatCount,
  formatMonth,
  formatMonthYear,
  formatNumber,
  formatPercent,
  joinParts,
} from '../../../../utils/format';
import {
  formatCompactMoney,
  formatCompactNumber,
  formatMoney,
} from '../../../../utils/moneyFormat';
import { formatSaleCount } from '../../formatSale';
import { useUserNames } from '../../hooks/useUserNames';
import { STAGE_DETAILS } from '../../rules/stages';
import { ChartCard } from './ChartCard';
import { formatWinRate, NO_FIGURE } from './ResultTiles';

const NOTHING_WON = 'Nothing was won in this period.';
const REASON_TONES = ['danger', 'warning', 'info', 'primary', 'success', 'neutral'];

const toWonSegments = (won) => [{ value: Number(won.amount), tone: 'success' }];

export function formatCycle(dayCount) {
  return dayCount === null ? NO_FIGURE : formatCount(Math.round(dayCount), 'day');
}

export function MonthsCard({ statistics: { currency, months, result }, scope, table }) {
  const bars = months.map(({ from, to, won }) => ({
    key: from,
    label: formatMonth(from),
    valueLabel: formatCompactNumber(won.amount),
    accessibilityLabel: `${formatMonthYear(from)}: ${formatMoney(won.amount, currency)}`,
    segments: toWonSegments(won),
    range: { from, to },
  }));

  return (
    <ChartCard
      title="Sales per month"
      table={table}
      subtitle={joinParts(scope.description, currency)}
      emptyMessage={result.won.count === 0 ? NOTHING_WON : null}
    >
      <BarChart
        bars={bars}
        onPressBar={({ range }) => scope.openBreakdown('Won', { figure: 'won', ...range })}
      />
    </ChartCard>
  );
}

export function FunnelCard({ statistics: { funnel }, scope, table }) {
  const steps = funnel.map(({ stage, count }, index) => {
    const previousCount = funnel[index - 1]?.count;
    return {
      key: stage,
      label: joinParts(
        STAGE_DETAILS[stage].label,
        previousCount > 0 && `${formatPercent(count / previousCount)} got this far`,
      ),
      valueLabel: formatNumber(count),
      value: count,
      tone: stage === 'won' ? 'success' : 'primary',
    };
  });

  return (
    <ChartCard
      title="Conversion of new sales"
      table={table}
      subtitle={scope.description}
      emptyMessage={funnel[0].count === 0 ? 'No sale was added in this period.' : null}
    >
      <FunnelChart
        steps={steps}
        onPressStep={({ key: stage }) =>
          scope.openBreakdown(`Reached ${STAGE_DETAILS[stage].label}`, { figure: 'reached', stage })
        }
      />
    </ChartCard>
  );
}

export function LostReasonsCard({ statistics: { currency, lostReasons, result }, scope }) {
  const slices = lostReasons.map(({ lostReason, lost }, index) => ({
    key: lostReason,
    label: lostReason || 'Other or unknown',
    valueLabel: joinParts(formatNumber(lost.count), formatCompactMoney(lost.amount, currency)),
    value: lost.count,
    tone: REASON_TONES[Math.min(index, REASON_TONES.length - 1)],
  }));

  function openReason({ key: lostReason, label }) {
    scope.openBreakdown(
      label,
      lostReason ? { figure: 'lost', lostReason } : { figure: 'unexplained' },
    );
  }

  return (
    <ChartCard
      title="Why sales were lost"
      subtitle={scope.description}
      emptyMessage={slices.length === 0 ? 'Nothing was lost in this period.' : null}
    >
      <DonutChart
        slices={slices}
        centerFigure={formatNumber(result.lost.count)}
        centerLabel="lost"
        onPressSlice={openReason}
      />
    </ChartCard>
  );
}

export function CustomersCard({ statistics: { currency, topCustomers }, scope }) {
  const bars = topCustomers.map(({ organizationId, name, won }) => ({
    key: organizationId,
    label: joinParts(name, formatNumber(won.count)),
    valueLabel: formatCompactMoney(won.amount, currency),
    segments: toWonSegments(won),
    name,
  }));

  return (
    <ChartCard
      title="Top customers"
      subtitle={scope.description}
      emptyMessage={bars.length === 0 ? NOTHING_WON : null}
    >
      <HorizontalBarChart
        bars={bars}
        onPressBar={({ key: organizationId, name }) =>
          scope.openBreakdown(name, { figure: 'won', organizationId })
        }
      />
    </ChartCard>
  );
}

export function OwnersCard({ statistics: { currency, owners }, scope }) {
  const getUserName = useUserNames();
  const bars = owners.map(({ ownerId, result }) => ({
    key: ownerId,
    label: joinParts(getUserName(ownerId), formatSaleCount(result.won.count)),
    valueLabel: formatCompactMoney(result.won.amount, currency),
    caption: joinParts(
      `${formatWinRate(result.winRate)} won`,
      result.averageAmount && `${formatCompactMoney(result.averageAmount, currency)} average`,
      result.averageCycleDays !== null && formatCycle(result.averageCycleDays),
    ),
    segments: toWonSegments(result.won),
  }));

  return (
    <ChartCard
      title="Won per owner"
      subtitle={scope.description}
      emptyMessage={bars.length === 0 ? 'No sale closed in this period.' : null}
    >
      <HorizontalBarChart
        bars={bars}
        onPressBar={({ key: ownerId }) => scope.openBreakdown('Won', { figure: 'won', ownerId })}
      />
    </ChartCard>
  );
}

import { Inline, StatCard } from '../../../../design-system';
import { formatNumber, formatPercent } from '../../../../utils/format';
import { formatCompactMoney } from '../../../../utils/moneyFormat';

export const NO_FIGURE = '–';

export function formatWinRate(winRate) {
  return winRate === null ? NO_FIGURE : formatPercent(winRate);
}

export function ResultTiles({ result: { won, lost, winRate }, currency, scope }) {
  return (
    <Inline align="stretch">
      <StatCard
        value={formatCompactMoney(won.amount, currency)}
        valueColor="success"
        label={`Won · ${formatNumber(won.count)}`}
        onPress={() => scope.openBreakdown('Won', { figure: 'won' })}
      />
      <StatCard
        value={formatCompactMoney(lost.amount, currency)}
        valueColor="danger"
        label={`Lost · ${formatNumber(lost.count)}`}
        onPress={() => scope.openBreakdown('Lost', { figure: 'lost' })}
      />
      <StatCard
        value={formatWinRate(winRate)}
        label="Win rate"
        onPress={() => scope.openBreakdown('Won and lost', { figure: 'closed' })}
      />
    </Inline>
  );
}

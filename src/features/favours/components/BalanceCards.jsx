import { Inline, StatCard } from '../../../design-system';
import { formatNumber } from '../../../utils/format';
import { calculateNetValue } from '../balance';
import { DIRECTIONS } from '../directions';
import { useFormatValue } from '../useFormatValue';

const getPlusSign = (value) => (Number(value) > 0 ? '+' : '');

export function BalanceCards({ balance }) {
  const formatValue = useFormatValue();
  const netValue = calculateNetValue(balance);
  const netCount = balance.given.count - balance.received.count;
  const buildLabel = (label, value, sign = '') =>
    value === '0' ? label : `${label}\n${sign}${formatValue(value)}`;

  return (
    <Inline align="stretch">
      {Object.entries(DIRECTIONS).map(([direction, { label, icon, tone }]) => (
        <StatCard
          key={direction}
          icon={icon}
          tone={tone}
          value={formatNumber(balance[direction].count)}
          label={buildLabel(label, balance[direction].value)}
        />
      ))}
      <StatCard
        icon="scale-balance"
        tone="info"
        value={`${getPlusSign(netCount)}${formatNumber(netCount)}`}
        label={buildLabel('Balance', netValue, getPlusSign(netValue))}
      />
    </Inline>
  );
}

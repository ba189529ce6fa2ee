import { Inline, StatCard } from '../../../design-system';
import { formatNumber, joinParts } from '../../../utils/format';
import { calculateNetValue } from '../balance';
import { DIRECTIONS } from '../directions';
import { useFormatValue } from '../useFormatValue';

export function BalanceCards({ balance }) {
  const formatValue = useFormatValue();
  const netValue = calculateNetValue(balance);
  const netCount = balance.given.count - balance.received.count;
  const describeValue = (value) => value !== '0' && formatValue(value);

  return (
    <Inline align="stretch">
      {Object.entries(DIRECTIONS).map(([direction, { label, icon, tone }]) => (
        <StatCard
          key={direction}
          icon={icon}
          tone={tone}
          value={formatNumber(balance[direction].count)}
          label={joinParts(label, describeValue(balance[direction].value))}
        />
      ))}
      <StatCard
        icon="scale-balance"
        tone="info"
        value={`${netCount > 0 ? '+' : ''}${formatNumber(netCount)}`}
        label={joinParts('Balance', describeValue(netValue))}
      />
    </Inline>
  );
}

import { Banner, Inline, Stack, StatCard } from '../../../design-system';
import { formatNumber, joinParts } from '../../../utils/format';
import { describeBalance, describeValueBalance } from '../balance';
import { DIRECTIONS } from '../directions';
import { useFormatValue } from '../useFormatValue';

export function BalanceCards({ balance }) {
  const formatValue = useFormatValue();
  const summary = joinParts(describeBalance(balance), describeValueBalance(balance, formatValue));

  return (
    <Stack gap="sm">
      <Inline align="stretch">
        {Object.entries(DIRECTIONS).map(([direction, { label, icon, tone }]) => {
          const { count, value } = balance[direction];
          return (
            <StatCard
              key={direction}
              icon={icon}
              tone={tone}
              value={formatNumber(count)}
              label={joinParts(label, value !== '0' && formatValue(value))}
            />
          );
        })}
      </Inline>
      <Banner icon="scale-balance" message={`Balance: ${summary}`} />
    </Stack>
  );
}

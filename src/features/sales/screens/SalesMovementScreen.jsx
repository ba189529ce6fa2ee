import Big from 'big.js';

import { Text } from '../../../design-system';
import { WaterfallChart } from '../../../design-system/charts';
import { formatNumber, joinParts } from '../../../utils/format';
import { formatMoney } from '../../../utils/moneyFormat';
import { ChartCard } from '../components/reports/ChartCard';
import { ReportScreen } from '../components/reports/ReportScreen';
import { useReportScope } from '../hooks/useReportScope';
import { useSalesMovement } from '../queries/reports';
import { buildMovementTable, MOVEMENT_TITLES } from '../rules/reportTables';

const STEPS = [
  { key: 'opening', tone: 'neutral', isTotal: true },
  { key: 'new', tone: 'info' },
  { key: 'changed', tone: 'warning' },
  { key: 'won', tone: 'success', leavesPipeline: true },
  { key: 'lost', tone: 'danger', leavesPipeline: true },
  { key: 'closing', tone: 'primary', isTotal: true },
];

function buildStep(step, movement) {
  const { amount, count } = movement[step.key];
  const value = Big(amount).times(step.leavesPipeline ? -1 : 1);
  const sign = step.isTotal || value.eq(0) ? '' : value.gt(0) ? '+ ' : '− ';
  return {
    ...step,
    label: joinParts(MOVEMENT_TITLES[step.key], formatNumber(count)),
    value: value.toNumber(),
    valueLabel: sign + formatMoney(value.abs(), movement.currency, { showsMinorUnit: true }),
  };
}

export function SalesMovementScreen({ route }) {
  const scope = useReportScope({
    storageKey: 'sales.cockpitPeriod',
    defaultPeriod: 'thisQuarter',
    ownerId: route.params?.ownerId,
  });
  const query = useSalesMovement(scope.params, { skip: scope.isLoading });

  return (
    <ReportScreen
      title="Pipeline movement"
      scope={scope}
      query={query}
      buildTable={buildMovementTable}
    >
      {({ movements }) => (
        <>
          {movements.map((movement, index) => (
            <MovementCard
              key={movement.currency}
              title={index === 0 ? 'From start to end' : `In ${movement.currency}, without a rate`}
              movement={movement}
              scope={scope}
            />
          ))}
          <Text variant="caption" color="textSecondary" align="center">
            Full amounts, not weighted. Tap a line to see its sales.
          </Text>
        </>
      )}
    </ReportScreen>
  );
}

function MovementCard({ title, movement, scope }) {
  const isEmpty = movement.opening.count === 0 && movement.new.count === 0;

  return (
    <ChartCard
      title={title}
      subtitle={scope.description}
      emptyMessage={isEmpty ? 'No sale was open in this period.' : null}
    >
      <WaterfallChart
        steps={STEPS.map((step) => buildStep(step, movement))}
        onPressStep={(step) =>
          scope.openBreakdown(MOVEMENT_TITLES[step.key], {
            figure: step.key,
            currency: movement.currency,
          })
        }
      />
    </ChartCard>
  );
}

import { useState } from 'react';

import { RouteRow } from '../../../../components';
import { ChipRow, ListRow, RowGroup } from '../../../../design-system';
import { HorizontalBarChart } from '../../../../design-system/charts';
import { formatNumber, joinParts } from '../../../../utils/format';
import { formatCompactMoney, formatMoney } from '../../../../utils/moneyFormat';
import { formatSaleCount } from '../../formatSale';
import { useReportExport } from '../../hooks/useReportExport';
import { useReportScope } from '../../hooks/useReportScope';
import { useSalesPermissions } from '../../hooks/useSalesPermissions';
import { useSalesCockpit } from '../../queries/reports';
import { buildCockpitTable } from '../../rules/reportTables';
import { STAGE_DETAILS } from '../../rules/stages';
import { ConcernChip, OwnerChip } from '../FilterChips';
import { ChartCard } from './ChartCard';
import { ForecastCard } from './ForecastCard';
import { PeriodChip } from './PeriodChip';
import { ReportScrollView } from './ReportScrollView';
import { ResultTiles } from './ResultTiles';
import { TargetsCard } from './TargetsCard';
import { UnconvertedSection } from './UnconvertedSection';

function listUnconvertedTotals({ unconverted }) {
  return unconverted.flatMap(({ currency, weightedForecast, pipeline, won, lost }) => [
    { label: 'Weighted forecast', figure: 'forecast', currency, amount: weightedForecast },
    { label: 'Open pipeline', figure: 'pipeline', currency, amount: pipeline.amount },
    { label: 'Won', figure: 'won', currency, amount: won.amount },
    { label: 'Lost', figure: 'lost', currency, amount: lost.amount },
  ]);
}

export function CockpitView({ ownerId, onOwnerChange }) {
  const [concernId, setConcernId] = useState(null);
  const scope = useReportScope({
    storageKey: 'sales.cockpitPeriod',
    defaultPeriod: 'thisQuarter',
    ownerId,
    concernId,
  });
  const query = useSalesCockpit(scope.params, { skip: scope.isLoading });
  const exportReport = useReportExport('Sales cockpit', scope, buildCockpitTable);

  return (
    <>
      <ChipRow>
        <PeriodChip scope={scope} />
        <OwnerChip ownerId={ownerId} onChange={onOwnerChange} />
        <ConcernChip concernId={concernId} onChange={setConcernId} />
      </ChipRow>
      <ReportScrollView query={query}>
        {(cockpit) => (
          <>
            <ForecastCard cockpit={cockpit} scope={scope} />
            <ResultTiles result={cockpit} currency={cockpit.currency} scope={scope} />
            <StagesCard cockpit={cockpit} scope={scope} />
            <OverdueRow cockpit={cockpit} scope={scope} />
            <TargetsCard cockpit={cockpit} scope={scope} />
            <UnconvertedSection totals={listUnconvertedTotals(cockpit)} scope={scope} />
            <ReportLinks ownerId={ownerId} onExport={() => exportReport(cockpit)} />
          </>
        )}
      </ReportScrollView>
    </>
  );
}

function StagesCard({ cockpit: { currency, pipeline, stages }, scope }) {
  const bars = stages.map(({ stage, total }) => ({
    key: stage,
    label: `${STAGE_DETAILS[stage].label} · ${formatNumber(total.count)}`,
    valueLabel: formatCompactMoney(total.amount, currency),
    segments: [{ value: Number(total.amount), tone: 'primary' }],
  }));

  return (
    <ChartCard
      title="Pipeline by stage"
      subtitle={joinParts(
        `${formatMoney(pipeline.amount, currency)} open in ${formatSaleCount(pipeline.count)}`,
        scope.subject,
      )}
      emptyMessage={pipeline.count === 0 ? 'No sale is open.' : null}
    >
      <HorizontalBarChart
        bars={bars}
        onPressBar={({ key: stage }) =>
          scope.openBreakdown(STAGE_DETAILS[stage].label, { figure: 'pipeline', stage })
        }
      />
    </ChartCard>
  );
}

function OverdueRow({ cockpit: { currency, overdue }, scope }) {
  return overdue.count === 0 ? null : (
    <RowGroup>
      <ListRow
        icon="calendar-alert-outline"
        tone="warning"
        title="Past their close date"
        subtitle={`${formatSaleCount(overdue.count)} · ${formatMoney(overdue.amount, currency)}`}
        showChevron
        onPress={() => scope.openBreakdown('Past their close date', { figure: 'overdue' })}
      />
    </RowGroup>
  );
}

function ReportLinks({ ownerId, onExport }) {
  const { canManage } = useSalesPermissions();

  return (
    <RowGroup>
      <RouteRow
        icon="chart-waterfall"
        tone="primary"
        title="Pipeline movement"
        subtitle="What came in, changed and closed"
        route="SalesMovement"
        params={{ ownerId }}
      />
      <RouteRow
        icon="chart-box-outline"
        tone="info"
        title="Statistics"
        subtitle="Conversion, customers and colleagues"
        route="SalesStatistics"
        params={{ ownerId }}
      />
      {canManage ? (
        <RouteRow
          icon="bullseye-arrow"
          tone="success"
          title="Targets"
          subtitle="Per month, for the team and each member"
          route="SalesTargets"
        />
      ) : null}
      <ListRow
        icon="tray-arrow-up"
        title="Export these figures"
        subtitle="To Excel or CSV"
        onPress={onExport}
      />
    </RowGroup>
  );
}

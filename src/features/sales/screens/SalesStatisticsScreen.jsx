import { Inline, StatCard } from '../../../design-system';
import { formatCompactMoney } from '../../../utils/moneyFormat';
import { ReportScreen } from '../components/reports/ReportScreen';
import { NO_FIGURE, ResultTiles } from '../components/reports/ResultTiles';
import {
  CustomersCard,
  formatCycle,
  FunnelCard,
  LostReasonsCard,
  MonthsCard,
  OwnersCard,
} from '../components/reports/statisticsCards';
import { UnconvertedSection } from '../components/reports/UnconvertedSection';
import { useReportScope } from '../hooks/useReportScope';
import { useSalesStatistics } from '../queries/reports';
import { buildStatisticsTable } from '../rules/reportTables';

export function SalesStatisticsScreen({ route }) {
  const scope = useReportScope({
    storageKey: 'sales.statisticsPeriod',
    defaultPeriod: 'lastTwelveMonths',
    ownerId: route.params?.ownerId,
  });
  const query = useSalesStatistics(scope.params, { skip: scope.isLoading });

  return (
    <ReportScreen
      title="Sales statistics"
      scope={scope}
      query={query}
      buildTable={buildStatisticsTable}
    >
      {(statistics) => (
        <>
          <ResultTiles result={statistics.result} currency={statistics.currency} scope={scope} />
          <AverageTiles statistics={statistics} scope={scope} />
          <MonthsCard statistics={statistics} scope={scope} />
          <FunnelCard statistics={statistics} scope={scope} />
          <LostReasonsCard statistics={statistics} scope={scope} />
          <CustomersCard statistics={statistics} scope={scope} />
          <OwnersCard statistics={statistics} scope={scope} />
          <UnconvertedSection
            totals={statistics.unconverted.map((total) => ({
              ...total,
              label: 'Won',
              figure: 'won',
            }))}
            scope={scope}
          />
        </>
      )}
    </ReportScreen>
  );
}

function AverageTiles({ statistics: { currency, result }, scope }) {
  const openWonSales = () => scope.openBreakdown('Won', { figure: 'won' });

  return (
    <Inline align="stretch">
      <StatCard
        value={
          result.averageAmount ? formatCompactMoney(result.averageAmount, currency) : NO_FIGURE
        }
        label="Average sale won"
        onPress={openWonSales}
      />
      <StatCard
        value={formatCycle(result.averageCycleDays)}
        label="Average time to win"
        onPress={openWonSales}
      />
    </Inline>
  );
}

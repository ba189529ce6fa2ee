import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../design-system';
import {
  buildStatisticsTable,
  FunnelCard,
  MonthsCard,
  ResultTiles,
  useSalesStatistics,
  useUserNames,
} from '../../sales';
import { ReportBody } from '../components/ReportBody';

export function SalesView({ scope }) {
  const navigation = useNavigation();
  const getUserName = useUserNames();
  const query = useSalesStatistics(scope.params);

  return (
    <ReportBody query={query}>
      {(statistics) => {
        const table = buildStatisticsTable(statistics, getUserName);
        return (
          <>
            <ResultTiles result={statistics.result} currency={statistics.currency} scope={scope} />
            <MonthsCard statistics={statistics} scope={scope} table={table} />
            <FunnelCard statistics={statistics} scope={scope} table={table} />
            <Button
              title="All sales statistics"
              variant="secondary"
              onPress={() => navigation.push('SalesStatistics', { ownerId: scope.params.ownerId })}
            />
          </>
        );
      }}
    </ReportBody>
  );
}

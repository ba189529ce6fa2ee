import { QueryChartAction, ReportsRow } from './components/entryPoints';
import { QueryChartScreen } from './screens/QueryChartScreen';
import { ReportRecordsScreen } from './screens/ReportRecordsScreen';
import { ReportsScreen } from './screens/ReportsScreen';

export const reportsFeature = {
  screens: {
    Reports: ReportsScreen,
    ReportRecords: ReportRecordsScreen,
    QueryChart: QueryChartScreen,
  },
  links: { Reports: 'reports' },
  moreRows: [{ key: 'reports', order: 80, group: 'insight', Component: ReportsRow }],
  queryActions: [{ key: 'chart', order: 50, Component: QueryChartAction }],
};

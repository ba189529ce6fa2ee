import { useExport } from '../../exports';
import { formatRange } from '../rules/periods';
import { useUserNames } from './useUserNames';

/** Returns `exportReport(report)`, which opens the export sheet for one of rules/reportTables.js. */
export function useReportExport(title, scope, buildTable) {
  const openExport = useExport();
  const getUserName = useUserNames();
  const name = `${title}, ${formatRange(scope.params)}`;

  return (report) => openExport({ name, table: buildTable(report, getUserName) });
}

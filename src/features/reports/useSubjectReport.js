import { useNavigation } from '@react-navigation/native';

import { useReportSummary } from './queries';

/**
 * Returns the summary `query` of `subject`, and `openRecords(title, {group, series})`, which shows
 * the records behind one of its counts. `scope` has the `params` and `description` of a report scope.
 */
export function useSubjectReport(subject, scope) {
  const navigation = useNavigation();
  const source = { subject, ...scope.params };

  return {
    query: useReportSummary(source),
    openRecords: (title, filter) =>
      navigation.push('ReportRecords', {
        title,
        subtitle: scope.description,
        source: { ...source, ...filter },
      }),
  };
}

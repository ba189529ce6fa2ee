import { RouteRow } from '../../../components';

export function QueriesRow() {
  return (
    <RouteRow
      icon="filter-outline"
      tone="primary"
      title="Queries"
      subtitle="Saved selections to export or write to"
      route="Queries"
    />
  );
}

import { RouteRow } from '../../../components';

export function DuplicatesRow() {
  return (
    <RouteRow
      icon="call-merge"
      tone="info"
      title="Duplicates"
      subtitle="Find and merge double entries"
      route="Duplicates"
    />
  );
}

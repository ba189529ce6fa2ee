import { RouteRow } from '../../../components';

export function TrashMenuRow() {
  return (
    <RouteRow
      icon="trash-can-outline"
      title="Trash"
      subtitle="Restore what was deleted"
      route="Trash"
    />
  );
}

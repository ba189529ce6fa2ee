import { RouteAction, RouteRow } from '../../../../components';
import { useSalesPermissions } from '../../hooks/useSalesPermissions';

export function CreateSaleAction({ onClose }) {
  return useSalesPermissions().canCreate ? (
    <RouteAction
      icon="chart-timeline-variant"
      label="Add a sale"
      description="A lead or a proposal"
      route="SaleEditor"
      onClose={onClose}
    />
  ) : null;
}

export function LostReasonsAdminRow() {
  return (
    <RouteRow
      icon="close-circle-outline"
      tone="danger"
      title="Lost reasons"
      subtitle="The choices when a sale is lost"
      route="LostReasons"
    />
  );
}

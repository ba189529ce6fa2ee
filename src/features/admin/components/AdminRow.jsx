import { RouteRow } from '../../../components';
import { useCurrentUser } from '../../../sync';

export function AdminRow() {
  return useCurrentUser().role === 'admin' ? (
    <RouteRow
      icon="shield-account-outline"
      title="Admin"
      subtitle="Users, labels and company details"
      route="Admin"
    />
  ) : null;
}

import { RouteRow } from '../../../components';

export function SettingsRow() {
  return (
    <RouteRow
      icon="cog-outline"
      title="Settings"
      subtitle="Notifications, appearance and account"
      route="Settings"
    />
  );
}

import { RouteRow } from '../../../components';

export function NotificationSettingsRow() {
  return (
    <RouteRow
      icon="bell-outline"
      tone="primary"
      title="Notifications"
      subtitle="Reminders, inbox and morning digest"
      route="NotificationSettings"
    />
  );
}

import { RouteAction, RouteRow } from '../../../components';
import { useCurrentUser } from '../../../sync';

const ICON = 'shield-account-outline';

export function PrivacyRow() {
  return (
    <RouteRow
      icon={ICON}
      tone="primary"
      title="Privacy and data"
      subtitle="Export or erase a person; export everything"
      route="Privacy"
    />
  );
}

export function PersonalDataAction({ contact, onClose }) {
  if (useCurrentUser().role !== 'admin') {
    return null;
  }
  return (
    <RouteAction
      label="Export or erase personal data"
      icon={ICON}
      route="PersonalData"
      params={{ id: contact.id }}
      onClose={onClose}
    />
  );
}

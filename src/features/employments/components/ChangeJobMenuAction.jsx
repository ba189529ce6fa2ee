import { RouteAction } from '../../../components';

export function ChangeJobMenuAction({ contact, onClose }) {
  return (
    <RouteAction
      icon="briefcase-arrow-left-right-outline"
      label="Changed jobs"
      description="End the old job and start the new one"
      route="ChangeJob"
      params={{ contactId: contact.id }}
      onClose={onClose}
    />
  );
}

import { RouteAction } from '../../../components';

export function CreateContactAction({ onClose }) {
  return (
    <RouteAction
      icon="account-plus-outline"
      label="New contact"
      route="ContactEditor"
      onClose={onClose}
    />
  );
}

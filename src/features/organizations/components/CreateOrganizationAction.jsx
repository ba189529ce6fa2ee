import { RouteAction } from '../../../components';

export function CreateOrganizationAction({ onClose }) {
  return (
    <RouteAction
      icon="domain-plus"
      label="New organization"
      route="OrganizationEditor"
      onClose={onClose}
    />
  );
}

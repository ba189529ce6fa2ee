import { getContactName, RouteAction, RouteRow } from '../../../components';
import { formatCount } from '../../../utils/format';
import { getRecordKind, RECORD_KINDS } from '../../../utils/recordKinds';

const ICON = 'printer-outline';

export function PrintingRow() {
  return (
    <RouteRow
      icon={ICON}
      tone="warning"
      title="Labels and letters"
      subtitle="A PDF to print and post"
      route="Printout"
    />
  );
}

function PrintAction({ label, description, onClose, ...params }) {
  return (
    <RouteAction
      label={label}
      description={description}
      icon={ICON}
      route="Printout"
      params={params}
      onClose={onClose}
    />
  );
}

export function ContactPrintAction({ contact, onClose }) {
  return (
    <PrintAction
      label="Print a letter or label"
      kind="letter"
      name={getContactName(contact)}
      selection={{ entity: 'contact', ids: [contact.id] }}
      onClose={onClose}
    />
  );
}

export function OrganizationPrintAction({ organization, onClose }) {
  return (
    <PrintAction
      label="Print a letter or label"
      kind="letter"
      name={organization.name}
      selection={{ entity: 'org', ids: [organization.id] }}
      onClose={onClose}
    />
  );
}

export function SelectionPrintAction({ entity, ids, onClose }) {
  const recordKind = getRecordKind(entity);
  return (
    <PrintAction
      label="Print labels or letters"
      name={formatCount(ids.length, RECORD_KINDS[recordKind].noun)}
      selection={{ entity: recordKind, ids }}
      onClose={onClose}
    />
  );
}

export function QueryPrintAction({ title, selection, onClose }) {
  return (
    <PrintAction
      label="Labels or letters"
      description="A PDF to print and post"
      name={title}
      selection={selection}
      onClose={onClose}
    />
  );
}

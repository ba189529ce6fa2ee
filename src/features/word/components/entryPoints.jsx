import { getContactName, RouteAction, RouteRow } from '../../../components';
import { formatCount } from '../../../utils/format';
import { getRecordKind, RECORD_KINDS } from '../../../utils/recordKinds';

export function WordTemplatesRow() {
  return (
    <RouteRow
      icon="file-word-outline"
      tone="info"
      title="Word templates"
      subtitle="Letters and proposals in your own style"
      route="WordTemplates"
    />
  );
}

function MergeAction({ label = 'Make a Word document', description, name, selection, onClose }) {
  return (
    <RouteAction
      label={label}
      description={description}
      icon="file-word-outline"
      route="WordMerge"
      params={{ name, selection }}
      onClose={onClose}
    />
  );
}

export function ContactMergeAction({ contact, onClose }) {
  return (
    <MergeAction
      name={getContactName(contact)}
      selection={{ entity: 'contact', ids: [contact.id] }}
      onClose={onClose}
    />
  );
}

export function OrganizationMergeAction({ organization, onClose }) {
  return (
    <MergeAction
      name={organization.name}
      selection={{ entity: 'org', ids: [organization.id] }}
      onClose={onClose}
    />
  );
}

export function SaleMergeAction({ sale, onClose }) {
  return (
    <MergeAction
      description="With the lines of the latest proposal"
      name={sale.title}
      selection={{ entity: 'sale', ids: [sale.id] }}
      onClose={onClose}
    />
  );
}

export function SelectionMergeAction({ entity, ids, onClose }) {
  const kind = getRecordKind(entity);
  return (
    <MergeAction
      label="Make Word documents"
      name={formatCount(ids.length, RECORD_KINDS[kind].noun)}
      selection={{ entity: kind, ids }}
      onClose={onClose}
    />
  );
}

export function QueryMergeAction({ title, selection, onClose }) {
  return (
    <MergeAction
      label="Word documents"
      description="One for each, from your own template"
      name={title}
      selection={selection}
      onClose={onClose}
    />
  );
}

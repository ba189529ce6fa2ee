import { ActionRow } from '../../../design-system';
import { useHistoryAction } from '../useHistoryAction';

function HistoryAction({ entity, id, onClose }) {
  const { onPress, ...action } = useHistoryAction(entity, id);

  function openHistory() {
    onClose();
    onPress();
  }

  return <ActionRow {...action} onPress={openHistory} />;
}

export function ContactHistoryAction({ contact, onClose }) {
  return <HistoryAction entity="contacts" id={contact.id} onClose={onClose} />;
}

export function OrganizationHistoryAction({ organization, onClose }) {
  return <HistoryAction entity="organizations" id={organization.id} onClose={onClose} />;
}

export function SaleHistoryAction({ sale, onClose }) {
  return <HistoryAction entity="sales" id={sale.id} onClose={onClose} />;
}

export function ActivityHistoryAction({ activity, onClose }) {
  return <HistoryAction entity="activities" id={activity.id} onClose={onClose} />;
}

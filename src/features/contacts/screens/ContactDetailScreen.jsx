import { useNavigation } from '@react-navigation/native';

import {
  canDeleteRecord,
  DetailLayout,
  getContactName,
  LabelBadges,
  RecordFallback,
  UnsyncedMarker,
  useAttentionThreshold,
  useContactsWithPositions,
  useDeleteRecord,
  useKeptRecord,
} from '../../../components';
import {
  ActionRow,
  ActionSheet,
  Avatar,
  Badge,
  IconButton,
  useDisclosure,
} from '../../../design-system';
import { Extensions, useExtensions } from '../../../extensions';
import { useCurrentUser } from '../../../sync';
import { formatRelativeDay, joinParts } from '../../../utils/format';

export function ContactDetailScreen({ route }) {
  const query = useKeptRecord('contacts', route.params.id);

  return query.data ? (
    <ContactDetail contact={query.data} />
  ) : (
    <RecordFallback entity="contacts" noun="contact" query={query} />
  );
}

function ContactDetail({ contact }) {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const tabs = useExtensions('contactTabs');
  const position = useContactsWithPositions([{ id: contact.id }]).data?.[0].position;
  const name = getContactName(contact);

  return (
    <DetailLayout
      title={name}
      subtitle={joinParts(position?.roleTitle, position?.organizationName)}
      avatar={<Avatar id={contact.id} name={name} size={72} />}
      badges={<ContactBadges contact={contact} />}
      quickActions={<Extensions name="contactQuickActions" contact={contact} />}
      tabs={tabs}
      tabProps={{ contact }}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label="Edit contact"
            onPress={() => navigation.push('ContactEditor', { id: contact.id })}
          />
          <IconButton icon="dots-horizontal" label="More actions" onPress={menu.open} />
        </>
      }
    >
      <ContactMenu contact={contact} visible={menu.isOpen} onClose={menu.close} />
    </DetailLayout>
  );
}

function ContactBadges({ contact }) {
  const isOutOfTouch = useAttentionThreshold();
  const { lastActivityAt } = contact;

  return (
    <>
      <LabelBadges labelIds={contact.labels} />
      {contact.optOut ? <Badge label="No mailings" tone="danger" /> : null}
      <Badge
        label={lastActivityAt ? `In touch ${formatRelativeDay(lastActivityAt)}` : 'No contact yet'}
        tone={lastActivityAt && isOutOfTouch(contact) ? 'warning' : 'neutral'}
      />
      <UnsyncedMarker id={contact.id} />
    </>
  );
}

function ContactMenu({ contact, visible, onClose }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const deleteWithUndo = useDeleteRecord('contacts');
  const name = getContactName(contact);

  function deleteContact() {
    onClose();
    navigation.goBack();
    deleteWithUndo(contact, `${name} deleted`);
  }

  return (
    <ActionSheet visible={visible} title={name} onClose={onClose}>
      <Extensions name="contactMenuActions" contact={contact} onClose={onClose} />
      {canDeleteRecord(user, contact) ? (
        <ActionRow
          icon="trash-can-outline"
          label="Delete contact"
          destructive
          onPress={deleteContact}
        />
      ) : null}
    </ActionSheet>
  );
}

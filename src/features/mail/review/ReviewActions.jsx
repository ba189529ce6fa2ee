import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { getContactName, RecordPicker, showErrorToast } from '../../../components';
import { Button, Inline, showToast, useDisclosure } from '../../../design-system';
import { useRecordWriter } from '../../../sync';
import { useContactsByEmails } from '../queries';
import { buildContactFields, getCounterpartEmail } from './counterpart';

/** The ways to settle an unmatched item: pick a contact, create one from the sender, or dismiss. */
export function ReviewActions({ item, onDismissed }) {
  const navigation = useNavigation();
  const writer = useRecordWriter();
  const picker = useDisclosure();
  const isBusy = useRef(false);
  const email = getCounterpartEmail(item);
  const [knownContact] = useContactsByEmails([email]).currentData ?? [];
  const contactFields = buildContactFields(item);

  /** A second tap during `action` would create a second contact. */
  async function runOnce(action) {
    if (!isBusy.current) {
      isBusy.current = true;
      await action().catch(showErrorToast);
      isBusy.current = false;
    }
  }

  const fileUnder = (contact) =>
    writer.updateRecord('correspondence', item, { contactIds: [contact.id], status: 'archived' });

  async function selectContact(contact) {
    await fileUnder(contact);
    const isNewAddress = email && !knownContact && !contact.otherEmails.includes(email);
    const fields = contact.email ? { otherEmails: [...contact.otherEmails, email] } : { email };
    showToast({
      message: `Filed under ${getContactName(contact)}`,
      ...(isNewAddress && {
        actionLabel: 'Save address',
        onAction: () => writer.updateRecord('contacts', contact, fields).catch(showErrorToast),
      }),
    });
  }

  async function createContact() {
    const contact = await writer.createRecord('contacts', contactFields);
    await fileUnder(contact);
    showToast({
      message: `${getContactName(contact)} added`,
      actionLabel: 'Edit',
      onAction: () => navigation.navigate('ContactEditor', { id: contact.id }),
    });
  }

  async function dismissItem() {
    const dismissedItem = await writer.updateRecord('correspondence', item, {
      status: 'dismissed',
    });
    onDismissed?.();
    showToast({
      message: 'Dismissed',
      onUndo: () =>
        writer
          .updateRecord('correspondence', dismissedItem, { status: 'review' })
          .catch(showErrorToast),
    });
  }

  return (
    <Inline gap="sm" wrap>
      {knownContact ? (
        <Button
          title={`File under ${knownContact.firstName || knownContact.lastName}`}
          size="small"
          onPress={() => runOnce(() => selectContact(knownContact))}
        />
      ) : null}
      {!knownContact && contactFields ? (
        <Button title="New contact" size="small" onPress={() => runOnce(createContact)} />
      ) : null}
      <Button
        title="Choose"
        aria-label="Choose a contact"
        size="small"
        variant="secondary"
        onPress={picker.open}
      />
      {item.status === 'review' ? (
        <Button
          title="Dismiss"
          size="small"
          variant="neutral"
          onPress={() => runOnce(dismissItem)}
        />
      ) : null}
      <RecordPicker
        visible={picker.isOpen}
        entity="contacts"
        onSelect={(contact) => runOnce(() => selectContact(contact))}
        onClose={picker.close}
      />
    </Inline>
  );
}

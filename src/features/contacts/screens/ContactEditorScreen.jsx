import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  canChangeOwner,
  EMPTY_ADDRESS,
  FormAddressFields,
  FormDateField,
  FormLabelsField,
  FormOwnerField,
  FormRecordField,
  FormScreen,
  FormSwitchField,
  FormTextField,
  getContactName,
  MoreDetails,
  RecordLoader,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { Button, Inline, showToast } from '../../../design-system';
import { Extensions } from '../../../extensions';
import { useAccount, useCurrentUser, usePreferences, useRecordWriter } from '../../../sync';
import { findContactByEmail } from '../queries';
import { contactSchema, toFormValues, toRecordFields } from '../schema';

const MORE_FIELD_NAMES = [
  'salutation',
  'otherEmails',
  'notes',
  'ownerId',
  'attentionThresholdDays',
  ...Object.keys(EMPTY_ADDRESS),
];

/** Route parameters: `id`, or `initialValues` that may add `organizationId` and `roleTitle`. */
export function ContactEditorScreen({ route }) {
  const { id, initialValues } = route.params ?? {};

  return (
    <RecordLoader entity="contacts" id={id} title="Edit contact" noun="contact">
      {(contact) => <ContactForm contact={contact} initialValues={initialValues} />}
    </RecordLoader>
  );
}

function ContactForm({ contact, initialValues }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { database } = useAccount();
  const writer = useRecordWriter();
  const saveContact = useSaveRecord('contacts', contact);
  const [duplicate, setDuplicate] = useState(null);
  const form = useEditorForm({
    schema: contactSchema,
    defaultValues: toFormValues(contact ?? initialValues, user.id),
  });

  async function submitContact(values) {
    const existingContact = await findContactByEmail(database, values.email, contact?.id);
    if (existingContact) {
      setDuplicate(existingContact);
      const message = `${getContactName(existingContact)} already has this e-mail address.`;
      form.setError('email', { message }, { shouldFocus: true });
      return false;
    }
    const { contactFields, employmentFields } = toRecordFields(values);
    const savedContact = await saveContact(contactFields);
    if (employmentFields) {
      await writer.createRecord('employments', { ...employmentFields, contactId: savedContact.id });
    }
    showToast({ message: contact ? 'Contact saved' : 'Contact added' });
    return savedContact;
  }

  return (
    <FormScreen
      title={contact ? 'Edit contact' : 'New contact'}
      form={form}
      onSubmit={submitContact}
      onSaved={contact ? undefined : ({ id }) => navigation.replace('ContactDetail', { id })}
    >
      <Inline align="flex-start">
        <FormTextField
          name="firstName"
          label="First name"
          type="name"
          autoFocus={!contact && !initialValues?.lastName}
          style={styles.half}
        />
        <FormTextField name="lastName" label="Last name" type="name" style={styles.half} />
      </Inline>
      <Extensions name="relationFormNotices" entity="contacts" record={contact} position="name" />
      {contact ? null : <FirstEmploymentFields />}
      <FormTextField
        name="email"
        label="E-mail"
        type="email"
        icon="email-outline"
        onValueChange={() => setDuplicate(null)}
      />
      {duplicate ? (
        <Button
          variant="secondary"
          size="small"
          icon="account-arrow-right-outline"
          title={`Open ${getContactName(duplicate)}`}
          onPress={() => navigation.push('ContactDetail', { id: duplicate.id })}
        />
      ) : null}
      <FormTextField name="mobilePhone" label="Mobile" type="phone" icon="cellphone" />
      <FormTextField name="phone" label="Phone" type="phone" icon="phone-outline" isLast />
      {duplicate ? null : (
        <Extensions
          name="relationFormNotices"
          entity="contacts"
          record={contact}
          position="details"
        />
      )}
      <FormLabelsField />
      <MoreDetails fieldNames={MORE_FIELD_NAMES}>
        <RareFields canChooseOwner={!contact || canChangeOwner(user, contact)} />
      </MoreDetails>
    </FormScreen>
  );
}

function FirstEmploymentFields() {
  const organizationId = useWatch({ name: 'organizationId' });

  return (
    <>
      <FormRecordField
        name="organizationId"
        entity="organizations"
        label="Organization"
        clearable
      />
      {organizationId ? (
        <>
          <FormTextField name="roleTitle" label="Role" icon="briefcase-outline" />
          <FormDateField name="startDate" label="Start date" />
        </>
      ) : null}
    </>
  );
}

function RareFields({ canChooseOwner }) {
  const { attentionThresholdDays } = usePreferences();

  return (
    <>
      <FormTextField name="salutation" label="Salutation" type="name" placeholder="Ms, Mr, Dr" />
      <FormTextField
        name="otherEmails"
        label="Other e-mails"
        type="email"
        multiline
        hint="One on each line. They match archived mail and get no mailings."
      />
      <FormAddressFields />
      <FormTextField name="notes" label="Notes" multiline />
      {canChooseOwner ? <FormOwnerField /> : null}
      <FormTextField
        name="attentionThresholdDays"
        label="Out of touch after"
        type="integer"
        placeholder={String(attentionThresholdDays)}
        trailing="days"
        hint="Leave empty to use the number in Settings."
        isLast
      />
      <FormSwitchField
        name="optOut"
        label="No mailings"
        description="Campaigns skip this contact"
      />
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});

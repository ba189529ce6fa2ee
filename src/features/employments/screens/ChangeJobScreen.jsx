import { addBusinessDays, set } from 'date-fns';
import { useWatch } from 'react-hook-form';

import {
  FormDateField,
  FormDateTimeField,
  FormRecordField,
  FormScreen,
  FormSelectField,
  FormSwitchField,
  FormTextField,
  getContactName,
  RecordFallback,
  useEditorForm,
} from '../../../components';
import { SectionHeader, showToast, createThemedStyles } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useAccount, useRecord, useRecordWriter } from '../../../sync';
import { getToday, joinParts } from '../../../utils/format';
import { findContactByEmail } from '../../contacts';
import { buildJobChange } from '../buildJobChange';
import { ContactCard } from '../components/ContactCard';
import { getEmploymentStatus } from '../period';
import { useContactEmployments } from '../queries';
import { createJobChangeSchema } from '../schema';

const CALL_DELAY_BUSINESS_DAYS = 5;
const CALL_TIME = { hours: 10, minutes: 0, seconds: 0, milliseconds: 0 };

/**
 * Route parameters: `contactId`, and optionally `initialValues` and the `suggestionId` that saving
 * accepts. Pending changes adds `replacesKey` to correct a change that the server refused.
 */
export function ChangeJobScreen({ route }) {
  const { contactId, initialValues, suggestionId, replacesKey } = route.params;
  const contactQuery = useRecord('contacts', contactId);
  const employmentsQuery = useContactEmployments({ contactId, today: getToday() });

  if (!contactQuery.data || !employmentsQuery.data) {
    const query = contactQuery.data ? employmentsQuery : contactQuery;
    return <RecordFallback entity="contacts" noun="contact" title="Changed jobs" query={query} />;
  }
  return (
    <ChangeJobForm
      contact={contactQuery.data}
      employments={employmentsQuery.data}
      initialValues={initialValues}
      suggestionId={suggestionId}
      replacesKey={replacesKey}
    />
  );
}

function buildDefaultValues(contact, openEmployments) {
  return {
    endedEmploymentId: openEmployments[0]?.id ?? null,
    endDate: getToday(),
    successorId: null,
    organizationId: null,
    roleTitle: '',
    startDate: getToday(),
    moveEmailToOther: contact.email !== '' && openEmployments.length > 0,
    newEmail: '',
    plansCall: true,
    callStartAt: set(
      addBusinessDays(new Date(), CALL_DELAY_BUSINESS_DAYS),
      CALL_TIME,
    ).toISOString(),
  };
}

function ChangeJobForm({ contact, employments, initialValues, suggestionId, replacesKey }) {
  const { createUuid } = usePlatform();
  const { database } = useAccount();
  const writer = useRecordWriter();
  const styles = useStyles();
  // While a refused change is being corrected, its employment already shows as ended.
  const openEmployments = employments.filter(
    (employment) =>
      employment.id === initialValues?.endedEmploymentId ||
      getEmploymentStatus(employment, getToday()) !== 'past',
  );
  const form = useEditorForm({
    schema: createJobChangeSchema(openEmployments),
    defaultValues: { ...buildDefaultValues(contact, openEmployments), ...initialValues },
  });
  const [endedEmploymentId, organizationId, plansCall] = useWatch({
    control: form.control,
    name: ['endedEmploymentId', 'organizationId', 'plansCall'],
  });
  const endedEmployment = openEmployments.find(({ id }) => id === endedEmploymentId);

  async function submitJobChange(values) {
    const existingContact = await findContactByEmail(database, values.newEmail, contact.id);
    if (existingContact) {
      const message = `${getContactName(existingContact)} already has this e-mail address.`;
      form.setError('newEmail', { message }, { shouldFocus: true });
      return false;
    }
    await writer.runAction({
      ...buildJobChange({ contact, employments, values, suggestionId, createUuid }),
      editor: {
        name: 'ChangeJob',
        params: { contactId: contact.id, suggestionId, initialValues: values },
      },
      replacesKey,
    });
    showToast({ message: 'Job change saved' });
    return true;
  }

  return (
    <FormScreen title="Changed jobs" form={form} onSubmit={submitJobChange}>
      <ContactCard contact={contact} employmentCount={employments.length} />
      {openEmployments.length > 0 ? (
        <>
          <SectionHeader title="Old job" style={styles.sectionHeader} />
          <FormSelectField
            name="endedEmploymentId"
            label="Leaving"
            icon="exit-to-app"
            placeholder="No job ends"
            clearable
            options={openEmployments.map(({ id, roleTitle, organizationName }) => ({
              value: id,
              label: joinParts(roleTitle, organizationName),
            }))}
          />
        </>
      ) : null}
      {endedEmployment ? (
        <>
          <FormDateField name="endDate" label="End date" />
          <FormRecordField
            name="successorId"
            entity="contacts"
            label="Successor"
            placeholder="Not known yet"
            organizationId={endedEmployment.organizationId}
            excludedIds={[contact.id]}
            clearable
          />
        </>
      ) : null}

      <SectionHeader title="New job" style={styles.sectionHeader} />
      <FormRecordField
        name="organizationId"
        entity="organizations"
        label="Organization"
        placeholder="Not known yet"
        clearable
      />
      {organizationId ? (
        <>
          <FormTextField name="roleTitle" label="Role" icon="briefcase-outline" />
          <FormDateField name="startDate" label="Start date" />
        </>
      ) : null}

      <SectionHeader title="Staying in touch" style={styles.sectionHeader} />
      <FormTextField name="newEmail" label="New e-mail" type="email" icon="email-outline" isLast />
      {contact.email || initialValues?.moveEmailToOther ? (
        <FormSwitchField
          name="moveEmailToOther"
          label="Move the old address to other e-mails"
          description="Earlier mail still matches, and mailings stop going there"
        />
      ) : null}
      <FormSwitchField name="plansCall" label="Plan a call" description="To hear how it’s going" />
      {plansCall ? (
        <FormDateTimeField name="callStartAt" dateLabel="Call date" timeLabel="Call time" />
      ) : null}
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  sectionHeader: { marginBottom: -spacing.md, paddingHorizontal: 0 },
}));

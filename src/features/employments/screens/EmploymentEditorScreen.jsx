import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import {
  FormDateRangeField,
  FormRecordField,
  FormScreen,
  FormSwitchField,
  FormTextField,
  pickFormValues,
  RecordLoader,
  useDeletionProps,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { showToast } from '../../../design-system';
import { useRecord } from '../../../sync';
import { getToday } from '../../../utils/format';
import { ContactCard } from '../components/ContactCard';
import { getEmploymentStatus } from '../period';
import { useContactEmployments } from '../queries';
import { employmentSchema, isEndBeforeStart } from '../schema';

const EMPTY_VALUES = {
  contactId: null,
  organizationId: null,
  roleTitle: '',
  startDate: null,
  endDate: null,
  isPrimary: false,
};

/** Route parameters: `id`, or `initialValues` with a `contactId` or an `organizationId`. */
export function EmploymentEditorScreen({ route }) {
  const { id, initialValues } = route.params ?? {};

  return (
    <RecordLoader entity="employments" id={id} title="Edit employment" noun="employment">
      {(employment) => (
        <EmploymentForm employment={employment} source={employment ?? initialValues} />
      )}
    </RecordLoader>
  );
}

function EmploymentForm({ employment, source }) {
  const saveEmployment = useSaveRecord('employments', employment);
  const deletionProps = useDeletionProps('employments', employment);
  const form = useEditorForm({
    schema: employmentSchema,
    defaultValues: pickFormValues(EMPTY_VALUES, source),
  });
  const [contactId, startDate, endDate] = useWatch({
    control: form.control,
    name: ['contactId', 'startDate', 'endDate'],
  });
  const today = getToday();
  const { data: contact } = useRecord('contacts', contactId);
  const { data: employments = [] } = useContactEmployments({ contactId, today });
  const hasEnded = getEmploymentStatus({ startDate, endDate }, today) === 'past';
  const hasInvalidDates = isEndBeforeStart({ startDate, endDate });

  // A restored draft can hold such dates too, and Save must not be disabled without the reason.
  useEffect(() => {
    if (hasInvalidDates) {
      form.trigger('endDate');
    }
  }, [hasInvalidDates, form]);

  async function submitEmployment(values) {
    await saveEmployment({ ...values, isPrimary: values.isPrimary && !hasEnded });
    showToast({ message: employment ? 'Employment saved' : 'Employment added' });
  }

  return (
    <FormScreen
      title={employment ? 'Edit employment' : 'New employment'}
      form={form}
      submitDisabled={hasInvalidDates}
      onSubmit={submitEmployment}
      {...deletionProps}
    >
      {source?.contactId ? (
        contact && <ContactCard contact={contact} employmentCount={employments.length} />
      ) : (
        <FormRecordField name="contactId" entity="contacts" label="Contact" />
      )}
      <FormRecordField name="organizationId" entity="organizations" label="Organization" />
      <FormTextField name="roleTitle" label="Role" icon="briefcase-outline" isLast />
      <FormDateRangeField
        endPlaceholder="Ongoing"
        isEndClearable
        hint={endDate ? 'An ended employment stays in the history.' : undefined}
      />
      <FormSwitchField
        name="isPrimary"
        label="Primary employment"
        description={
          hasEnded ? 'Only for a current employment' : 'Shown under the name and on letters'
        }
        disabled={hasEnded}
        {...(hasEnded && { value: false })}
      />
    </FormScreen>
  );
}

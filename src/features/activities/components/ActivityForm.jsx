import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  canChangeOwner,
  FormDateTimeField,
  FormOwnerField,
  FormRecordField,
  FormScreen,
  FormSwitchField,
  FormTextField,
  MoreDetails,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { showToast } from '../../../design-system';
import { Extensions } from '../../../extensions';
import { useCurrentUser } from '../../../sync';
import {
  activitySchema,
  createActivityFields,
  createFormValues,
  MAXIMUM_SUBJECT_LENGTH,
} from '../schema';
import { useActivityActions } from '../useActivityActions';
import { useSuggestedSubject } from '../useSuggestedSubject';
import { AttendeesField } from './AttendeesField';
import { DurationField } from './DurationField';
import { TypeField } from './TypeField';

function getTitle(activity, initialValues) {
  if (activity) {
    return 'Edit activity';
  }
  return initialValues.done ? 'Log activity' : 'Plan activity';
}

/** Edits `activity`, or creates one from `initialValues` when it is null. */
export function ActivityForm({ activity, initialValues }) {
  const user = useCurrentUser();
  const [defaultValues] = useState(() => createFormValues(activity ?? initialValues, user.id));
  const form = useEditorForm({ schema: activitySchema, defaultValues });
  const saveRecord = useSaveRecord('activities', activity);
  const { offerNextStep } = useActivityActions();
  const organizationId = useWatch({ control: form.control, name: 'organizationId' });
  const suggestedSubject = useSuggestedSubject(form.control);

  async function saveActivity(values) {
    const subject = values.subject || suggestedSubject?.slice(0, MAXIMUM_SUBJECT_LENGTH);
    if (!subject) {
      form.setError('subject', { message: 'Enter a subject.' }, { shouldFocus: true });
      return false;
    }
    const savedActivity = await saveRecord(createActivityFields({ ...values, subject }, activity));
    const isJustDone = savedActivity.done && !activity?.done;
    if (isJustDone && (await offerNextStep(savedActivity))) {
      return;
    }
    const createdMessage = savedActivity.done ? 'Activity logged' : 'Activity planned';
    showToast({ message: activity ? 'Activity saved' : createdMessage });
  }

  function fillOrganization(contact) {
    if (contact?.position && !organizationId) {
      form.setValue('organizationId', contact.position.organizationId, { shouldDirty: true });
    }
  }

  return (
    <FormScreen title={getTitle(activity, initialValues)} form={form} onSubmit={saveActivity}>
      <FormTextField
        name="subject"
        label="Subject"
        placeholder={suggestedSubject ?? 'What is it about?'}
        isLast
      />
      <TypeField isNew={!activity} />
      <FormDateTimeField name="startAt" />
      <DurationField />
      <FormRecordField
        name="contactId"
        entity="contacts"
        label="Contact"
        organizationId={organizationId}
        clearable
        onSelect={fillOrganization}
      />
      <FormRecordField
        name="organizationId"
        entity="organizations"
        label="Organization"
        clearable
      />
      <Extensions name="activityFormFields" control={form.control} setValue={form.setValue} />
      <FormTextField name="notes" label="Notes" multiline />
      <FormSwitchField name="done" label="Done" description="It has already taken place" />
      <MoreDetails
        fieldNames={['attendeeIds']}
        initiallyOpen={defaultValues.attendeeIds.length > 0}
      >
        <AttendeesField />
        {!activity || canChangeOwner(user, activity) ? <FormOwnerField /> : null}
      </MoreDetails>
    </FormScreen>
  );
}

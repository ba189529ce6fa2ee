import { object, string } from 'yup';

import {
  FormDateField,
  FormScreen,
  FormSelectField,
  getContactName,
  RecordLoader,
  useDeleteRecord,
  useEditorForm,
  useSaveRecord,
  useUserOptions,
} from '../../../components';
import { showToast } from '../../../design-system';
import { useCurrentUser, useRecord } from '../../../sync';
import { getToday } from '../../../utils/format';
import { useAcquaintances } from '../knownBy/queries';

const acquaintanceSchema = object({
  userId: string().nullable().required('Choose a colleague.'),
  since: string().nullable(),
});

/** Route parameters: `id` to edit an acquaintance, or `contactId` for a new one. */
export function AcquaintanceEditorScreen({ route }) {
  const { id, contactId } = route.params;

  return (
    <RecordLoader entity="acquaintances" id={id} title="Known by" noun="acquaintance">
      {(acquaintance) => (
        <AcquaintanceForm
          acquaintance={acquaintance}
          contactId={acquaintance?.contactId ?? contactId}
        />
      )}
    </RecordLoader>
  );
}

function AcquaintanceForm({ acquaintance, contactId }) {
  const user = useCurrentUser();
  const { data: contact } = useRecord('contacts', contactId);
  const { data: listed = [] } = useAcquaintances(contactId);
  const saveAcquaintance = useSaveRecord('acquaintances', acquaintance);
  const deleteWithUndo = useDeleteRecord('acquaintances');
  const userOptions = useUserOptions();
  const form = useEditorForm({
    schema: acquaintanceSchema,
    defaultValues: { userId: acquaintance?.userId ?? user.id, since: acquaintance?.since ?? null },
  });

  async function submitAcquaintance(values) {
    if (!acquaintance && listed.some(({ userId }) => userId === values.userId)) {
      form.setError('userId', { message: 'This colleague is already listed for this contact.' });
      return false;
    }
    await saveAcquaintance({ ...values, contactId });
    showToast({ message: 'Saved' });
    return true;
  }

  return (
    <FormScreen
      title="Known by"
      subtitle={contact ? getContactName(contact) : undefined}
      form={form}
      deleteLabel="Remove"
      onSubmit={submitAcquaintance}
      onDelete={
        acquaintance ? () => deleteWithUndo(acquaintance, 'Removed from Known by') : undefined
      }
    >
      <FormSelectField
        name="userId"
        label="Colleague"
        icon="account-outline"
        options={userOptions}
        disabled={Boolean(acquaintance)}
      />
      <FormDateField
        name="since"
        label="Since"
        placeholder="Not known"
        maximumDate={getToday()}
        clearable
      />
    </FormScreen>
  );
}

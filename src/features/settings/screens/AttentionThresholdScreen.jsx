import {
  FormChipsField,
  FormScreen,
  FormTextField,
  RecordLoader,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { Text } from '../../../design-system';
import { useCurrentUser } from '../../../sync';
import { attentionThresholdSchema } from '../schema';

const TITLE = 'Out of touch';
// The values are text, like what the user types in the same field.
const PRESET_OPTIONS = [
  { value: '30', label: '1 month' },
  { value: '90', label: '3 months' },
  { value: '180', label: '6 months' },
  { value: '365', label: '1 year' },
];

export function AttentionThresholdScreen() {
  return (
    <RecordLoader entity="preferences" id={useCurrentUser().id} title={TITLE} noun="setting">
      {(preferences) => <AttentionThresholdForm preferences={preferences} />}
    </RecordLoader>
  );
}

function AttentionThresholdForm({ preferences }) {
  const savePreferences = useSaveRecord('preferences', preferences);
  const form = useEditorForm({
    schema: attentionThresholdSchema,
    defaultValues: { attentionThresholdDays: String(preferences.attentionThresholdDays) },
  });

  return (
    <FormScreen title={TITLE} form={form} onSubmit={savePreferences}>
      <Text color="textSecondary">
        Home lists a contact when nobody has spoken or written to them for this long. A contact can
        have a period of their own.
      </Text>
      <FormChipsField
        name="attentionThresholdDays"
        label="Common periods"
        options={PRESET_OPTIONS}
        error={undefined}
      />
      <FormTextField
        name="attentionThresholdDays"
        label="Days without contact"
        type="integer"
        icon="account-clock-outline"
        trailing="days"
        hint="From 7 to 365."
        isLast
      />
    </FormScreen>
  );
}

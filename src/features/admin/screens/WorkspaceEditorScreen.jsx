import {
  EMPTY_ADDRESS,
  FormAddressFields,
  FormScreen,
  FormSelectField,
  FormTextField,
  pickFormValues,
  RecordLoader,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { Banner, SectionHeader } from '../../../design-system';
import { CURRENCY_OPTIONS } from '../../../utils/currencies';
import { listTimeZoneOptions } from '../../../utils/timeZones';
import { LogoCard } from '../components/LogoCard';
import { workspaceSchema } from '../schema';

const TITLE = 'Company details';
const EMPTY_WORKSPACE = { name: '', currency: '', timeZone: '', ...EMPTY_ADDRESS };

export function WorkspaceEditorScreen({ route }) {
  return (
    <RecordLoader entity="workspaces" id={route.params.id} title={TITLE} noun="workspace">
      {(workspace) => <WorkspaceForm workspace={workspace} />}
    </RecordLoader>
  );
}

function WorkspaceForm({ workspace }) {
  const saveWorkspace = useSaveRecord('workspaces', workspace);
  const form = useEditorForm({
    schema: workspaceSchema,
    defaultValues: pickFormValues(EMPTY_WORKSPACE, workspace),
  });

  return (
    <FormScreen title={TITLE} form={form} onSubmit={saveWorkspace}>
      <LogoCard />
      <FormTextField name="name" label="Company name" type="name" icon="domain" />
      <FormSelectField
        name="currency"
        label="Base currency"
        icon="cash-multiple"
        options={CURRENCY_OPTIONS}
        hint="Totals and targets are in this currency."
      />
      {form.watch('currency') === workspace.currency ? null : (
        <Banner
          tone="warning"
          message="Amounts are not converted. Check your exchange rates and targets after saving."
        />
      )}
      <FormSelectField
        name="timeZone"
        label="Time zone"
        icon="clock-outline"
        options={listTimeZoneOptions(workspace.timeZone)}
        hint="Decides where a day ends in reports."
      />
      <SectionHeader title="Address" />
      <FormAddressFields />
    </FormScreen>
  );
}

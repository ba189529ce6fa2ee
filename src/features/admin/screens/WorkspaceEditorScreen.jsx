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
import { SectionHeader } from '../../../design-system';
import { CURRENCY_OPTIONS } from '../../../utils/currencies';
import { listTimeZoneOptions } from '../../../utils/timeZones';
import { LogoCard } from '../components/LogoCard';
import { useIsBaseCurrencyInUse } from '../queries';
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
  const isCurrencyInUse = Boolean(useIsBaseCurrencyInUse().data);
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
        disabled={isCurrencyInUse}
        hint={
          isCurrencyInUse
            ? 'It can’t change, because prices, targets, rates or favours have been recorded in it.'
            : 'Totals are in this currency. It is fixed once you enter a price, target, rate or favour value.'
        }
      />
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

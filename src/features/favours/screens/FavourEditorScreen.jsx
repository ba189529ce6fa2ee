import {
  FormChipsField,
  FormDateField,
  FormRecordField,
  FormScreen,
  FormTextField,
  pickFormValues,
  RecordLoader,
  useDeletionProps,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { showToast } from '../../../design-system';
import { useWorkspace } from '../../../sync';
import { getToday } from '../../../utils/format';
import { formatDecimalInput } from '../../../utils/moneyFormat';
import { DIRECTION_OPTIONS } from '../directions';
import { favourSchema } from '../schema';

/** Route parameters: `id`, or `initialValues` with a `contactId`. */
export function FavourEditorScreen({ route }) {
  const { id, initialValues } = route.params ?? {};
  return (
    <RecordLoader entity="favours" id={id} title="Edit favour" noun="favour">
      {(favour) => <FavourForm favour={favour} source={favour ?? initialValues} />}
    </RecordLoader>
  );
}

function createFormValues(source) {
  const emptyValues = { contactId: null, direction: 'given', description: '', date: getToday() };
  const value = source?.value ? formatDecimalInput(source.value) : '';
  return { ...pickFormValues(emptyValues, source), value };
}

function FavourForm({ favour, source }) {
  const currency = useWorkspace()?.currency;
  const saveFavour = useSaveRecord('favours', favour);
  const deletionProps = useDeletionProps('favours', favour);
  const form = useEditorForm({ schema: favourSchema, defaultValues: createFormValues(source) });

  async function submitFavour(values) {
    await saveFavour(values);
    showToast({ message: favour ? 'Favour saved' : 'Favour added' });
  }

  return (
    <FormScreen
      title={favour ? 'Edit favour' : 'New favour'}
      form={form}
      onSubmit={submitFavour}
      {...deletionProps}
    >
      <FormRecordField name="contactId" entity="contacts" label="Contact" />
      <FormChipsField name="direction" label="Given or received" options={DIRECTION_OPTIONS} />
      <FormTextField
        name="description"
        label="What was it?"
        icon="text-short"
        placeholder="An introduction, tickets, a dinner"
      />
      <FormDateField name="date" label="Date" />
      <FormTextField
        name="value"
        type="decimal"
        label={currency ? `Value in ${currency}` : 'Value'}
        icon="cash"
        placeholder="Optional"
        isLast
      />
    </FormScreen>
  );
}

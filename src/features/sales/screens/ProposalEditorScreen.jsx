import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import {
  FormDateField,
  FormScreen,
  FormTextField,
  pickFormValues,
  RecordFallback,
  RecordLoader,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { showToast } from '../../../design-system';
import { useRecord, useRecordWriter } from '../../../sync';
import { getToday } from '../../../utils/format';
import { calculateTotals } from '../../../utils/money';
import { FormCurrencyField } from '../components/FormCurrencyField';
import { LinesField } from '../components/proposal/LinesField';
import { NoAccessScreen, WaitingScreen } from '../components/StateScreens';
import { useSalesPermissions } from '../hooks/useSalesPermissions';
import { useLatestTerms, useProposals } from '../queries/saleDetail';
import { buildAmountChange, VALIDITY_DAYS } from '../rules/proposals';
import { isOpenStage } from '../rules/stages';
import { proposalSchema } from '../schema';

const EMPTY_VALUES = { lines: [], introduction: '', terms: '', validUntil: null };
const TITLE = 'Proposal';

/** Edits the draft `id`, or writes the next version for the sale `saleId`. */
export function ProposalEditorScreen({ route }) {
  const { id, saleId } = route.params;

  return (
    <RecordLoader entity="proposals" id={id} title={TITLE} noun="proposal">
      {(draft) => <SaleLoader draft={draft} saleId={draft?.saleId ?? saleId} />}
    </RecordLoader>
  );
}

function SaleLoader({ draft, saleId }) {
  const saleQuery = useRecord('sales', saleId);
  const versions = useProposals(saleId).currentData;
  const latestTerms = useLatestTerms().data;
  const { canEdit } = useSalesPermissions();
  const sale = saleQuery.data;

  if (!sale) {
    return <RecordFallback entity="sales" query={saleQuery} title={TITLE} noun="sale" />;
  }
  if (!canEdit(sale) || !isOpenStage(sale.stage) || (draft && draft.status !== 'draft')) {
    const message = 'Only a draft can change, while its sale is open and yours to edit.';
    return <NoAccessScreen title={TITLE} message={message} />;
  }
  if (!versions || latestTerms === undefined) {
    return <WaitingScreen title={TITLE} />;
  }
  // A revision starts from the last version, and a first proposal from the terms used last.
  const template = {
    terms: latestTerms,
    ...versions[0],
    validUntil: null,
  };
  return <ProposalEditor draft={draft} source={draft ?? template} sale={sale} />;
}

function ProposalEditor({ draft, source, sale }) {
  const navigation = useNavigation();
  const { updateRecord } = useRecordWriter();
  const saveRecord = useSaveRecord('proposals', draft);
  const form = useEditorForm({
    schema: proposalSchema,
    // Existing prices keep their currency, even if the sale's has changed since.
    defaultValues: pickFormValues({ ...EMPTY_VALUES, currency: sale.currency }, source),
  });
  const currency = useWatch({ control: form.control, name: 'currency' });
  const newTitle = source.lines ? 'New version' : 'New proposal';

  async function saveProposal(values) {
    const { subtotal } = calculateTotals(values.lines, currency);
    await updateRecord('sales', sale, buildAmountChange({ subtotal, currency }));
    return saveRecord({ ...values, saleId: sale.id });
  }

  function leaveEditor(savedDraft) {
    showToast({ message: 'Draft saved' });
    if (draft) {
      navigation.goBack();
    } else {
      navigation.replace('ProposalDetail', { id: savedDraft.id });
    }
  }

  return (
    <FormScreen
      title={draft ? 'Edit proposal' : newTitle}
      subtitle={sale.title}
      form={form}
      submitLabel="Save draft"
      onSubmit={saveProposal}
      onSaved={leaveEditor}
    >
      <LinesField sale={sale} currency={currency} />
      <FormTextField name="introduction" label="Introduction" multiline />
      <FormTextField name="terms" label="Terms" multiline />
      <FormDateField
        name="validUntil"
        label="Valid until"
        placeholder={`${VALIDITY_DAYS} days after sending`}
        minimumDate={getToday()}
        clearable
      />
      <FormCurrencyField />
    </FormScreen>
  );
}

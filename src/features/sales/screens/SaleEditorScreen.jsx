import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  FormDateField,
  FormRecordField,
  FormScreen,
  FormSelectField,
  FormTextField,
  MoreDetails,
  RecordLoader,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { Inline, showToast } from '../../../design-system';
import { useCurrentUser, useWorkspace } from '../../../sync';
import { getToday } from '../../../utils/format';
import { FormCurrencyField } from '../components/FormCurrencyField';
import { NoAccessScreen, WaitingScreen } from '../components/StateScreens';
import { useLostReasonOptions } from '../hooks/useLostReasonOptions';
import { useSalesPermissions } from '../hooks/useSalesPermissions';
import { useSellerOptions } from '../hooks/useSellerOptions';
import { getProbabilityInStage, isOpenStage, STAGE_DETAILS, STAGE_OPTIONS } from '../rules/stages';
import { toSaleFields, toSaleFormValues } from '../saleForm';
import { saleSchema } from '../schema';

export function SaleEditorScreen({ route }) {
  const { id, initialValues } = route.params ?? {};
  const title = id ? 'Edit sale' : 'New sale';
  const workspace = useWorkspace();
  const { canCreate, canEdit } = useSalesPermissions();

  function renderEditor(sale) {
    if (sale ? !canEdit(sale) : !canCreate) {
      const message = 'Account managers edit their own sales, and sales leads edit all of them.';
      return <NoAccessScreen title={title} message={message} />;
    }
    return workspace ? (
      <SaleEditor
        title={title}
        sale={sale}
        initialValues={initialValues}
        currency={workspace.currency}
      />
    ) : (
      <WaitingScreen title={title} />
    );
  }

  return (
    <RecordLoader entity="sales" id={id} title={title} noun="sale">
      {renderEditor}
    </RecordLoader>
  );
}

function SaleEditor({ title, sale, initialValues, currency }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const saveRecord = useSaveRecord('sales', sale);
  const ownerOptions = useSellerOptions(sale?.ownerId);
  const context = { ownerId: user.id, currency, today: getToday() };
  const form = useEditorForm({
    schema: saleSchema,
    defaultValues: toSaleFormValues(sale ?? initialValues, context),
  });
  const organizationId = useWatch({ control: form.control, name: 'organizationId' });

  function leaveEditor(savedSale) {
    showToast({ message: sale ? 'Sale saved' : 'Sale added' });
    if (sale) {
      navigation.goBack();
    } else {
      navigation.replace('SaleDetail', { id: savedSale.id });
    }
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={(values) => saveRecord(toSaleFields(sale, values, new Date()))}
      onSaved={leaveEditor}
    >
      <FormTextField name="title" label="Title" autoFocus={!sale} />
      <FormRecordField name="organizationId" entity="organizations" label="Organization" />
      <Inline align="flex-start">
        <FormTextField name="amount" label="Amount" type="decimal" style={styles.wide} />
        <FormCurrencyField style={styles.narrow} />
      </Inline>
      <StageFields sale={sale} />
      <FormRecordField
        name="contactId"
        entity="contacts"
        label="Contact"
        organizationId={organizationId}
        clearable
      />
      <MoreDetails fieldNames={['ownerId', 'notes']} initiallyOpen={Boolean(sale?.notes)}>
        {sale ? null : (
          <FormSelectField
            name="ownerId"
            label="Owner"
            icon="account-outline"
            options={ownerOptions}
          />
        )}
        <FormTextField name="notes" label="Notes" multiline />
      </MoreDetails>
    </FormScreen>
  );
}

function StageFields({ sale }) {
  const { setValue } = useFormContext();
  const stage = useWatch({ name: 'stage' });
  const lostReasonOptions = useLostReasonOptions(sale?.lostReason);
  // What the user typed outlives a detour through a closed stage.
  const typedProbability = useRef(null);
  const isOpen = isOpenStage(stage);

  function applyStage(nextStage) {
    const stageProbability = sale
      ? getProbabilityInStage(sale, nextStage)
      : STAGE_DETAILS[nextStage].probability;
    const probability = (isOpenStage(nextStage) && typedProbability.current) || stageProbability;
    setValue('probability', String(probability), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormSelectField
        name="stage"
        label="Stage"
        icon={STAGE_DETAILS[stage].icon}
        options={STAGE_OPTIONS}
        onValueChange={applyStage}
      />
      <Inline align="flex-start">
        {isOpen ? (
          <FormDateField
            key="open"
            name="expectedClose"
            label="Expected close"
            style={styles.wide}
          />
        ) : (
          <FormDateField
            key="closed"
            name="closedOn"
            label={`${STAGE_DETAILS[stage].label} on`}
            maximumDate={getToday()}
            style={styles.wide}
          />
        )}
        <FormTextField
          name="probability"
          label="Probability (%)"
          type="integer"
          editable={isOpen}
          isLast
          onValueChange={(text) => (typedProbability.current = text)}
          style={styles.narrow}
        />
      </Inline>
      {stage === 'lost' ? (
        <FormSelectField name="lostReason" label="Why was it lost?" options={lostReasonOptions} />
      ) : null}
      {isOpen ? (
        <FormDateField name="followUpDate" label="Follow-up" placeholder="None planned" clearable />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  wide: { flex: 3 },
  narrow: { flex: 2 },
});

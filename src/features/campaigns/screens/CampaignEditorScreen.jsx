import { useNavigation } from '@react-navigation/native';

import {
  canChangeOwner,
  FormDateRangeField,
  FormOwnerField,
  FormScreen,
  FormSelectField,
  FormTextField,
  pickFormValues,
  RecordLoader,
  useCreateAndSelect,
  useEditorForm,
  useFormField,
  useSaveRecord,
} from '../../../components';
import { Banner, Button, SelectField, showToast, useDisclosure } from '../../../design-system';
import { useAllRecords, useCurrentUser, useRecord } from '../../../sync';
import { getToday } from '../../../utils/format';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { TemplatePicker } from '../../templates';
import { campaignSchema } from '../schema';
import { CAMPAIGN_ICON } from '../statuses';

const AUDIENCE_DESCRIPTIONS = {
  contact: 'The contacts that it finds',
  org: 'The current contacts of the organizations that it finds',
  sale: 'The contacts of the sales that it finds',
};

/** Route parameters: `id`, or optional `initialValues`. */
export function CampaignEditorScreen({ route }) {
  const { id, initialValues } = route.params ?? {};
  return (
    <RecordLoader entity="campaigns" id={id} title="Edit campaign" noun="campaign">
      {(campaign) => <CampaignForm campaign={campaign} source={campaign ?? initialValues} />}
    </RecordLoader>
  );
}

function CampaignForm({ campaign, source }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const saveCampaign = useSaveRecord('campaigns', campaign);
  const emptyValues = {
    name: '',
    description: '',
    startDate: getToday(),
    endDate: null,
    queryId: null,
    templateId: null,
    ownerId: user.id,
  };
  const form = useEditorForm({
    schema: campaignSchema,
    defaultValues: pickFormValues(emptyValues, source),
  });

  async function submitCampaign(values) {
    const saved = await saveCampaign(values);
    showToast({ message: campaign ? 'Campaign saved' : 'Campaign added' });
    return saved;
  }

  return (
    <FormScreen
      title={campaign ? 'Edit campaign' : 'New campaign'}
      form={form}
      onSubmit={submitCampaign}
      onSaved={campaign ? undefined : ({ id }) => navigation.replace('CampaignDetail', { id })}
    >
      <FormTextField name="name" label="Name" icon={CAMPAIGN_ICON} autoFocus={!campaign} isLast />
      <FormDateRangeField endPlaceholder="Open" isEndClearable />
      {campaign?.launchedAt ? (
        <Banner icon="lock-outline" message="The members and the e-mail were fixed at launch." />
      ) : (
        <>
          <QueryField />
          <TemplateField />
        </>
      )}
      {!campaign || canChangeOwner(user, campaign) ? <FormOwnerField /> : null}
      <FormTextField name="description" label="Goal" placeholder="Optional" multiline />
    </FormScreen>
  );
}

function QueryField() {
  const { value: queryId, setValue } = useFormField('queryId');
  const openEditor = useCreateAndSelect('queries', ({ id }) => setValue(id));
  const options = useAllRecords('queries')
    .map(({ id, name, entity }) => ({
      value: id,
      label: name,
      description: AUDIENCE_DESCRIPTIONS[entity],
      icon: RECORD_KINDS[entity].icon,
      tone: RECORD_KINDS[entity].tone,
    }))
    .sort((left, right) => left.label.localeCompare(right.label));

  return (
    <>
      <FormSelectField
        name="queryId"
        label="Query"
        icon="filter-variant"
        placeholder="Choose who to approach"
        hint="You can also add and remove members by hand."
        emptyMessage="There are no saved queries yet."
        options={options}
        clearable
      />
      {queryId ? null : (
        <Button
          title="Build a query"
          icon="plus"
          variant="secondary"
          onPress={() => openEditor('QueryEditor')}
        />
      )}
    </>
  );
}

function TemplateField() {
  const picker = useDisclosure();
  const { value, error, setValue } = useFormField('templateId');
  const { currentData: template } = useRecord('templates', value);

  return (
    <>
      <SelectField
        label="E-mail template"
        icon="email-outline"
        placeholder="Choose what to send"
        hint="Leave this empty for a campaign by phone or post."
        value={value ? (template?.name ?? 'A private or deleted template') : ''}
        error={error}
        onPress={picker.open}
        onClear={() => setValue(null)}
      />
      <TemplatePicker
        visible={picker.isOpen}
        kind="email"
        onSelect={({ id }) => setValue(id)}
        onClose={picker.close}
      />
    </>
  );
}

import {
  FormDateTimeField,
  FormScreen,
  FormSelectField,
  FormTextField,
  OfflineBanner,
  useEditorForm,
  useUserOptions,
} from '../../../components';
import { Banner, showToast } from '../../../design-system';
import { useAccount, useApiClient } from '../../../sync';
import { formatCount } from '../../../utils/format';
import { CampaignLoader } from '../components/CampaignLoader';
import { getNextMorning } from '../getNextMorning';
import { useIsCampaignSynced } from '../hooks';
import { followUpSchema } from '../schema';
import { getCounts } from '../statuses';

const MAX_CALL_COUNT = 500;
const MAX_SUBJECT_LENGTH = 200;
const CONTACT_OWNER_OPTION = {
  value: null,
  label: 'The owner of each contact',
  icon: 'account-multiple-outline',
  tone: 'primary',
};

export function CampaignFollowUpScreen({ route }) {
  return (
    <CampaignLoader id={route.params.id} title="Follow-up calls">
      {(campaign) => <FollowUpForm campaign={campaign} />}
    </CampaignLoader>
  );
}

function FollowUpForm({ campaign }) {
  const apiClient = useApiClient();
  const account = useAccount();
  const isSynced = useIsCampaignSynced(campaign.id);
  const userOptions = useUserOptions();
  const callCount = Math.min(getCounts(campaign).awaitingFollowUp, MAX_CALL_COUNT);
  const form = useEditorForm({
    schema: followUpSchema,
    defaultValues: {
      subject: `Follow up on ${campaign.name}`.slice(0, MAX_SUBJECT_LENGTH),
      startAt: getNextMorning(),
      ownerId: null,
    },
  });

  async function planCalls({ ownerId, ...values }) {
    const body = { ...values, ownerId: ownerId ?? undefined };
    const { changes } = await apiClient.post(`/campaigns/${campaign.id}/follow-up-calls`, body);
    const listRecords = (entity) =>
      changes.filter((change) => change.entity === entity).map((change) => change.record);
    const calls = listRecords('activities');
    await account.storeRecords('activities', calls);
    await account.storeRecords('campaigns', listRecords('campaigns'));
    showToast({ message: `${formatCount(calls.length, 'call')} planned` });
  }

  return (
    <FormScreen
      title="Follow-up calls"
      subtitle={campaign.name}
      form={form}
      keepsDraft={false}
      submitLabel={`Plan ${formatCount(callCount, 'call')}`}
      submitIcon="phone-plus-outline"
      submitDisabled={!isSynced || callCount === 0}
      onSubmit={planCalls}
    >
      <OfflineBanner />
      <Banner message="Everyone who responded and has no call yet gets one in the planner." />
      <FormTextField name="subject" label="Subject" icon="text-short" isLast />
      <FormSelectField
        name="ownerId"
        label="Who calls"
        icon="account-outline"
        options={[CONTACT_OWNER_OPTION, ...userOptions]}
      />
      <FormDateTimeField
        name="startAt"
        dateLabel="First call"
        hint="Calls follow each other every 15 minutes, up to 16 a day per colleague."
      />
    </FormScreen>
  );
}

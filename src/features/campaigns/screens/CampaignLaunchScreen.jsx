import { useWatch } from 'react-hook-form';

import {
  FormChipsField,
  FormDateTimeField,
  FormScreen,
  OfflineBanner,
  RouteRow,
  useEditorForm,
} from '../../../components';
import { RowGroup, showToast, Text } from '../../../design-system';
import { useCurrentUser } from '../../../sync';
import { formatCount } from '../../../utils/format';
import { AudienceSummary } from '../components/AudienceSummary';
import { CampaignLoader } from '../components/CampaignLoader';
import { getNextMorning } from '../getNextMorning';
import { useCampaignRequest, useIsCampaignSynced, useMemberRefresh } from '../hooks';
import { launchSchema } from '../schema';
import { getCounts } from '../statuses';

const TIMING_OPTIONS = [
  { value: 'now', label: 'Now', icon: 'send-outline' },
  { value: 'later', label: 'At a set time', icon: 'clock-outline' },
];

export function CampaignLaunchScreen({ route }) {
  return (
    <CampaignLoader id={route.params.id} title="Launch mailing">
      {(campaign) => <LaunchForm campaign={campaign} />}
    </CampaignLoader>
  );
}

function LaunchForm({ campaign }) {
  const user = useCurrentUser();
  const isSynced = useIsCampaignSynced(campaign.id);
  const sendRequest = useCampaignRequest();
  const { isRefreshing } = useMemberRefresh(campaign);
  const form = useEditorForm({
    schema: launchSchema,
    defaultValues: { timing: 'now', sendAt: getNextMorning() },
  });
  const isScheduled = useWatch({ control: form.control, name: 'timing' }) === 'later';
  const recipientCount = getCounts(campaign).pending;

  async function launchMailing({ sendAt }) {
    await sendRequest(campaign.id, { path: 'launch', body: isScheduled ? { sendAt } : {} });
    showToast({ message: isScheduled ? 'Mailing scheduled' : 'Mailing launched' });
  }

  return (
    <FormScreen
      title="Launch mailing"
      subtitle={campaign.name}
      form={form}
      keepsDraft={false}
      submitLabel={`${isScheduled ? 'Schedule' : 'Send'} ${formatCount(recipientCount, 'e-mail')}`}
      submitIcon={isScheduled ? 'clock-outline' : 'send-outline'}
      submitDisabled={!isSynced || isRefreshing || recipientCount === 0}
      onSubmit={launchMailing}
    >
      <OfflineBanner />
      <AudienceSummary campaign={campaign} />
      <RowGroup>
        <RouteRow
          icon="email-open-outline"
          tone="primary"
          title="Preview and test"
          subtitle={`From ${user.name}, with an unsubscribe link`}
          subtitleLines={2}
          route="CampaignPreview"
          params={{ id: campaign.id }}
        />
      </RowGroup>
      <FormChipsField name="timing" label="When" options={TIMING_OPTIONS} />
      {isScheduled ? <FormDateTimeField name="sendAt" minimumDate={new Date()} /> : null}
      <Text variant="caption" color="textSecondary">
        Launching fixes the members and the text. Anyone who opts out before their e-mail leaves is
        still skipped.
      </Text>
    </FormScreen>
  );
}

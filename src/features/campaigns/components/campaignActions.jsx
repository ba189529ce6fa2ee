import { RouteAction, RouteRow, showErrorToast } from '../../../components';
import { ActionRow, SelectSheet, showToast, useDisclosure } from '../../../design-system';
import { useIsOnline } from '../../../sync';
import { formatCount } from '../../../utils/format';
import { getRecordKind } from '../../../utils/recordKinds';
import { useCampaignRequest, useCanRunCampaigns } from '../hooks';
import { useCampaigns } from '../queries';
import { CAMPAIGN_ICON, canEditMembers, getCounts } from '../statuses';

export function CampaignsRow() {
  return (
    <RouteRow
      icon={CAMPAIGN_ICON}
      tone="primary"
      title="Campaigns"
      subtitle="Mailings and their results"
      route="Campaigns"
    />
  );
}

export function StartCampaignAction({ query, onClose }) {
  const canRun = useCanRunCampaigns();

  return canRun && query ? (
    <RouteAction
      label="Start a campaign"
      description="With these contacts as members"
      icon={CAMPAIGN_ICON}
      route="CampaignEditor"
      params={{ initialValues: { queryId: query.id } }}
      onClose={onClose}
    />
  ) : null;
}

export function AddContactAction({ contact, onClose }) {
  return <AddSelectionAction entity="contacts" ids={[contact.id]} onClose={onClose} />;
}

export function AddSelectionAction({ entity, ids, onClose }) {
  const canRun = useCanRunCampaigns();
  const isOnline = useIsOnline();
  const sendRequest = useCampaignRequest();
  const picker = useDisclosure();
  const { data: campaigns = [] } = useCampaigns({ status: null });
  const offlineNote = isOnline ? undefined : 'Needs a connection';

  async function addMembers(campaignId) {
    onClose();
    try {
      const body = { entity: getRecordKind(entity), ids };
      const campaign = await sendRequest(campaignId, { path: 'members', body });
      showToast({
        message: `${campaign.name} now has ${formatCount(campaign.counts.total, 'member')}`,
      });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return canRun ? (
    <>
      <ActionRow
        label="Add to campaign"
        description={offlineNote ?? (entity === 'contacts' ? undefined : 'Their current contacts')}
        icon={CAMPAIGN_ICON}
        muted={!isOnline}
        onPress={isOnline ? picker.open : undefined}
      />
      <SelectSheet
        visible={picker.isOpen}
        title="Add to campaign"
        options={campaigns.filter(canEditMembers).map((campaign) => ({
          value: campaign.id,
          label: campaign.name,
          description: formatCount(getCounts(campaign).total, 'member'),
          icon: CAMPAIGN_ICON,
          tone: 'primary',
        }))}
        emptyMessage="No campaign is taking members. Create one under More, Campaigns."
        onChange={addMembers}
        onClose={picker.close}
      />
    </>
  ) : null;
}

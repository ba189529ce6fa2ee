import { useNavigation } from '@react-navigation/native';

import { DetailList } from '../../../components';
import { Badge, EmptyState, ListRow } from '../../../design-system';
import { useAllRecords } from '../../../sync';
import { formatDay, joinParts } from '../../../utils/format';
import { useContactMemberships } from '../queries';
import {
  CAMPAIGN_ICON,
  CAMPAIGN_STATUSES,
  describeMemberOutcome,
  getMemberBadge,
} from '../statuses';
import { OptOutSection } from './OptOutSection';

export function ContactCampaignsTab({ contact }) {
  const query = useContactMemberships(contact.id);
  const campaigns = useAllRecords('campaigns');
  const memberships = (query.data?.items ?? [])
    .map((member) => ({
      ...member,
      campaign: campaigns.find(({ id }) => id === member.campaignId),
    }))
    .filter(({ campaign }) => campaign);

  return (
    <DetailList
      query={query}
      items={memberships}
      entity="campaigns"
      header={contact.optOut ? <OptOutSection contact={contact} /> : null}
      renderRow={(membership) => <MembershipRow membership={membership} />}
      emptyState={
        <EmptyState
          compact
          icon={CAMPAIGN_ICON}
          title="Not in a campaign"
          message="Campaigns that include this contact appear here, with their response."
        />
      }
    />
  );
}

function MembershipRow({ membership }) {
  const navigation = useNavigation();
  const { campaign } = membership;
  const badge = campaign.status === 'draft' ? CAMPAIGN_STATUSES.draft : getMemberBadge(membership);

  return (
    <ListRow
      icon={CAMPAIGN_ICON}
      tone={badge.tone}
      title={campaign.name}
      subtitle={joinParts(
        formatDay(membership.sentAt ?? campaign.startDate),
        describeMemberOutcome(membership),
      )}
      trailing={<Badge {...badge} />}
      onPress={() => navigation.push('CampaignDetail', { id: campaign.id })}
    />
  );
}

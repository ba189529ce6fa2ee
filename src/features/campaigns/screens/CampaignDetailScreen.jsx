import { useNavigation } from '@react-navigation/native';

import { OfflineBanner, UnsyncedMarker } from '../../../components';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  Header,
  IconButton,
  Inline,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Section,
  Stack,
  Text,
  useDisclosure,
} from '../../../design-system';
import { useRecordSyncStatus, useRefresh } from '../../../sync';
import { formatCount } from '../../../utils/format';
import { AudienceSummary } from '../components/AudienceSummary';
import { CampaignLoader } from '../components/CampaignLoader';
import { CampaignMenu } from '../components/CampaignMenu';
import { MailingCard } from '../components/MailingCard';
import { ResultsSection } from '../components/ResultsSection';
import { SetupSection } from '../components/SetupSection';
import { useCanRunCampaigns, useIsCampaignSynced, useMemberRefresh } from '../hooks';
import {
  canEditMembers,
  describePeriod,
  getCampaignBadge,
  getCounts,
  isMailingRunning,
} from '../statuses';

export function CampaignDetailScreen({ route }) {
  return (
    <CampaignLoader id={route.params.id} title="Campaign">
      {(campaign) => <CampaignDetail campaign={campaign} />}
    </CampaignLoader>
  );
}

function CampaignDetail({ campaign }) {
  const navigation = useNavigation();
  const canRun = useCanRunCampaigns();
  const menu = useDisclosure();
  const { refreshing, onRefresh } = useRefresh();
  useMemberRefresh(campaign);

  return (
    <Screen>
      <Header
        title="Campaign"
        actions={
          <>
            {canRun ? (
              <IconButton
                icon="pencil-outline"
                label="Edit campaign"
                onPress={() => navigation.navigate('CampaignEditor', { id: campaign.id })}
              />
            ) : null}
            <IconButton icon="dots-horizontal" label="More actions" onPress={menu.open} />
          </>
        }
      />
      <ScreenScrollView refreshing={refreshing} onRefresh={onRefresh}>
        <OfflineBanner />
        <Stack gap="sm">
          <Text variant="title" role="heading" aria-level={2}>
            {campaign.name}
          </Text>
          <Inline wrap>
            <Badge {...getCampaignBadge(campaign)} />
            <Text variant="caption" color="textSecondary">
              {describePeriod(campaign)}
            </Text>
            <UnsyncedMarker id={campaign.id} />
          </Inline>
          {campaign.description ? <Text color="textSecondary">{campaign.description}</Text> : null}
        </Stack>
        {isMailingRunning(campaign) ? <MailingCard campaign={campaign} /> : null}
        <MembersSection campaign={campaign} />
        <SetupSection campaign={campaign} />
      </ScreenScrollView>
      {canRun ? <MainAction campaign={campaign} /> : null}
      <CampaignMenu campaign={campaign} visible={menu.isOpen} onClose={menu.close} />
    </Screen>
  );
}

function MembersSection({ campaign }) {
  const navigation = useNavigation();
  const canRun = useCanRunCampaigns();
  const isUnsynced = useRecordSyncStatus(campaign.id) !== null;
  const openMembers = () => navigation.push('CampaignMembers', { id: campaign.id });

  if (getCounts(campaign).total === 0) {
    const canAdd = canRun && canEditMembers(campaign) && !isUnsynced;
    return (
      <Card>
        <EmptyState
          compact
          icon="account-multiple-outline"
          title="No members yet"
          message={
            isUnsynced
              ? 'Members are worked out once this campaign has synced.'
              : 'Members come from the campaign’s query, or are added by hand.'
          }
          actionLabel={canAdd ? 'Add members' : undefined}
          actionIcon="plus"
          onAction={canAdd ? openMembers : undefined}
        />
      </Card>
    );
  }
  return campaign.status === 'draft' || campaign.mailingStatus === 'scheduled' ? (
    <Section title="Audience" actionLabel="All members" onAction={openMembers}>
      <AudienceSummary campaign={campaign} />
    </Section>
  ) : (
    <ResultsSection campaign={campaign} />
  );
}

function findMainAction(campaign) {
  const { total, awaitingFollowUp } = getCounts(campaign);
  if (canEditMembers(campaign) && campaign.templateId && total > 0) {
    return { title: 'Review and launch', icon: 'send-outline', route: 'CampaignLaunch' };
  }
  if (awaitingFollowUp > 0 && campaign.status === 'active') {
    const title = `Plan ${formatCount(awaitingFollowUp, 'follow-up call')}`;
    return { title, icon: 'phone-plus-outline', route: 'CampaignFollowUp' };
  }
  return null;
}

function MainAction({ campaign }) {
  const navigation = useNavigation();
  const isSynced = useIsCampaignSynced(campaign.id);
  const action = findMainAction(campaign);

  return action ? (
    <ScreenFooter>
      <Button
        title={action.title}
        icon={action.icon}
        disabled={!isSynced}
        onPress={() => navigation.navigate(action.route, { id: campaign.id })}
      />
    </ScreenFooter>
  ) : null;
}

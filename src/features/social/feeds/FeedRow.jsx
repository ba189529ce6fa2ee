import { useNavigation } from '@react-navigation/native';

import { canDeleteRecord, showErrorToast, useDeleteRecord, useOpenUrl } from '../../../components';
import { ActionSheet, Badge, ListRow, showToast, useDisclosure } from '../../../design-system';
import { useAccount, useCurrentUser, useIsOnline, useWorkspace } from '../../../sync';
import { formatDate } from '../../../utils/format';
import { RELATION_KINDS } from '../../../utils/recordKinds';
import { formatLink, NETWORKS } from '../profiles/networks';
import { NetworkTile } from '../profiles/NetworkTile';
import { parseLink } from '../profiles/parseLink';

const STATUSES = {
  pending: {
    label: 'Checking',
    tone: 'info',
    explanation: 'The server is about to read this feed.',
  },
  active: { label: 'Active', tone: 'success', explanation: 'Checked every hour.' },
  failing: { label: 'Retrying', tone: 'warning', explanation: 'The server keeps trying.' },
  dead: { label: 'Stopped', tone: 'danger', explanation: 'The server has stopped trying.' },
};
const PAUSED_STATUS = {
  label: 'Paused',
  tone: 'neutral',
  explanation: 'News and posts are switched off.',
};

export function isFeedFailing(feed) {
  return feed.status === 'failing' || feed.status === 'dead';
}

function describeStatus(feed, status) {
  return isFeedFailing(feed)
    ? `${feed.statusMessage} Failing since ${formatDate(feed.failingSince)}. ${status.explanation}`
    : status.explanation;
}

/** A feed from useFeeds, with its status. It opens a sheet of actions. */
export function FeedRow({ feed, showsRelation = false }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const isEnabled = Boolean(useWorkspace()?.feedsEnabled);
  const { apiClient, storeRecords } = useAccount();
  const openUrl = useOpenUrl();
  const deleteWithUndo = useDeleteRecord('feeds');
  const menu = useDisclosure();
  const status = isEnabled ? STATUSES[feed.status] : PAUSED_STATUS;
  const address = formatLink(parseLink(feed.url) ?? { url: feed.url });
  const networkLabel = NETWORKS[feed.network].label;
  // A profile's feed is titled with the person's name, which the row shows already.
  const name = feed.title === feed.relationName ? networkLabel : feed.title || address;
  // A feed gets createdBy from the server, so one without it was followed on this device.
  const canUnfollow = !feed.createdBy || canDeleteRecord(user, feed);

  async function refreshFeed() {
    await storeRecords('feeds', [await apiClient.post(`/feeds/${feed.id}/refresh`)]);
    showToast({ tone: 'info', message: 'Checking for new posts' });
  }

  return (
    <>
      <ListRow
        leading={<NetworkTile network={feed.network} />}
        title={showsRelation ? feed.relationName : name}
        subtitle={showsRelation ? name : feed.title && address}
        detail={isFeedFailing(feed) ? feed.statusMessage : undefined}
        trailing={<Badge tone={status.tone} label={status.label} />}
        onPress={menu.open}
      />
      <ActionSheet
        visible={menu.isOpen}
        title={feed.title || feed.relationName}
        subtitle={describeStatus(feed, status)}
        onClose={menu.close}
        actions={[
          isEnabled &&
            feed.status !== 'pending' && {
              label: 'Check now',
              description: isOnline ? undefined : 'Needs a connection',
              icon: 'refresh',
              disabled: !isOnline,
              onPress: () => refreshFeed().catch(showErrorToast),
            },
          {
            label: 'Open the site',
            description: address,
            icon: 'open-in-new',
            onPress: () => openUrl(feed.url),
          },
          showsRelation && {
            label: `Go to ${feed.relationName}`,
            icon: feed.relationEntity === 'contacts' ? 'account-outline' : 'domain',
            onPress: () =>
              navigation.push(RELATION_KINDS[feed.relationEntity].detailRoute, {
                id: feed.relationId,
              }),
          },
          canUnfollow && {
            label: 'Unfollow',
            icon: 'rss-off',
            destructive: true,
            onPress: () => deleteWithUndo(feed, 'Feed unfollowed'),
          },
        ]}
      />
    </>
  );
}

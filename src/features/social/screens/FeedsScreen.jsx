import { OfflineBanner, PagedList } from '../../../components';
import { EmptyState, FloatingButton, Header, Screen, useDisclosure } from '../../../design-system';
import { useWorkspace } from '../../../sync';
import { FeedRow, isFeedFailing } from '../feeds/FeedRow';
import { FeedsSwitch } from '../feeds/FeedsSwitch';
import { FollowSheet } from '../feeds/FollowSheet';
import { useFeeds } from '../feeds/queries';

const WHOLE_WORKSPACE = {};

export function FeedsScreen() {
  const isEnabled = Boolean(useWorkspace()?.feedsEnabled);
  const followSheet = useDisclosure();
  const query = useFeeds(WHOLE_WORKSPACE);

  return (
    <Screen>
      <Header title="Followed feeds" />
      <PagedList
        query={query}
        entity="feeds"
        hasFloatingButton
        header={
          <>
            <OfflineBanner />
            <FeedsSwitch />
          </>
        }
        getSectionTitle={(feed) => (isFeedFailing(feed) ? 'Needs attention' : 'Following')}
        renderRow={(feed) => <FeedRow key={feed.id} feed={feed} showsRelation />}
        emptyState={
          <EmptyState
            icon="rss"
            title="No feeds yet"
            message="Follow a relation’s website, or their Mastodon, Bluesky or YouTube profile."
            actionLabel="Follow a feed"
            actionIcon="plus"
            onAction={isEnabled ? followSheet.open : undefined}
          />
        }
      />
      {isEnabled && query.items.length > 0 ? (
        <FloatingButton icon="plus" label="Follow a feed" onPress={followSheet.open} />
      ) : null}
      <FollowSheet visible={followSheet.isOpen} onClose={followSheet.close} />
    </Screen>
  );
}

import { useState } from 'react';

import { OfflineBanner, PagedList } from '../../../components';
import {
  ActionSheet,
  EmptyState,
  Header,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
  SectionHeader,
  Stack,
  useDisclosure,
} from '../../../design-system';
import { useCurrentUser, useWorkspace } from '../../../sync';
import { isFeedFailing } from '../feeds/FeedRow';
import { FollowSheet } from '../feeds/FollowSheet';
import { PostCard } from '../feeds/PostCard';
import { useFeeds, usePosts } from '../feeds/queries';
import { JobChangesSection } from '../jobChanges/sections';
import { useHasImportedLinkedIn } from '../linkedin/queries';
import { useCopiedLink } from '../profiles/CopiedLinkAction';
import { ScopeChips } from '../ScopeChips';

export function SocialScreen({ navigation }) {
  const user = useCurrentUser();
  const isEnabled = Boolean(useWorkspace()?.feedsEnabled);
  const openCopiedLink = useCopiedLink();
  const addMenu = useDisclosure();
  const followSheet = useDisclosure();
  const [userId, setUserId] = useState(user.id);
  const query = usePosts({ userId });
  const failingCount = useFeeds({ userId }).items.filter(isFeedFailing).length;
  const { data: hasImported = true } = useHasImportedLinkedIn(user.id);
  const openImport = () => navigation.navigate('LinkedInImport');
  const openFeeds = () => navigation.navigate('Feeds');

  return (
    <Screen>
      <Header
        title="Social"
        actions={
          <>
            <IconButton
              icon="rss"
              label="Followed feeds"
              badgeCount={failingCount}
              onPress={openFeeds}
            />
            <IconButton icon="plus" label="Add to Social" onPress={addMenu.open} />
          </>
        }
      />
      <Stack gap="xs" inset>
        <OfflineBanner />
        <ScopeChips userId={userId} onChange={setUserId} />
      </Stack>
      <PagedList
        query={query}
        entity="posts"
        grouped={false}
        resetKey={String(userId)}
        header={
          <>
            {hasImported ? null : (
              <RowGroup>
                <ListRow
                  icon="linkedin"
                  tone="info"
                  title="Import from LinkedIn"
                  subtitle="Show your team who you know, and hear when they change jobs"
                  subtitleLines={3}
                  showChevron
                  onPress={openImport}
                />
              </RowGroup>
            )}
            <JobChangesSection ownerId={userId} />
            {query.items.length > 0 ? <SectionHeader title="Latest posts" /> : null}
          </>
        }
        renderRow={(post) => <PostCard key={post.id} post={post} />}
        emptyState={
          isEnabled ? (
            <EmptyState
              icon="newspaper-variant-outline"
              title="No posts yet"
              message="Follow a relation’s website, or their Mastodon, Bluesky or YouTube profile, and read their news here."
              actionLabel="Follow a feed"
              actionIcon="rss"
              onAction={followSheet.open}
            />
          ) : (
            <FeedsOffState isAdmin={user.role === 'admin'} onSetUp={openFeeds} />
          )
        }
      />
      <ActionSheet
        visible={addMenu.isOpen}
        title="Add"
        onClose={addMenu.close}
        actions={[
          {
            label: 'Import from LinkedIn',
            description: 'Your connections and their job changes',
            icon: 'linkedin',
            onPress: openImport,
          },
          {
            label: 'Add from copied link',
            description: 'A profile that you copied in another app',
            icon: 'link-variant-plus',
            onPress: openCopiedLink,
          },
          isEnabled && {
            label: 'Follow a feed',
            description: 'News and posts of a relation',
            icon: 'rss',
            onPress: followSheet.open,
          },
        ]}
      />
      <FollowSheet visible={followSheet.isOpen} onClose={followSheet.close} />
    </Screen>
  );
}

function FeedsOffState({ isAdmin, onSetUp }) {
  return (
    <EmptyState
      icon="newspaper-variant-outline"
      title="News and posts are off"
      message={
        isAdmin
          ? 'Switch them on to read what your relations publish.'
          : 'Ask an administrator to switch them on, and read what your relations publish.'
      }
      actionLabel="Set up"
      actionIcon="rss"
      onAction={isAdmin ? onSetUp : undefined}
    />
  );
}

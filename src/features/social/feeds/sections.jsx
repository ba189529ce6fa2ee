import { useNavigation } from '@react-navigation/native';

import { RouteRow } from '../../../components';
import { RowGroup, Section, Stack } from '../../../design-system';
import { useWorkspace } from '../../../sync';
import { getRelation } from '../relations';
import { FeedRow, isFeedFailing } from './FeedRow';
import { PostCard } from './PostCard';
import { useFeeds, usePosts } from './queries';

const RECORD_POST_COUNT = 2;
const BRIEF_POST_COUNT = 3;

export function PostsSection(props) {
  const navigation = useNavigation();
  const isEnabled = Boolean(useWorkspace()?.feedsEnabled);
  const { entity, record } = getRelation(props);
  const scope = { relationIds: [record.id] };
  const { items: feeds, isLoading } = useFeeds(scope);
  const { items: posts } = usePosts(scope);
  // Beside posts, only a feed with a problem needs a row.
  const shownFeeds = posts.length > 0 ? feeds.filter(isFeedFailing) : feeds;

  if (isLoading || (feeds.length === 0 && !isEnabled)) {
    return null;
  }
  return (
    <Section
      title="News and posts"
      actionLabel={feeds.length > 0 ? 'See all' : undefined}
      actionAccessibilityLabel="See all posts and feeds"
      onAction={() => navigation.push('RelationPosts', { entity, id: record.id })}
    >
      <Stack gap="sm">
        {feeds.length === 0 ? (
          <RowGroup>
            <RouteRow
              icon="rss"
              tone="primary"
              title="Follow a feed"
              subtitle="Website, Mastodon, Bluesky or YouTube"
              subtitleLines={2}
              route="FeedEditor"
              params={{ entity, id: record.id }}
            />
          </RowGroup>
        ) : null}
        {shownFeeds.length > 0 ? (
          <RowGroup>
            {shownFeeds.map((feed) => (
              <FeedRow key={feed.id} feed={feed} />
            ))}
          </RowGroup>
        ) : null}
        {posts.slice(0, RECORD_POST_COUNT).map((post) => (
          <PostCard key={post.id} post={post} showsRelation={false} />
        ))}
      </Stack>
    </Section>
  );
}

export function BriefPostsSection({ activity }) {
  const relationIds = [activity.contactId, activity.organizationId, ...activity.attendeeIds];
  const { items: posts } = usePosts({ relationIds: relationIds.filter(Boolean) });

  return posts.length === 0 ? null : (
    <Section title="Latest posts">
      <Stack gap="sm">
        {posts.slice(0, BRIEF_POST_COUNT).map((post) => (
          <PostCard key={post.id} post={post} />
        ))}
      </Stack>
    </Section>
  );
}

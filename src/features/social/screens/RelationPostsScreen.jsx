import { OfflineBanner, PagedList, RecordFallback } from '../../../components';
import {
  EmptyState,
  Header,
  RowGroup,
  Screen,
  Section,
  SectionHeader,
} from '../../../design-system';
import { useRecord, useWorkspace } from '../../../sync';
import { RELATION_KINDS } from '../../../utils/recordKinds';
import { FeedRow } from '../feeds/FeedRow';
import { PostCard } from '../feeds/PostCard';
import { useFeeds, usePosts } from '../feeds/queries';

const TITLE = 'News and posts';

/** Route parameters: `entity` and `id` of the relation. */
export function RelationPostsScreen({ navigation, route }) {
  const { entity, id } = route.params;
  const { noun, getName } = RELATION_KINDS[entity];
  const isEnabled = Boolean(useWorkspace()?.feedsEnabled);
  const recordQuery = useRecord(entity, id);
  const { items: feeds } = useFeeds({ relationIds: [id] });
  const postsQuery = usePosts({ relationIds: [id] });
  const openEditor = isEnabled
    ? () => navigation.navigate('FeedEditor', { entity, id })
    : undefined;

  if (!recordQuery.data) {
    return <RecordFallback entity={entity} noun={noun} title={TITLE} query={recordQuery} />;
  }
  return (
    <Screen>
      <Header title={TITLE} subtitle={getName(recordQuery.data)} />
      <PagedList
        query={postsQuery}
        entity="posts"
        grouped={false}
        header={
          <>
            <OfflineBanner />
            {feeds.length > 0 ? (
              <Section
                title="Feeds"
                actionLabel="Add"
                actionAccessibilityLabel="Follow a feed"
                onAction={openEditor}
              >
                <RowGroup>
                  {feeds.map((feed) => (
                    <FeedRow key={feed.id} feed={feed} />
                  ))}
                </RowGroup>
              </Section>
            ) : null}
            {postsQuery.items.length > 0 ? <SectionHeader title="Latest posts" /> : null}
          </>
        }
        renderRow={(post) => <PostCard key={post.id} post={post} showsRelation={false} />}
        emptyState={
          <EmptyState
            icon="newspaper-variant-outline"
            title="No posts yet"
            message={
              feeds.length > 0
                ? 'New posts appear here by themselves.'
                : 'Follow a feed to read their news here.'
            }
            actionLabel="Follow a feed"
            actionIcon="rss"
            onAction={feeds.length === 0 ? openEditor : undefined}
          />
        }
      />
    </Screen>
  );
}

import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { RefreshControl, View } from 'react-native';

import {
  createThemedStyles,
  GroupedRow,
  SkeletonList,
  Text,
  useBottomInset,
  useTheme,
} from '../../design-system';
import { useHasPulled, useIsOnline, useRefresh } from '../../sync';
import { OfflineState } from '../OfflineState';
import { QueryErrorState } from '../QueryErrorState';

const NO_ITEMS = [];
const getItemId = (item) => item.id;

/**
 * A virtualized list with its loading, error, offline and empty states, and pull to refresh.
 * Other props go to FlashList.
 *
 * @param {object} props
 * @param {object} props.query The result of a paged query, or of a query whose data is an array.
 * @param {object[]} [props.items] Replaces the query's items.
 * @param {(item: object, index: number) => import('react').ReactNode} props.renderRow
 * @param {(item: object) => string} [props.getSectionTitle] Starts a new card where it changes.
 * @param {import('react').ReactNode} props.emptyState
 * @param {import('react').ReactNode} [props.header] Scrolls with the rows.
 * @param {string} [props.entity] Shows the skeleton while this entity's first pull is running.
 * @param {boolean} [props.grouped] Pass false for rows that are cards of their own.
 * @param {string} [props.resetKey] When it changes, the new result starts from the top.
 */
export function PagedList({
  query,
  items = query.items ?? query.data ?? NO_ITEMS,
  renderRow,
  getSectionTitle,
  emptyState,
  header,
  footer,
  entity,
  grouped = true,
  hasFloatingButton = false,
  resetKey,
  contentContainerStyle,
  ...listProps
}) {
  const { colors, sizes, spacing } = useTheme();
  const styles = useStyles();
  const { refreshing, onRefresh } = useRefresh();
  const [shownResetKey, setShownResetKey] = useState(resetKey);
  const paddingBottom =
    useBottomInset() + (hasFloatingButton ? sizes.floatingButtonClearance : spacing.xl);

  // The previous result stays on screen until the new one has loaded.
  if (resetKey !== shownResetKey && query.currentData !== undefined) {
    setShownResetKey(resetKey);
  }

  function getTitleAt(index) {
    return getSectionTitle?.(items[index]) ?? null;
  }

  function startsSection(index) {
    return index === 0 || index === items.length || getTitleAt(index) !== getTitleAt(index - 1);
  }

  function renderItem({ item, index }) {
    const isFirst = startsSection(index);
    const title = isFirst ? getTitleAt(index) : null;
    return (
      <View>
        {title ? <ListSectionTitle title={title} isFirst={index === 0} /> : null}
        {grouped ? (
          <GroupedRow isFirst={isFirst} isLast={startsSection(index + 1)}>
            {renderRow(item, index)}
          </GroupedRow>
        ) : (
          <View style={styles.card}>{renderRow(item, index)}</View>
        )}
      </View>
    );
  }

  function fetchNextPage() {
    if (query.hasNextPage && !query.error) {
      query.fetchNextPage();
    }
  }

  async function refreshList() {
    await onRefresh();
    if (query.data || query.error) {
      query.refetch();
    }
  }

  return (
    <FlashList
      key={shownResetKey}
      data={items}
      keyExtractor={getItemId}
      renderItem={renderItem}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={<EmptyContent query={query} entity={entity} emptyState={emptyState} />}
      ListFooterComponent={
        <>
          {items.length > 0 && query.error ? <QueryErrorState compact query={query} /> : null}
          {footer}
        </>
      }
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refreshList}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...listProps}
    />
  );
}

function EmptyContent({ query, entity, emptyState }) {
  const hasPulled = useHasPulled(entity);
  const isOnline = useIsOnline();

  if (query.error) {
    return <QueryErrorState query={query} />;
  }
  const isLoading = query.isLoading || (query.isFetching && query.currentData === undefined);
  const isAwaitingFirstPull = Boolean(entity) && !hasPulled;
  if (isLoading || (isAwaitingFirstPull && isOnline)) {
    return <SkeletonList />;
  }
  return isAwaitingFirstPull ? (
    <OfflineState message="This list has not been downloaded yet. It fills once you’re online." />
  ) : (
    emptyState
  );
}

export function ListSectionTitle({ title, isFirst }) {
  const styles = useStyles();

  return (
    <Text
      role="heading"
      aria-level={2}
      variant="captionStrong"
      color="textSecondary"
      style={[styles.sectionTitle, isFirst && styles.firstSectionTitle]}
    >
      {title}
    </Text>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  card: { paddingBottom: spacing.sm },
  sectionTitle: { paddingHorizontal: spacing.xs, paddingTop: 14, paddingBottom: 6 },
  firstSectionTitle: { paddingTop: spacing.xs },
}));

import { useState } from 'react';

import { NoResults, OfflineBanner, PagedList, RouteRow } from '../../../components';
import {
  Badge,
  Button,
  Chip,
  ChipRow,
  EmptyState,
  FloatingButton,
  Header,
  IconButton,
  RowGroup,
  Screen,
  SearchField,
  Stack,
  useDisclosure,
} from '../../../design-system';
import { useCurrentUser, useIsOnline } from '../../../sync';
import { formatCount, formatNumber } from '../../../utils/format';
import { useDraftList } from '../compose/drafts';
import { getPeriodTitle } from '../formatMail';
import { useReviewCount, useThreads } from '../queries';
import { useMailboxRefresh } from '../settings/useMailboxRefresh';
import { AddMailSheet } from './AddMailSheet';
import { SearchResults } from './SearchResults';
import { ThreadRow } from './ThreadRow';

const NO_LINKS = {};
const FILTERS = [
  { label: 'All', build: () => ({}) },
  { label: 'Mine', build: (userId) => ({ userId }) },
  { label: 'To answer', build: (userId) => ({ userId, lastDirection: 'in' }) },
  { label: 'No reply yet', build: (userId) => ({ userId, lastDirection: 'out' }) },
  { label: 'Letters', build: () => ({ channel: 'letter' }) },
];

export function MailScreen({ navigation }) {
  const isOnline = useIsOnline();
  const addSheet = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(FILTERS[0]);
  const isSearching = isOnline && searchText.trim() !== '';

  return (
    <Screen>
      <Header
        title="Mail"
        actions={
          <IconButton
            icon="cog-outline"
            label="Mail settings"
            onPress={() => navigation.navigate('MailSettings')}
          />
        }
      />
      <Stack gap="xs" inset>
        <OfflineBanner />
        <SearchField
          label="Search mail"
          placeholder={isOnline ? 'Search mail' : 'Search needs a connection'}
          value={isOnline ? searchText : ''}
          disabled={!isOnline}
          maxLength={200}
          onChangeText={setSearchText}
        />
        {isSearching ? null : (
          <ChipRow bleed>
            {FILTERS.map((option) => (
              <Chip
                key={option.label}
                label={option.label}
                selected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          </ChipRow>
        )}
      </Stack>
      {isSearching ? (
        <SearchResults searchText={searchText.trim()} onClear={() => setSearchText('')} />
      ) : (
        <ThreadList navigation={navigation} filter={filter} onClear={() => setFilter(FILTERS[0])} />
      )}
      <FloatingButton label="Add mail" onPress={addSheet.open} />
      <AddMailSheet visible={addSheet.isOpen} links={NO_LINKS} onClose={addSheet.close} />
    </Screen>
  );
}

function ThreadList({ navigation, filter, onClear }) {
  const user = useCurrentUser();
  const query = useThreads(filter.build(user.id));
  const checkMailboxes = useMailboxRefresh();
  const reviewCount = useReviewCount().data ?? 0;
  const { drafts } = useDraftList();

  function refreshThreads() {
    checkMailboxes();
    query.refetch();
  }

  return (
    <PagedList
      query={{ ...query, refetch: refreshThreads }}
      entity="correspondence"
      resetKey={filter.label}
      hasFloatingButton
      header={
        reviewCount + drafts.length > 0 ? (
          <PendingRows navigation={navigation} reviewCount={reviewCount} drafts={drafts} />
        ) : null
      }
      getSectionTitle={(item) => getPeriodTitle(item.sentAt)}
      renderRow={(item) => <ThreadRow item={item} />}
      emptyState={
        filter === FILTERS[0] ? (
          <EmptyState
            icon="email-multiple-outline"
            title="No mail yet"
            message="What you send from Entente is kept here. Connect your mailbox to bring in the rest."
            actionLabel="Write"
            actionIcon="pencil-outline"
            onAction={() => navigation.navigate('MailCompose')}
          >
            <Button
              title="Connect"
              icon="link-variant"
              variant="secondary"
              onPress={() => navigation.navigate('MailSettings')}
            />
          </EmptyState>
        ) : (
          <NoResults onClear={onClear} />
        )
      }
    />
  );
}

function PendingRows({ reviewCount, drafts }) {
  const failedCount = drafts.filter((draft) => draft.failureReason).length;

  return (
    <RowGroup>
      {reviewCount > 0 ? (
        <RouteRow
          icon="email-search-outline"
          tone="warning"
          title="To review"
          subtitle="Not filed under a contact yet"
          trailing={<Badge label={formatNumber(reviewCount)} tone="warning" />}
          route="MailReview"
        />
      ) : null}
      {drafts.length > 0 ? (
        <RouteRow
          icon="email-edit-outline"
          tone="primary"
          title="Drafts"
          subtitle={formatCount(drafts.length, 'e-mail')}
          trailing={
            failedCount > 0 ? <Badge label={`${failedCount} not sent`} tone="danger" /> : null
          }
          route="MailDrafts"
        />
      ) : null}
    </RowGroup>
  );
}

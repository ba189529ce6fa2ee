import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';

import { OfflineNotice } from '../../../components';
import {
  createThemedStyles,
  EmptyState,
  GroupedRow,
  Header,
  Screen,
  SectionHeader,
  useBottomInset,
} from '../../../design-system';
import { listBlockedMutations, useOutbox, useRefresh } from '../../../sync';
import { ConflictSheet } from '../components/ConflictSheet';
import { MutationRow } from '../components/MutationRow';
import { MutationSheet } from '../components/MutationSheet';

export function PendingChangesScreen() {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const outbox = useOutbox();
  const refreshProps = useRefresh();
  const [openKey, setOpenKey] = useState(null);
  const items = useMemo(() => buildListItems(outbox), [outbox]);
  const openMutation = outbox.find((mutation) => mutation.key === openKey);
  const closeSheet = () => setOpenKey(null);

  function renderItem({ item: { heading, mutation, isBlocked, isFirst, isLast } }) {
    return (
      <>
        {isFirst ? <SectionHeader title={heading} /> : null}
        <GroupedRow isFirst={isFirst} isLast={isLast}>
          <MutationRow
            mutation={mutation}
            isBlocked={isBlocked}
            onPress={() => setOpenKey(mutation.key)}
          />
        </GroupedRow>
      </>
    );
  }

  return (
    <Screen>
      <Header title="Pending changes" />
      <OfflineNotice
        message="These stay on your phone and are sent when you're back online."
        style={styles.banner}
      />
      {outbox.length === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          title="Everything is synced"
          message="Changes that you make offline wait here until they can be sent."
        />
      ) : (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => `${item.mutation.sequence}`}
          contentContainerStyle={{ ...styles.list, paddingBottom }}
          {...refreshProps}
        />
      )}
      {openMutation?.status === 'conflict' ? (
        <ConflictSheet conflict={openMutation} onClose={closeSheet} />
      ) : (
        openMutation && <MutationSheet mutation={openMutation} onClose={closeSheet} />
      )}
    </Screen>
  );
}

function buildListItems(outbox) {
  const blockedMutations = new Set(listBlockedMutations(outbox));
  const buildSection = (heading, mutations) =>
    mutations.map((mutation, index) => ({
      heading,
      mutation,
      isBlocked: blockedMutations.has(mutation),
      isFirst: index === 0,
      isLast: index === mutations.length - 1,
    }));

  return [
    ...buildSection(
      'Needs your attention',
      outbox.filter(({ status }) => status !== 'queued'),
    ),
    ...buildSection(
      'Waiting to be sent',
      outbox.filter(({ status }) => status === 'queued'),
    ),
  ];
}

const useStyles = createThemedStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.screen },
  list: { paddingHorizontal: spacing.screen },
}));

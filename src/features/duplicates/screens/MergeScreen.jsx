import { useState } from 'react';

import { OfflineBanner, QueryErrorState } from '../../../components';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  SkeletonList,
} from '../../../design-system';
import { useAccount, useIsOnline, useRecordSyncStatus } from '../../../sync';
import { MergeConfirmation } from '../components/MergeConfirmation';
import { MergeFields } from '../components/MergeFields';
import { MergeMoves } from '../components/MergeMoves';
import { MergePair } from '../components/MergePair';
import { useMergePreview } from '../queries';
import { useMergeChoices } from '../useMergeChoices';

const OFFLINE_MESSAGE = 'Merging needs a connection.';

/** Route parameters: `entity`, `keptId` and `mergedId`, which may be that of a deleted record. */
export function MergeScreen({ navigation, route }) {
  const { entity, keptId, mergedId } = route.params;
  const { noun } = useAccount().entities.get(entity);
  const isOnline = useIsOnline();
  const syncStatuses = [useRecordSyncStatus(keptId), useRecordSyncStatus(mergedId)];
  const hasUnsyncedEdits = syncStatuses.some(Boolean);
  const query = useMergePreview({ entity, keptId, mergedId }, { skip: hasUnsyncedEdits });
  const preview = query.data;
  const { listChoices, chooseRecord, listTakenFields } = useMergeChoices();
  const hasChanged = useHasChanged(preview);
  // The merge is of the versions that showed when the user pressed the button.
  const [confirmedPreview, setConfirmedPreview] = useState(null);

  // The user's own merge makes the preview fail just before the screen closes.
  const hasFailed = query.error && !(preview && (confirmedPreview || query.error.isNetworkError));
  const showsPreview = preview && !hasFailed && !hasUnsyncedEdits;

  function renderContent() {
    if (hasUnsyncedEdits) {
      return <UnsyncedState onOpenPendingChanges={() => navigation.navigate('PendingChanges')} />;
    }
    if (hasFailed) {
      return <PreviewErrorState query={query} />;
    }
    if (!preview) {
      return <SkeletonList rowCount={5} />;
    }
    return (
      <>
        <OfflineBanner />
        <MergePair
          entity={entity}
          kept={preview.kept}
          merged={preview.merged}
          onSwap={() => navigation.setParams({ keptId: mergedId, mergedId: keptId })}
        />
        <MergeFields
          entity={entity}
          preview={preview}
          choices={listChoices(preview)}
          takenFields={listTakenFields(preview)}
          onChoose={chooseRecord}
        />
        <MergeMoves moveCounts={preview.moveCounts} />
      </>
    );
  }

  return (
    <Screen>
      <Header title={`Merge ${noun}s`} />
      <ScreenScrollView>{renderContent()}</ScreenScrollView>
      {showsPreview ? (
        <ScreenFooter>
          {preview.refusal ? <Banner tone="warning" message={preview.refusal} /> : null}
          {hasChanged && !preview.refusal ? (
            <Banner message="One of these has just been changed. Check your choices." />
          ) : null}
          <Button
            title="Merge"
            icon="call-merge"
            disabled={Boolean(preview.refusal) || !isOnline || query.currentData === undefined}
            onPress={() => setConfirmedPreview(preview)}
          />
        </ScreenFooter>
      ) : null}
      {confirmedPreview ? (
        <MergeConfirmation
          entity={entity}
          preview={confirmedPreview}
          takenFields={listTakenFields(confirmedPreview)}
          onMerged={navigation.goBack}
          onConflict={query.refetch}
          onClose={() => setConfirmedPreview(null)}
        />
      ) : null}
    </Screen>
  );
}

/** Tells whether either record has been edited since the first preview. */
function useHasChanged(preview) {
  const version = preview && [preview.kept.updatedAt, preview.merged.updatedAt].sort().join();
  const [firstVersion, setFirstVersion] = useState(null);
  if (version && !firstVersion) {
    setFirstVersion(version);
  }
  return Boolean(version && firstVersion) && version !== firstVersion;
}

function UnsyncedState({ onOpenPendingChanges }) {
  return (
    <EmptyState
      icon="cloud-upload-outline"
      tone="warning"
      title="Waiting for your changes"
      message="One of these has a change that is not synced yet. You can merge them once it is."
      actionLabel="Pending changes"
      actionIcon="sync"
      onAction={onOpenPendingChanges}
    />
  );
}

function PreviewErrorState({ query }) {
  const isGone = query.error.status === 404 || query.error.status === 422;
  return isGone ? (
    <EmptyState
      icon="call-merge"
      tone="neutral"
      title="Nothing left to merge"
      message={query.error.message}
    />
  ) : (
    <QueryErrorState query={query} offlineMessage={OFFLINE_MESSAGE} />
  );
}

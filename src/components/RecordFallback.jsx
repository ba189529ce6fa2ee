import {
  EmptyState,
  ErrorState,
  Header,
  Screen,
  ScreenScrollView,
  SkeletonList,
} from '../design-system';
import { useHasPulled } from '../sync';

/** The screen for a `useRecord` query without data: loading, failed, or deleted. */
export function RecordFallback({ entity, query, title, noun = 'record' }) {
  const hasPulled = useHasPulled(entity);

  function renderState() {
    if (query.error) {
      return <ErrorState message={query.error.message} onRetry={query.refetch} />;
    }
    if (query.isLoading) {
      return <SkeletonList rowCount={4} />;
    }
    return hasPulled ? (
      <EmptyState
        icon="delete-empty-outline"
        tone="neutral"
        title={`This ${noun} is no longer here`}
        message="It has been deleted or merged with another."
      />
    ) : (
      <EmptyState
        icon="cloud-download-outline"
        title="Not on this phone yet"
        message={`This ${noun} appears here as soon as it has been downloaded.`}
      />
    );
  }

  return (
    <Screen>
      <Header title={title} />
      <ScreenScrollView>{renderState()}</ScreenScrollView>
    </Screen>
  );
}

import { JobProgress, OfflineState, useJob } from '../../components';
import { EmptyState, Header, Screen, ScreenScrollView, Text } from '../../design-system';

/** Follows the job `id`. `title` is the heading of the screen. */
export function JobScreen({ route }) {
  const { id, title = 'Background task' } = route.params;
  const { job, error, refetch } = useJob(id);

  function renderContent() {
    if (error?.status === 404) {
      return (
        <EmptyState
          icon="clock-remove-outline"
          tone="neutral"
          title="This result is no longer here"
          message="Results are kept for seven days. Start the task again for a new one."
        />
      );
    }
    if (error?.isNetworkError && !job) {
      return <OfflineState onRetry={refetch} />;
    }
    return (
      <>
        <JobProgress jobId={id} />
        {job && !job.finishedAt ? (
          <Text variant="caption" color="textSecondary" align="center">
            You can leave this screen. The work goes on without you.
          </Text>
        ) : null}
      </>
    );
  }

  return (
    <Screen>
      <Header title={title} />
      <ScreenScrollView>{renderContent()}</ScreenScrollView>
    </Screen>
  );
}

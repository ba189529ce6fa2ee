import { JobProgress, useJob } from '../../../components';
import { EmptyState, Header, Screen, ScreenScrollView, Text } from '../../../design-system';

/** Follows the erasure with the job `jobId`. */
export function ErasureScreen({ navigation, route }) {
  const { jobId } = route.params;
  const { job } = useJob(jobId);

  return (
    <Screen>
      <Header title="Erasure" />
      <ScreenScrollView>
        {job?.status === 'done' ? (
          <EmptyState
            icon="shield-check-outline"
            tone="success"
            title="Erased for good"
            message="The server no longer holds their data. Each phone removes its copy when it next syncs."
            actionLabel="Done"
            actionIcon="check"
            onAction={navigation.goBack}
          />
        ) : (
          <JobProgress jobId={jobId} title="Erasing a person" />
        )}
        {job?.finishedAt ? null : (
          <Text variant="caption" color="textSecondary" align="center">
            You can leave this screen. The work goes on without you.
          </Text>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

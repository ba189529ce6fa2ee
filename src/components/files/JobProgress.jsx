import { useEffect, useEffectEvent } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  Card,
  IconTile,
  Inline,
  ProgressBar,
  Stack,
  Text,
  useTheme,
} from '../../design-system';
import { formatFileSize, formatNumber, joinParts } from '../../utils/format';
import { FileButtons } from './FileButtons';
import { isJobFinished, useJob } from './useJob';

const TILES_BY_STATUS = {
  pending: { icon: 'timer-sand', tone: 'primary' },
  running: { icon: 'progress-clock', tone: 'primary' },
  done: { icon: 'check', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

/**
 * A card that follows a background job, and offers its file once it is done.
 *
 * @param {object} props
 * @param {string} [props.title] Replaces the job's own title.
 * @param {(job: object) => void} [props.onFinished] Called once, when it is done or has failed.
 * @param {() => void} [props.onRetry] Adds "Try again" to a failed job.
 */
export function JobProgress({ jobId, title, onFinished, onRetry }) {
  const { colors } = useTheme();
  const { job, error, refetch } = useJob(jobId);
  const isFinished = isJobFinished(job);
  const shownTitle = title || job?.title || 'Background task';
  const reportFinished = useEffectEvent(() => onFinished?.(job));

  useEffect(() => {
    if (isFinished) {
      reportFinished();
    }
  }, [isFinished, jobId]);

  return (
    <Card>
      <Stack gap="md">
        <Inline gap="md">
          <IconTile {...TILES_BY_STATUS[job?.status ?? 'pending']} />
          <View role="status" aria-live="polite" style={styles.lines}>
            <Text variant="bodyStrong">{shownTitle}</Text>
            <Text variant="caption" color={job?.status === 'failed' ? 'danger' : 'textSecondary'}>
              {describeJob(job)}
            </Text>
          </View>
          {isFinished || error ? null : <ActivityIndicator aria-hidden color={colors.primary} />}
        </Inline>
        {job?.totalCount > 0 && !isFinished ? (
          <ProgressBar progress={job.completedCount / job.totalCount} label={shownTitle} />
        ) : null}
        {error ? <ProgressError error={error} onRetry={refetch} /> : null}
        {job?.file ? <FileButtons linkPath={`/jobs/${jobId}/download-url`} /> : null}
        {job?.status === 'failed' && onRetry ? (
          <Button title="Try again" icon="refresh" variant="secondary" onPress={onRetry} />
        ) : null}
      </Stack>
    </Card>
  );
}

function ProgressError({ error, onRetry }) {
  return error.isNetworkError ? (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message="You’re offline. The server carries on with this."
    />
  ) : (
    <Banner tone="danger" message={error.message} actionLabel="Retry" onAction={onRetry} />
  );
}

function describeJob(job) {
  switch (job?.status) {
    case 'running':
      return job.totalCount > 0
        ? `${formatNumber(job.completedCount)} of ${formatNumber(job.totalCount)}`
        : 'Working…';
    case 'done':
      return joinParts(job.message || 'Done', job.file && formatFileSize(job.file.sizeBytes));
    case 'failed':
      return job.message;
    default:
      return 'Starting…';
  }
}

const styles = StyleSheet.create({ lines: { flex: 1 } });

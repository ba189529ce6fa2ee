import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { JobProgress, showErrorToast, useJob } from '../../../components';
import { Button, Card, IconTile, Inline, Stack, Text } from '../../../design-system';
import { useApiClient, useIsOnline, useLocalValue } from '../../../sync';
import { formatDateTime, joinParts } from '../../../utils/format';

/** Starts the export at `path` and follows it, also after the user has left and come back. */
export function ExportCard({ path, icon, title, description, actionLabel }) {
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const { value: jobId, setValue: setJobId } = useLocalValue(`export:${path}`);
  const { job, error } = useJob(jobId);
  const [isStarting, setIsStarting] = useState(false);

  async function startExport() {
    setIsStarting(true);
    try {
      await setJobId((await apiClient.post(path)).id);
    } catch (startError) {
      showErrorToast(startError);
    } finally {
      setIsStarting(false);
    }
  }

  const isLoadingJob = Boolean(jobId) && !job && !error;
  const buttonProps = {
    loading: isStarting || isLoadingJob,
    disabled: !isOnline,
    onPress: startExport,
  };

  // A job is gone after seven days, and after any erasure.
  if (job && error?.status !== 404) {
    return (
      <Stack gap="xs">
        <JobProgress jobId={jobId} title={joinParts('Export', formatDateTime(job.createdAt))} />
        {job.finishedAt ? (
          <Button title="Export again" icon="refresh" variant="text" {...buttonProps} />
        ) : null}
      </Stack>
    );
  }
  return (
    <Card>
      <Stack gap="md">
        <Inline gap="md" align="flex-start">
          <IconTile icon={icon} tone="primary" />
          <View style={styles.lines}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </View>
        </Inline>
        <Button title={actionLabel} icon="tray-arrow-up" variant="secondary" {...buttonProps} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1 } });

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { OfflineBanner, QueryErrorState, showErrorToast } from '../../../components';
import {
  Button,
  Card,
  Header,
  IconTile,
  ProgressBar,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  SkeletonList,
  Stack,
  Text,
} from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useApiClient, useIsOnline } from '../../../sync';
import { formatCount, formatDateTime, formatNumber } from '../../../utils/format';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { ImportCounts } from '../components/ImportCounts';
import { SkippedRowsSection, WarningsSection } from '../components/problemSections';
import { describeCounts } from '../descriptions';
import { XLSX_MIME_TYPE } from '../fileTypes';
import { useImport } from '../queries';

// The socket announces progress too; polling covers the time that it is down.
const POLLING_INTERVAL_MS = 2000;

const STATES_BY_STATUS = {
  pending: { title: 'Not started', icon: 'timer-sand', tone: 'neutral' },
  running: { title: 'Importing…', icon: 'tray-arrow-down', tone: 'primary' },
  done: { title: 'Import finished', icon: 'check', tone: 'success' },
  failed: { title: 'The import stopped', icon: 'alert-circle-outline', tone: 'danger' },
};

export function ImportDetailScreen({ route }) {
  const [isRunning, setIsRunning] = useState(false);
  const query = useImport(route.params.id, {
    pollingInterval: isRunning ? POLLING_INTERVAL_MS : 0,
  });
  const item = query.currentData;
  if (isRunning !== (item?.status === 'running')) {
    setIsRunning(!isRunning);
  }

  function renderFallback() {
    return query.error ? <QueryErrorState query={query} /> : <SkeletonList />;
  }

  return (
    <Screen>
      <Header title="Import" subtitle={item?.fileName} />
      <ScreenScrollView>{item ? <ImportSummary item={item} /> : renderFallback()}</ScreenScrollView>
      {item?.status === 'done' || item?.status === 'failed' ? (
        <NextStep item={item} onResumed={query.refetch} />
      ) : null}
    </Screen>
  );
}

function ImportSummary({ item }) {
  const { title, icon, tone } = STATES_BY_STATUS[item.status];
  const processedCount = item.created + item.updated + item.skipped;
  const progressText = `${formatNumber(processedCount)} of ${formatCount(item.rowCount, 'row')}`;
  const notesByStatus = {
    running: 'You can leave this screen. The import carries on.',
    failed: item.message,
  };

  return (
    <>
      <OfflineBanner />
      <Card>
        <Stack gap="sm" role="status" aria-live="polite" style={styles.status}>
          <IconTile icon={icon} tone={tone} size={64} shape="circle" />
          <Text role="heading" aria-level={2} variant="heading" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {item.status === 'done' ? describeCounts(item) : progressText}
          </Text>
          {item.status === 'running' ? (
            <ProgressBar
              progress={processedCount / Math.max(item.rowCount, 1)}
              label="Import"
              style={styles.progress}
            />
          ) : null}
          <Text variant="caption" color="textTertiary" align="center">
            {notesByStatus[item.status] ?? formatDateTime(item.createdAt)}
          </Text>
        </Stack>
      </Card>
      <ImportCounts counts={item} labels={['Created', 'Updated', 'Skipped']} />
      <SkippedRowsSection title="Skipped rows" errors={item.errors} skippedCount={item.skipped}>
        {item.hasFile && item.status !== 'running' ? <ShareSkippedRowsButton item={item} /> : null}
      </SkippedRowsSection>
      <WarningsSection warnings={item.warnings} />
    </>
  );
}

function ShareSkippedRowsButton({ item }) {
  const apiClient = useApiClient();
  const { share } = usePlatform();
  const isOnline = useIsOnline();
  const [isLoading, setIsLoading] = useState(false);

  async function shareSkippedRows() {
    setIsLoading(true);
    try {
      const options = { name: 'Skipped rows.xlsx', mimeType: XLSX_MIME_TYPE };
      await share.shareFile(await apiClient.download(`/imports/${item.id}/skipped-rows`, options));
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsLoading(false);
    }
  }

  return (
    <Button
      title="Share as a file to correct"
      icon="share-variant-outline"
      variant="secondary"
      loading={isLoading}
      disabled={!isOnline}
      onPress={shareSkippedRows}
    />
  );
}

function NextStep({ item, onResumed }) {
  const navigation = useNavigation();
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const { entity } = RECORD_KINDS[item.entity];
  const resumeImport = () =>
    apiClient.post(`/imports/${item.id}/run`, {}).then(onResumed, showErrorToast);
  const openList = () =>
    navigation.popTo(
      'Main',
      entity === 'sales' ? { screen: 'Sales' } : { screen: 'Relations', params: { entity } },
    );

  return (
    <ScreenFooter>
      {item.status === 'failed' && item.hasFile ? (
        <Button
          title="Continue where it stopped"
          icon="play-outline"
          disabled={!isOnline}
          onPress={resumeImport}
        />
      ) : (
        <Button title={`Show ${entity}`} onPress={openList} />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', paddingVertical: 8 },
  progress: { alignSelf: 'stretch' },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { JobProgress, showErrorToast } from '../../../components';
import { Button, ScreenFooter, Sheet } from '../../../design-system';
import { useApiClient, useIsOnline } from '../../../sync';
import { formatCount } from '../../../utils/format';

/** Starts the PDF of `options`, or its preview, and follows the job in a sheet. */
export function PrintoutFooter({ options: { kind, request, layout }, printableCount }) {
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const [printout, setPrintout] = useState(null);
  const canStart = isOnline && printableCount > 0 && printout === null;
  const isStarting = printout !== null && !printout.jobId;

  async function startPrintout(isPreview) {
    setPrintout({ isPreview });
    try {
      const job = await apiClient.post('/printouts', { ...request, ...layout, isPreview });
      setPrintout({ isPreview, jobId: job.id });
    } catch (error) {
      setPrintout(null);
      showErrorToast(error);
    }
  }

  const closeResult = () => setPrintout(null);

  return (
    <ScreenFooter style={styles.footer}>
      <Button
        title="Preview"
        variant="secondary"
        loading={isStarting && printout.isPreview}
        disabled={!canStart}
        onPress={() => startPrintout(true)}
      />
      <Button
        title={printableCount > 0 ? `Make ${formatCount(printableCount, kind)}` : `Make ${kind}s`}
        loading={isStarting && !printout.isPreview}
        disabled={!canStart}
        onPress={() => startPrintout(false)}
        style={styles.fill}
      />
      <Sheet
        visible={Boolean(printout?.jobId)}
        title={printout?.isPreview ? 'Preview' : `Your ${kind}s`}
        subtitle="Print at actual size (100%), not “fit to page”."
        footer={<Button title="Done" variant="text" onPress={closeResult} />}
        onClose={closeResult}
      >
        <JobProgress jobId={printout?.jobId} onRetry={() => startPrintout(printout.isPreview)} />
      </Sheet>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, footer: { flexDirection: 'row' } });

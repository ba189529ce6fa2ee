import { useEffect, useEffectEvent, useState } from 'react';

import { getErrorMessage } from '../../../api';
import { JobProgress } from '../../../components';
import { Banner, ListRow, RowGroup, Sheet, SkeletonList } from '../../../design-system';
import { useApiClient, useOutbox } from '../../../sync';
import { subscribeToExportRequests } from '../useExport';

const FORMATS = {
  xlsx: {
    title: 'Excel workbook',
    subtitle: 'With filters, ready to work in',
    icon: 'file-excel-outline',
    tone: 'success',
  },
  csv: {
    title: 'CSV',
    subtitle: 'Plain text for other programs',
    icon: 'file-delimited-outline',
    tone: 'neutral',
  },
  vcf: {
    title: 'vCard',
    subtitle: 'For an address book, without notes',
    icon: 'card-account-details-outline',
    tone: 'info',
  },
};

/** Shows the sheet that useExport opens. */
export function ExportSheetHost() {
  const [request, setRequest] = useState(null);
  useEffect(() => subscribeToExportRequests(setRequest), []);

  return (
    <Sheet
      visible={request !== null}
      title={request?.format === 'vcf' ? 'Share as vCard' : 'Export'}
      subtitle={request?.name}
      onClose={() => setRequest(null)}
    >
      {request ? <ExportContent request={request} /> : null}
    </Sheet>
  );
}

function ExportContent({ request }) {
  const apiClient = useApiClient();
  const hasUnsyncedChanges = useOutbox().length > 0;
  const [attempt, setAttempt] = useState({ format: request.format });
  const [outcome, setOutcome] = useState(null);
  const { jobId, error } = outcome?.attempt === attempt ? outcome : {};
  const retryExport = () => setAttempt({ ...attempt });

  const startExport = useEffectEvent(() =>
    apiClient
      .post(request.path ?? '/exports', {
        ...(request.path ? {} : request),
        format: attempt.format,
      })
      .then(
        (job) => setOutcome({ attempt, jobId: job.id }),
        (startError) => setOutcome({ attempt, error: startError }),
      ),
  );
  useEffect(() => {
    if (attempt.format) {
      startExport();
    }
  }, [attempt]);

  if (error) {
    return (
      <Banner
        tone="danger"
        message={getErrorMessage(error)}
        actionLabel="Retry"
        onAction={retryExport}
      />
    );
  }
  if (attempt.format) {
    return jobId ? (
      <JobProgress jobId={jobId} title={FORMATS[attempt.format].title} onRetry={retryExport} />
    ) : (
      <SkeletonList rowCount={1} />
    );
  }
  const formats =
    request.selection?.entity === 'contact' ? ['xlsx', 'csv', 'vcf'] : ['xlsx', 'csv'];
  return (
    <>
      {hasUnsyncedChanges ? (
        <Banner tone="warning" message="Changes that haven’t synced yet are not included." />
      ) : null}
      <RowGroup>
        {formats.map((format) => (
          <ListRow
            key={format}
            {...FORMATS[format]}
            showChevron
            onPress={() => setAttempt({ format })}
          />
        ))}
      </RowGroup>
    </>
  );
}

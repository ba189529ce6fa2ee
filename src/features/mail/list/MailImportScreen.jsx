import { useEffect, useState } from 'react';

import { getErrorMessage } from '../../../api';
import { OfflineState } from '../../../components';
import {
  EmptyState,
  ErrorState,
  Header,
  ProgressBar,
  Screen,
  ScreenScrollView,
  showToast,
} from '../../../design-system';
import { isTransferCancelled } from '../../../platform';
import { useAccount, useIsOnline } from '../../../sync';

const MAX_FILE_SIZE_BYTES = 35 * 1024 * 1024;
const MAIL_MIME_TYPES = ['message/rfc822', 'application/vnd.ms-outlook'];

export function isMailFile(file) {
  return /\.(eml|msg)$/i.test(file.name) || MAIL_MIME_TYPES.includes(file.mimeType);
}

function describeOutcome(item) {
  if (item.isDuplicate) {
    return 'This e-mail was already archived';
  }
  return item.status === 'review'
    ? 'Archived. No contact has this address yet.'
    : 'E-mail archived';
}

/** Archives the route parameter `file` under the optional `links`, then shows its thread. */
export function MailImportScreen({ navigation, route }) {
  // A file that is shared while this screen is open replaces the parameters.
  return <MailImport key={route.params.file.uri} navigation={navigation} {...route.params} />;
}

function MailImport({ navigation, file, links }) {
  const { apiClient, storeRecords } = useAccount();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState(null);
  const isTooLarge = file.sizeBytes > MAX_FILE_SIZE_BYTES;
  const isUploading = isOnline && !isTooLarge && !error;

  useEffect(() => {
    if (!isUploading) {
      return undefined;
    }
    const controller = new AbortController();
    async function archiveFile() {
      const { isDuplicate, ...item } = await apiClient.upload('/correspondence/archive', {
        file,
        fields: Object.fromEntries(Object.entries(links ?? {}).filter(([, id]) => id)),
        signal: controller.signal,
        onProgress: setProgress,
      });
      if (item.kind === 'bulk') {
        navigation.replace('MailMessage', { id: item.id });
      } else {
        await storeRecords('correspondence', [item]);
        navigation.replace('MailThread', { id: item.id });
      }
      showToast({ message: describeOutcome({ isDuplicate, ...item }) });
    }
    archiveFile().catch((failure) => isTransferCancelled(failure) || setError(failure));
    return () => controller.abort();
  }, [apiClient, file, isUploading, links, navigation, storeRecords]);

  function renderState() {
    if (isTooLarge || error?.status === 413 || error?.status === 422) {
      return (
        <EmptyState
          icon="email-remove-outline"
          tone="danger"
          title="This file can’t be archived"
          message={isTooLarge ? 'It is larger than 35 MB.' : error.message}
          actionLabel="Close"
          onAction={navigation.goBack}
        />
      );
    }
    if (!isOnline) {
      return <OfflineState message="This e-mail is archived as soon as you’re back online." />;
    }
    if (error) {
      return (
        <ErrorState
          title="Not archived"
          message={getErrorMessage(error)}
          onRetry={() => setError(null)}
        />
      );
    }
    return (
      <>
        <ProgressBar progress={progress} label="Upload" />
        <EmptyState icon="tray-arrow-down" title="Archiving…" message={file.name} />
      </>
    );
  }

  return (
    <Screen>
      <Header title="Archive e-mail" subtitle={file.name} />
      <ScreenScrollView>{renderState()}</ScreenScrollView>
    </Screen>
  );
}

import {
  Card,
  EmptyState,
  ErrorState,
  ProgressBar,
  ScreenScrollView,
  SkeletonList,
  Stack,
  Text,
} from '../../design-system';
import { useIsOnline } from '../../sync';
import { OfflineState } from '../OfflineState';

/** What a screen shows until `upload`, a result of useUploadResult, has data. */
export function UploadFallback({ upload, onChooseAnother, children }) {
  const isOnline = useIsOnline();

  if (upload.error?.isRefusal) {
    return (
      <EmptyState
        icon="file-alert-outline"
        tone="warning"
        title="This file can’t be used"
        message={upload.error.message}
        actionLabel="Choose another"
        onAction={onChooseAnother}
      >
        {children}
      </EmptyState>
    );
  }
  if (!isOnline) {
    return (
      <OfflineState message="Reading a file needs a connection. It starts once you’re online." />
    );
  }
  if (upload.error) {
    return <ErrorState message={upload.error.message} onRetry={upload.retry} />;
  }
  return (
    <ScreenScrollView>
      <Card>
        <Stack gap="sm">
          <Text variant="bodyStrong">Reading your file…</Text>
          <ProgressBar progress={upload.progress} label="Upload" />
        </Stack>
      </Card>
      <SkeletonList />
    </ScreenScrollView>
  );
}

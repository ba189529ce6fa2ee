import { useEffect, useEffectEvent } from 'react';

import { showToast } from '../../../design-system';
import { ConnectionReview } from '../linkedin/ConnectionReview';
import { ExportInstructions } from '../linkedin/ExportInstructions';
import { ImportOutcome } from '../linkedin/ImportOutcome';
import { useLinkedInImport, useLinkedInReview } from '../linkedin/useLinkedInImport';

/** Route parameter: `file`, for an export that was shared to the app. */
export function LinkedInImportScreen({ navigation, route }) {
  const sharedFile = route.params?.file;
  const { review, isUploading, errorMessage, uploadExport, cancelUpload } = useLinkedInReview();
  const { run, startImport, resumeImport } = useLinkedInImport({ onSettled: reportIfClosed });
  const uploadSharedFile = useEffectEvent(uploadExport);

  useEffect(() => {
    if (sharedFile) {
      uploadSharedFile(sharedFile);
    }
  }, [sharedFile]);

  function reportIfClosed(settledRun) {
    if (!navigation.isFocused()) {
      showToast(
        settledRun.errorMessage
          ? {
              tone: 'danger',
              message: 'The LinkedIn import stopped. Import the file again to finish it.',
            }
          : { message: 'LinkedIn import finished' },
      );
    }
  }

  if (run) {
    return <ImportOutcome run={run} onRetry={resumeImport} />;
  }
  if (review) {
    return <ConnectionReview review={review} onImport={startImport} />;
  }
  return (
    <ExportInstructions
      isUploading={isUploading}
      errorMessage={errorMessage}
      onChooseFile={uploadExport}
      onCancel={cancelUpload}
    />
  );
}

import { showErrorToast } from '../../../components';
import { Badge, Card, ListRow, RowGroup, Section, showToast, Stack } from '../../../design-system';
import { useRecord } from '../../../sync';
import { formatDay, formatFileSize, formatPercent, joinParts } from '../../../utils/format';
import { getFileIcon } from '../fileTypes';
import { useDocumentActions } from '../useDocumentActions';
import { useDocumentUpload, useFilePicker } from '../useDocumentUpload';
import { UploadProgress } from './UploadProgress';

export function VersionsSection({ record }) {
  const pickFile = useFilePicker();
  const { upload, progress, cancel } = useDocumentUpload();
  const versions = [...record.previousVersions, record].reverse();

  async function uploadVersion() {
    const file = await pickFile();
    const uploaded = file && (await upload(`/documents/${record.id}/versions`, { file }));
    if (uploaded) {
      showToast({ message: `Version ${uploaded.version} uploaded` });
    }
  }

  return (
    <Section
      title="Versions"
      actionLabel={progress === null ? 'Upload new' : undefined}
      actionAccessibilityLabel="Upload a new version"
      onAction={() => uploadVersion().catch(showErrorToast)}
    >
      <Stack gap="sm">
        {progress === null ? null : (
          <Card>
            <UploadProgress progress={progress} onCancel={cancel} />
          </Card>
        )}
        <RowGroup>
          {versions.map((version) => (
            <VersionRow key={version.version} record={record} version={version} />
          ))}
        </RowGroup>
      </Stack>
    </Section>
  );
}

function VersionRow({ record, version }) {
  const { openDocument, downloadProgress } = useDocumentActions();
  const { data: uploader } = useRecord('users', version.uploadedBy);
  const isCurrent = version.version === record.version;
  const { icon, tone } = getFileIcon(version.mimeType);

  return (
    <ListRow
      icon={icon}
      tone={isCurrent ? tone : 'neutral'}
      title={`Version ${version.version}`}
      subtitle={joinParts(formatFileSize(version.sizeBytes), version.fileName)}
      detail={
        downloadProgress === null
          ? joinParts(formatDay(version.uploadedAt), uploader?.name)
          : `Downloading · ${formatPercent(downloadProgress)}`
      }
      trailing={isCurrent ? <Badge label="Current" tone="primary" /> : null}
      onPress={() => openDocument(record, version.version)}
    />
  );
}

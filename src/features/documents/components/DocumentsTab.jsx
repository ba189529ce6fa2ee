import { useNavigation } from '@react-navigation/native';

import { DetailList } from '../../../components';
import { Card, EmptyState, SectionHeader } from '../../../design-system';
import { useDocuments } from '../queries';
import { useFilePicker } from '../useDocumentUpload';
import { DocumentRow } from './DocumentRow';

function DocumentsTab({ linkedType, linkedId }) {
  const navigation = useNavigation();
  const pickFile = useFilePicker();
  const query = useDocuments({ linkedId });

  async function startUpload() {
    const file = await pickFile();
    if (file) {
      navigation.navigate('DocumentUpload', { file, linkedType, linkedId });
    }
  }

  return (
    <DetailList
      query={query}
      entity="documents"
      header={
        query.items.length > 0 ? (
          <SectionHeader title="Documents" actionLabel="Upload" onAction={startUpload} />
        ) : null
      }
      renderRow={(record) => <DocumentRow key={record.id} document={record} />}
      emptyState={
        <Card>
          <EmptyState
            compact
            icon="file-document-multiple-outline"
            title="No documents yet"
            message="Keep contracts, proposals and reports here, where the whole team finds them."
            actionLabel="Upload"
            actionIcon="tray-arrow-up"
            onAction={startUpload}
          />
        </Card>
      }
    />
  );
}

export function ContactDocumentsTab({ contact }) {
  return <DocumentsTab linkedType="contact" linkedId={contact.id} />;
}

export function OrganizationDocumentsTab({ organization }) {
  return <DocumentsTab linkedType="org" linkedId={organization.id} />;
}

export function SaleDocumentsTab({ sale }) {
  return <DocumentsTab linkedType="sale" linkedId={sale.id} />;
}

import { DocumentsRow } from './components/DocumentsRow';
import {
  ContactDocumentsTab,
  OrganizationDocumentsTab,
  SaleDocumentsTab,
} from './components/DocumentsTab';
import { LinkedName } from './components/LinkedName';
import { DocumentDetailScreen } from './screens/DocumentDetailScreen';
import { DocumentEditorScreen } from './screens/DocumentEditorScreen';
import { DocumentsScreen } from './screens/DocumentsScreen';
import { DocumentUploadScreen } from './screens/DocumentUploadScreen';

export { getFileIcon } from './fileTypes';
export { useDocuments } from './queries';
export { useDocumentActions } from './useDocumentActions';
export { useDocumentUpload, useFilePicker } from './useDocumentUpload';

const documentsEntity = {
  name: 'documents',
  noun: 'document',
  icon: 'file-document-outline',
  editorRoute: 'DocumentEditor',
  getTitle: (record) => record.title,
  fields: {
    title: { label: 'Title' },
    category: { label: 'Category' },
    linkedId: { label: 'Belongs to', Component: LinkedName },
  },
};

const TAB = { key: 'documents', title: 'Documents', order: 50 };

export const documentsFeature = {
  entities: [documentsEntity],
  screens: {
    Documents: DocumentsScreen,
    DocumentDetail: DocumentDetailScreen,
    DocumentEditor: DocumentEditorScreen,
    DocumentUpload: DocumentUploadScreen,
  },
  links: { DocumentDetail: 'documents/:id' },
  moreRows: [{ key: 'documents', order: 20, group: 'library', Component: DocumentsRow }],
  contactTabs: [{ ...TAB, Component: ContactDocumentsTab }],
  organizationTabs: [{ ...TAB, Component: OrganizationDocumentsTab }],
  saleTabs: [{ ...TAB, Component: SaleDocumentsTab }],
  notificationRoutes: [{ key: 'documents', route: 'DocumentDetail' }],
  // Last in order, for any file that no other feature reads.
  incomingShareHandlers: [
    {
      key: 'documents',
      order: 100,
      getRoute: ({ type, file }) =>
        type === 'file' ? { name: 'DocumentUpload', params: { file } } : null,
    },
  ],
};

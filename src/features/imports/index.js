import { isSharedFileOfType } from '../../components';
import { EmptyListImportButton, ImportsRow } from './components/entryPoints';
import { IMPORT_EXTENSIONS, IMPORT_MIME_TYPES } from './fileTypes';
import { ImportColumnsScreen } from './screens/ImportColumnsScreen';
import { ImportDetailScreen } from './screens/ImportDetailScreen';
import { ImportPreviewScreen } from './screens/ImportPreviewScreen';
import { ImportsScreen } from './screens/ImportsScreen';

export const importsFeature = {
  screens: {
    Imports: ImportsScreen,
    ImportColumns: ImportColumnsScreen,
    ImportPreview: ImportPreviewScreen,
    ImportDetail: ImportDetailScreen,
  },
  links: { Imports: 'imports', ImportDetail: 'imports/:id' },
  moreRows: [{ key: 'imports', order: 85, group: 'insight', Component: ImportsRow }],
  emptyListActions: [{ key: 'import', order: 10, Component: EmptyListImportButton }],
  notificationRoutes: [{ key: 'imports', route: 'ImportDetail' }],
  incomingShareHandlers: [
    {
      key: 'imports',
      order: 50,
      getRoute: (share) =>
        isSharedFileOfType(share, IMPORT_EXTENSIONS, IMPORT_MIME_TYPES)
          ? { name: 'ImportColumns', params: { file: share.file, isShared: true } }
          : null,
    },
  ],
};

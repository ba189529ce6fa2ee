import {
  ExportListButton,
  ExportSelectionActions,
  ShareContactAction,
} from './components/exportActions';
import { ExportSheetHost } from './components/ExportSheet';

export { useExport } from './useExport';

export const exportsFeature = {
  services: [{ key: 'exportSheet', Component: ExportSheetHost }],
  selectionActions: [{ key: 'export', order: 20, Component: ExportSelectionActions }],
  relationListActions: [{ key: 'export', order: 10, Component: ExportListButton }],
  contactMenuActions: [{ key: 'vcard', order: 50, Component: ShareContactAction }],
};

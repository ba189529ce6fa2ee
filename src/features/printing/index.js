import {
  ContactPrintAction,
  OrganizationPrintAction,
  PrintingRow,
  QueryPrintAction,
  SelectionPrintAction,
} from './components/entryPoints';
import { PrintoutScreen } from './screens/PrintoutScreen';
import { PrintoutSkipsScreen } from './screens/PrintoutSkipsScreen';

export const printingFeature = {
  screens: { Printout: PrintoutScreen, PrintoutSkips: PrintoutSkipsScreen },
  links: { Printout: 'labels-and-letters' },
  moreRows: [{ key: 'printing', order: 60, group: 'marketing', Component: PrintingRow }],
  contactMenuActions: [{ key: 'printing', order: 38, Component: ContactPrintAction }],
  organizationMenuActions: [{ key: 'printing', order: 38, Component: OrganizationPrintAction }],
  selectionActions: [{ key: 'printing', order: 25, Component: SelectionPrintAction }],
  queryActions: [{ key: 'printing', order: 20, Component: QueryPrintAction }],
};

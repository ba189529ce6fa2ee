import {
  ActivityHistoryAction,
  ContactHistoryAction,
  OrganizationHistoryAction,
  SaleHistoryAction,
} from './components/menuActions';
import { HistoryScreen } from './screens/HistoryScreen';

export { useHistoryAction } from './useHistoryAction';

export const historyFeature = {
  screens: { History: HistoryScreen },
  contactMenuActions: [{ key: 'history', order: 80, Component: ContactHistoryAction }],
  organizationMenuActions: [{ key: 'history', order: 80, Component: OrganizationHistoryAction }],
  saleMenuActions: [{ key: 'history', order: 80, Component: SaleHistoryAction }],
  activityMenuActions: [{ key: 'history', order: 80, Component: ActivityHistoryAction }],
};

import { CreateOrganizationAction } from './components/CreateOrganizationAction';
import {
  OrganizationDetailsSection,
  OrganizationInfoTab,
  OrganizationNotesSection,
  OrganizationRecordSection,
} from './components/OrganizationInfoTab';
import { RouteQuickAction } from './components/RouteQuickAction';
import { OrganizationDetailScreen } from './screens/OrganizationDetailScreen';
import { OrganizationEditorScreen } from './screens/OrganizationEditorScreen';

export { useDeleteOrganization } from './useDeleteOrganization';

export const organizationsFeature = {
  screens: {
    OrganizationDetail: OrganizationDetailScreen,
    OrganizationEditor: OrganizationEditorScreen,
  },
  links: { OrganizationDetail: 'organizations/:id' },
  organizationTabs: [{ key: 'info', title: 'Info', order: 0, Component: OrganizationInfoTab }],
  organizationInfoSections: [
    { key: 'details', order: 20, Component: OrganizationDetailsSection },
    { key: 'notes', order: 80, Component: OrganizationNotesSection },
    { key: 'record', order: 90, Component: OrganizationRecordSection },
  ],
  organizationQuickActions: [{ key: 'route', order: 22, Component: RouteQuickAction }],
  createActions: [{ key: 'organization', order: 40, Component: CreateOrganizationAction }],
};

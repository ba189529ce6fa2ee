import { ChangeJobMenuAction } from './components/ChangeJobMenuAction';
import { EmploymentSection } from './components/EmploymentSection';
import { OrganizationContactsTab } from './components/OrganizationContactsTab';
import { ChangeJobScreen } from './screens/ChangeJobScreen';
import { EmploymentEditorScreen } from './screens/EmploymentEditorScreen';

export { describePeriod } from './period';

export const employmentsFeature = {
  screens: { EmploymentEditor: EmploymentEditorScreen, ChangeJob: ChangeJobScreen },
  contactInfoSections: [{ key: 'employment', order: 10, Component: EmploymentSection }],
  contactMenuActions: [{ key: 'changeJob', order: 10, Component: ChangeJobMenuAction }],
  organizationTabs: [
    { key: 'contacts', title: 'Contacts', order: 10, Component: OrganizationContactsTab },
  ],
};

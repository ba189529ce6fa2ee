import {
  ContactDetailsSection,
  ContactInfoTab,
  ContactNotesSection,
  ContactRecordSection,
} from './components/ContactInfoTab';
import { CreateContactAction } from './components/CreateContactAction';
import { ContactDetailScreen } from './screens/ContactDetailScreen';
import { ContactEditorScreen } from './screens/ContactEditorScreen';

export { findContactByEmail } from './queries';

export const contactsFeature = {
  screens: { ContactDetail: ContactDetailScreen, ContactEditor: ContactEditorScreen },
  links: { ContactDetail: 'contacts/:id' },
  contactTabs: [{ key: 'info', title: 'Info', order: 0, Component: ContactInfoTab }],
  contactInfoSections: [
    { key: 'details', order: 20, Component: ContactDetailsSection },
    { key: 'notes', order: 80, Component: ContactNotesSection },
    { key: 'record', order: 90, Component: ContactRecordSection },
  ],
  createActions: [{ key: 'contact', order: 30, Component: CreateContactAction }],
};

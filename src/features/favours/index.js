import { BriefFavoursSection } from './components/BriefFavoursSection';
import { ContactFavoursTab } from './components/ContactFavoursTab';
import { FavoursRow } from './components/FavoursRow';
import { FavourValue } from './components/FavourValue';
import { OrganizationFavoursSection } from './components/OrganizationFavoursSection';
import { DIRECTIONS } from './directions';
import { FavourEditorScreen } from './screens/FavourEditorScreen';
import { FavoursScreen } from './screens/FavoursScreen';

const favoursEntity = {
  name: 'favours',
  noun: 'favour',
  icon: 'gift-outline',
  editorRoute: 'FavourEditor',
  getTitle: (favour) => favour.description,
  defaults: { value: null },
  fields: {
    contactId: { label: 'Contact', entity: 'contacts' },
    direction: { label: 'Direction', format: (direction) => DIRECTIONS[direction].label },
    description: { label: 'Favour' },
    date: { label: 'Date', type: 'date' },
    value: { label: 'Value', Component: FavourValue },
  },
};

export const favoursFeature = {
  entities: [favoursEntity],
  screens: { Favours: FavoursScreen, FavourEditor: FavourEditorScreen },
  contactTabs: [{ key: 'favours', order: 40, title: 'Favours', Component: ContactFavoursTab }],
  organizationInfoSections: [{ key: 'favours', order: 60, Component: OrganizationFavoursSection }],
  briefSections: [{ key: 'favours', order: 30, Component: BriefFavoursSection }],
  moreRows: [{ key: 'favours', order: 35, group: 'library', Component: FavoursRow }],
};

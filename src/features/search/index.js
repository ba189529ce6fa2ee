import { ContactResults, OrganizationResults } from './components/RelationResults';
import { SearchButton } from './components/SearchButton';
import { SearchScreen } from './screens/SearchScreen';

export const searchFeature = {
  screens: { Search: SearchScreen },
  homeHeaderButtons: [{ key: 'search', order: 10, Component: SearchButton }],
  searchSections: [
    { key: 'contacts', order: 10, Component: ContactResults },
    { key: 'organizations', order: 20, Component: OrganizationResults },
  ],
};

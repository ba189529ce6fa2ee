import { AboutRow } from './components/AboutRow';
import { AboutScreen } from './screens/AboutScreen';
import { LicencesScreen } from './screens/LicencesScreen';

export const aboutFeature = {
  screens: { About: AboutScreen, Licences: LicencesScreen },
  moreRows: [{ key: 'about', order: 99, group: 'workspace', Component: AboutRow }],
};

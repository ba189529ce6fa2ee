import { LocationSection } from './components/LocationSection';
import { MapButton } from './components/MapButton';
import { MapListScreen } from './screens/MapListScreen';
import { MapScreen } from './screens/MapScreen';
import { PinEditorScreen } from './screens/PinEditorScreen';

const infoSections = [{ key: 'location', order: 30, Component: LocationSection }];

export const mapFeature = {
  screens: { Map: MapScreen, MapList: MapListScreen, PinEditor: PinEditorScreen },
  links: { Map: 'map' },
  relationsHeaderButtons: [{ key: 'map', order: 10, Component: MapButton }],
  contactInfoSections: infoSections,
  organizationInfoSections: infoSections,
};

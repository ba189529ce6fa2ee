import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../design-system';

export function MapButton({ entity }) {
  const navigation = useNavigation();
  // Most contacts have no address of their own, so their list opens the map of all relations.
  const params = { entity: entity === 'organizations' ? entity : null };

  return (
    <IconButton icon="map-outline" label="Map" onPress={() => navigation.navigate('Map', params)} />
  );
}

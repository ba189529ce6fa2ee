import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../design-system';

export function MapButton({ entity }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="map-outline"
      label="Map"
      onPress={() => navigation.navigate('Map', { entity })}
    />
  );
}

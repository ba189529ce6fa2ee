import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../design-system';

export function SearchButton() {
  const navigation = useNavigation();
  return <IconButton icon="magnify" label="Search" onPress={() => navigation.navigate('Search')} />;
}

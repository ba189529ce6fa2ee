import { useNavigation } from '@react-navigation/native';

import { ActionRow, ListRow } from '../design-system';

/** A ListRow that opens the screen `route`. */
export function RouteRow({ route, params, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow showChevron onPress={() => navigation.navigate(route, params)} {...rowProps} />;
}

/** An ActionRow that closes its menu and opens the screen `route`. */
export function RouteAction({ route, params, onClose, ...rowProps }) {
  const navigation = useNavigation();

  function openRoute() {
    onClose();
    navigation.navigate(route, params);
  }

  return <ActionRow onPress={openRoute} {...rowProps} />;
}

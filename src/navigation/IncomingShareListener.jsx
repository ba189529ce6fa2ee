import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { showToast } from '../design-system';
import { useExtensions } from '../extensions';
import { usePlatform } from '../platform';

/** Opens a file or text from another app with the first feature that has a route for it. */
export function IncomingShareListener() {
  const { incomingShares } = usePlatform();
  const navigation = useNavigation();
  const handlers = useExtensions('incomingShareHandlers');

  useEffect(
    () =>
      incomingShares.subscribe((share) => {
        const route = handlers.map((handler) => handler.getRoute(share)).find(Boolean);
        if (route) {
          navigation.navigate(route.name, route.params);
        } else {
          const subject = share.type === 'file' ? `“${share.file.name}”` : 'this text';
          showToast({ message: `Entente can't open ${subject}.`, tone: 'danger' });
        }
      }),
    [handlers, incomingShares, navigation],
  );

  return null;
}

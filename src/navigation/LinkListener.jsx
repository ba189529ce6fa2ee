import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { usePlatform } from '../platform';
import { mergeFeatureProperty } from './mergeFeatureProperty';
import { parseLink } from './parseLink';

// The link that is waiting for its navigator, by platform. A link to a record that arrives before
// sign-in opens after it, and the link that started the app opens only once.
const waitingUrls = new WeakMap();

/** Opens entente:// links to any of `screens`. */
export function LinkListener({ features, screens }) {
  const { links } = usePlatform();
  const navigation = useNavigation();

  const openUrl = useEffectEvent((url) => {
    const route = parseLink(url, mergeFeatureProperty(features, 'links'));
    const canOpen = route !== null && route.name in screens;
    waitingUrls.set(links, canOpen ? null : url);
    if (canOpen) {
      navigation.navigate(route.name, route.params);
    }
  });

  useEffect(() => {
    if (waitingUrls.has(links)) {
      openUrl(waitingUrls.get(links));
    } else {
      links.getInitialUrl().then((url) => openUrl(url));
    }
    return links.subscribe((url) => openUrl(url));
  }, [links]);

  return null;
}

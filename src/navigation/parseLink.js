import { getStateFromPath } from '@react-navigation/native';

const LINK_PREFIX = 'entente://';

/**
 * Returns the `{name, params}` of the route that `url` opens, or null.
 *
 * @param {Object<string, string>} links The path after entente://, by route name.
 */
export function parseLink(url, links) {
  if (!url?.startsWith(LINK_PREFIX)) {
    return null;
  }
  const state = getStateFromPath(url.slice(LINK_PREFIX.length), { screens: links });
  const route = state?.routes[0];
  return route && Object.hasOwn(links, route.name)
    ? { name: route.name, params: route.params }
    : null;
}

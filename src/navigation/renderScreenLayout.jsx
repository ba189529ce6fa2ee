import { ScreenQueryScope } from '../sync';

/** The `screenLayout` of every navigator. */
export function renderScreenLayout({ navigation, children }) {
  return <ScreenQueryScope navigation={navigation}>{children}</ScreenQueryScope>;
}

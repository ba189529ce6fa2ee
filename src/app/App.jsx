import { AppRoot } from './AppRoot';
import { features } from './features';

/** @param {{platform: import('../platform').Platform}} props */
export function App({ platform }) {
  return <AppRoot platform={platform} features={features} />;
}

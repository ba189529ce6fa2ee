import { RouteRow } from '../../../components';

export function AboutRow() {
  return <RouteRow icon="information-outline" title="About Entente" route="About" />;
}

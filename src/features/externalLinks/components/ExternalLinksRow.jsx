import { RouteRow } from '../../../components';

export function ExternalLinksRow() {
  return (
    <RouteRow
      icon="open-in-new"
      tone="warning"
      title="Links to other systems"
      subtitle="Back office, intranet and websites"
      route="ExternalLinks"
    />
  );
}

import { RouteRow } from '../../components';
import { useWorkspace } from '../../sync';

export function SocialRow() {
  return (
    <RouteRow
      icon="at"
      tone="success"
      title="Social"
      subtitle="Posts, job changes and LinkedIn"
      route="Social"
    />
  );
}

export function FeedsAdminRow() {
  const isEnabled = useWorkspace()?.feedsEnabled;

  return (
    <RouteRow
      icon="rss"
      tone="warning"
      title="News and posts"
      subtitle={isEnabled ? 'The server fetches followed feeds' : 'Switched off'}
      route="Feeds"
    />
  );
}

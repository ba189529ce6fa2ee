import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../design-system';
import { useWorkspace } from '../../sync';

export function SocialRow() {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="at"
      tone="success"
      title="Social"
      subtitle="Posts, job changes and LinkedIn"
      showChevron
      onPress={() => navigation.navigate('Social')}
    />
  );
}

export function FeedsAdminRow() {
  const navigation = useNavigation();
  const isEnabled = useWorkspace()?.feedsEnabled;

  return (
    <ListRow
      icon="rss"
      tone="warning"
      title="News and posts"
      subtitle={isEnabled ? 'The server fetches followed feeds' : 'Switched off'}
      showChevron
      onPress={() => navigation.navigate('Feeds')}
    />
  );
}

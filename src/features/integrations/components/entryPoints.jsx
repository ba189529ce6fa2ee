import { useNavigation } from '@react-navigation/native';

import { ActionRow, ListRow } from '../../../design-system';

export function IntegrationsRow() {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="puzzle-outline"
      tone="primary"
      title="Integrations"
      subtitle="Mail, calendar, Excel and Word"
      showChevron
      onPress={() => navigation.navigate('Integrations')}
    />
  );
}

/** `query` is null for results that have not been saved, which cannot have a link. */
export function LiveLinkAction({ query, onClose }) {
  const navigation = useNavigation();

  function openLink() {
    onClose();
    navigation.navigate('LiveLink', { queryId: query.id });
  }

  return query ? (
    <ActionRow
      label="A live link"
      description="Excel refreshes these results by itself"
      icon="table-refresh"
      onPress={openLink}
    />
  ) : null;
}

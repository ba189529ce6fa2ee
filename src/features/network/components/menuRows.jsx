import { useNavigation } from '@react-navigation/native';

import { ActionRow, ListRow } from '../../../design-system';
import { getExtensionNode } from '../nodeTypes';

export function NetworkMenuActions({ onClose, ...props }) {
  const navigation = useNavigation();
  const { type, id } = getExtensionNode(props);

  function openRoute(routeName) {
    onClose();
    navigation.push(routeName, { type, id });
  }

  return (
    <>
      <ActionRow icon="graph-outline" label="Show network" onPress={() => openRoute('Network')} />
      <ActionRow
        icon="handshake-outline"
        label="Who can introduce me?"
        onPress={() => openRoute('Introductions')}
      />
    </>
  );
}

export function IntroductionsRow() {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="handshake-outline"
      tone="success"
      title="Introductions"
      subtitle="Find a way to a person or company"
      showChevron
      onPress={() => navigation.navigate('Introductions')}
    />
  );
}

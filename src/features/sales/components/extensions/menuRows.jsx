import { useNavigation } from '@react-navigation/native';

import { ActionRow, ListRow } from '../../../../design-system';
import { useSalesPermissions } from '../../hooks/useSalesPermissions';

export function CreateSaleAction({ onClose }) {
  const navigation = useNavigation();

  function openEditor() {
    onClose();
    navigation.navigate('SaleEditor');
  }

  return useSalesPermissions().canCreate ? (
    <ActionRow
      icon="chart-timeline-variant"
      label="Add a sale"
      description="A lead or a proposal"
      onPress={openEditor}
    />
  ) : null;
}

export function LostReasonsAdminRow() {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="close-circle-outline"
      tone="danger"
      title="Lost reasons"
      subtitle="The choices when a sale is lost"
      showChevron
      onPress={() => navigation.navigate('LostReasons')}
    />
  );
}

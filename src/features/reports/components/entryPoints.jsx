import { useNavigation } from '@react-navigation/native';

import { ActionRow, ListRow } from '../../../design-system';

export function ReportsRow() {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="chart-box-outline"
      tone="success"
      title="Reports"
      subtitle="Activities, sales, relations and campaigns"
      showChevron
      onPress={() => navigation.navigate('Reports')}
    />
  );
}

export function QueryChartAction({ title, selection, onClose }) {
  const navigation = useNavigation();

  function openChart() {
    onClose();
    navigation.push('QueryChart', { name: title, selection });
  }

  return (
    <ActionRow
      label="A chart"
      description="Counted by city, owner or any other field"
      icon="chart-bar"
      onPress={openChart}
    />
  );
}

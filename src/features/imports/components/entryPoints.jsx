import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { RouteRow } from '../../../components';
import { Button } from '../../../design-system';
import { useIsOnline } from '../../../sync';
import { getRecordKind } from '../../../utils/recordKinds';

export function ImportsRow() {
  return (
    <RouteRow
      icon="tray-arrow-down"
      tone="success"
      title="Import"
      subtitle="From Excel, CSV or an address book"
      route="Imports"
    />
  );
}

export function EmptyListImportButton({ entity }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <Button
      title="Import"
      icon="tray-arrow-down"
      variant="secondary"
      disabled={!isOnline}
      onPress={() => navigation.navigate('Imports', { entity: getRecordKind(entity) })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 132 } });

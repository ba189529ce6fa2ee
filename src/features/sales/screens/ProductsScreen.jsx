import { UnsyncedMarker } from '../../../components';
import { ListRow } from '../../../design-system';
import { useWorkspace } from '../../../sync';
import { SettingsListScreen } from '../components/settings/SettingsListScreen';
import { describeProduct } from '../formatSale';
import { useSalesPermissions } from '../hooks/useSalesPermissions';

export function ProductsScreen({ navigation }) {
  const { canManage } = useSalesPermissions();
  const currency = useWorkspace()?.currency;
  const openEditor = (id) => navigation.navigate('ProductEditor', { id });

  return (
    <SettingsListScreen
      entity="products"
      title="Products"
      description="Sales leads keep this price list for proposals. A new price leaves existing proposals as they are."
      emptyState={{ icon: 'package-variant-closed', title: 'No products yet' }}
      addLabel="Add a product"
      onAdd={canManage ? () => openEditor() : undefined}
      renderRow={(product) => (
        <ListRow
          icon="package-variant-closed"
          tone="primary"
          title={product.name}
          subtitle={currency && describeProduct(product, currency)}
          trailing={<UnsyncedMarker id={product.id} />}
          showChevron={canManage}
          onPress={canManage ? () => openEditor(product.id) : undefined}
        />
      )}
    />
  );
}

import { StyleSheet } from 'react-native';

import {
  FormScreen,
  FormTextField,
  pickFormValues,
  RecordLoader,
  useDeletionProps,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { Inline } from '../../../design-system';
import { useWorkspace } from '../../../sync';
import { formatDecimalInput } from '../../../utils/moneyFormat';
import { NoAccessScreen } from '../components/StateScreens';
import { useSalesPermissions } from '../hooks/useSalesPermissions';
import { productSchema } from '../schema';

export function ProductEditorScreen({ route }) {
  const id = route.params?.id;
  const title = id ? 'Edit product' : 'New product';

  return useSalesPermissions().canManage ? (
    <RecordLoader entity="products" id={id} title={title} noun="product">
      {(product) => <ProductEditor title={title} product={product} />}
    </RecordLoader>
  ) : (
    <NoAccessScreen title={title} message="Sales leads and administrators keep the price list." />
  );
}

function ProductEditor({ title, product }) {
  const currency = useWorkspace()?.currency;
  const saveRecord = useSaveRecord('products', product);
  const deletionProps = useDeletionProps('products', product, () => true);
  const form = useEditorForm({
    schema: productSchema,
    defaultValues: {
      ...pickFormValues({ name: '', description: '', unit: '' }, product),
      unitPrice: product ? formatDecimalInput(product.unitPrice) : '',
      taxRate: product ? formatDecimalInput(product.taxRate) : '',
    },
  });

  return (
    <FormScreen title={title} form={form} onSubmit={saveRecord} {...deletionProps}>
      <FormTextField name="name" label="Name" autoFocus={!product} />
      <Inline align="flex-start">
        <FormTextField
          name="unitPrice"
          label={currency ? `Price before tax (${currency})` : 'Price before tax'}
          type="decimal"
          style={styles.price}
        />
        <FormTextField name="taxRate" label="Tax %" type="decimal" style={styles.tax} />
      </Inline>
      <FormTextField
        name="unit"
        label="Unit"
        hint="Such as hour, month or licence."
        autoCapitalize="none"
      />
      <FormTextField name="description" label="Description" multiline />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ price: { flex: 2 }, tax: { flex: 1 } });

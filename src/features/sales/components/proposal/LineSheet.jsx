import { StyleSheet } from 'react-native';

import { FormTextField } from '../../../../components';
import { Inline } from '../../../../design-system';
import { formatDecimalInput } from '../../../../utils/moneyFormat';
import { proposalLineSchema } from '../../schema';
import { FormSheet } from '../FormSheet';

function toFormValues(line) {
  return {
    ...line,
    quantity: formatDecimalInput(line.quantity),
    unitPrice: line.unitPrice === '' ? '' : formatDecimalInput(line.unitPrice),
    discountPercent: Number(line.discountPercent) ? formatDecimalInput(line.discountPercent) : '',
    taxRate: formatDecimalInput(line.taxRate),
  };
}

/** Edits `line`, whose `unitPrice` may be empty. A line without `onRemove` is new. */
export function LineSheet({ line, currency, onRemove, ...sheetProps }) {
  return (
    <FormSheet
      title={onRemove ? 'Edit line' : 'Add a line'}
      submitLabel={onRemove ? 'Done' : 'Add'}
      schema={proposalLineSchema}
      defaultValues={toFormValues(line)}
      onRemove={onRemove}
      {...sheetProps}
    >
      <FormTextField name="name" label="Item" />
      <FormTextField name="description" label="Description" />
      <Inline align="flex-start">
        <FormTextField name="quantity" label="Quantity" type="decimal" style={styles.field} />
        <FormTextField
          name="unit"
          label="Unit (optional)"
          autoCapitalize="none"
          style={styles.field}
        />
      </Inline>
      <Inline align="flex-start">
        <FormTextField
          name="unitPrice"
          label={`Price (${currency})`}
          type="decimal"
          style={styles.price}
        />
        <FormTextField
          name="discountPercent"
          label="Discount %"
          type="decimal"
          style={styles.field}
        />
        <FormTextField name="taxRate" label="Tax %" type="decimal" isLast style={styles.tax} />
      </Inline>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ price: { flex: 5 }, field: { flex: 4 }, tax: { flex: 3 } });

import Big from 'big.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormField } from '../../../../components';
import {
  Button,
  Field,
  IconButton,
  Inline,
  RowGroup,
  SelectSheet,
  Stack,
  useDisclosure,
} from '../../../../design-system';
import { useAllRecords, useWorkspace } from '../../../../sync';
import { roundMoney } from '../../../../utils/money';
import { describeProduct } from '../../formatSale';
import { MAX_PROPOSAL_LINES } from '../../schema';
import { LineSheet } from './LineSheet';
import { LineRow, LineTotals } from './ProposalLines';

const EMPTY_LINE = {
  name: '',
  description: '',
  unit: '',
  quantity: '1',
  unitPrice: '',
  discountPercent: '0',
  taxRate: '0',
};

/** The form field `lines` of a proposal for `sale`, with its running totals. */
export function LinesField({ sale, currency }) {
  const { value: lines, error, setValue: setLines } = useFormField('lines');
  const products = useAllRecords('products');
  const baseCurrency = useWorkspace()?.currency;
  const exchangeRate = useAllRecords('exchange-rates').find((rate) => rate.currency === currency);
  const productSheet = useDisclosure();
  const [edited, setEdited] = useState(null);
  const isFull = lines.length >= MAX_PROPOSAL_LINES;

  /** The price list is in the base currency. Without a rate, the user types the price. */
  function convertPrice(unitPrice) {
    if (currency === baseCurrency) {
      return unitPrice;
    }
    return exchangeRate ? roundMoney(Big(unitPrice).div(exchangeRate.rate), currency) : '';
  }

  const startLine = (fields) =>
    setEdited({ index: lines.length, line: { ...EMPTY_LINE, ...fields } });

  function addProduct(productId) {
    const { name, description, unit, unitPrice, taxRate } = products.find(
      ({ id }) => id === productId,
    );
    startLine({ name, description, unit, taxRate, unitPrice: convertPrice(unitPrice) });
  }

  /** The first line starts as the sale itself, and a later one with the tax rate above it. */
  function addOwnLine() {
    if (lines.length > 0) {
      startLine({ taxRate: lines.at(-1).taxRate });
      return;
    }
    const hasPrice = sale.currency === currency && Big(sale.amount).gt(0);
    startLine({ name: sale.title, unitPrice: hasPrice ? sale.amount : '' });
  }

  function replaceLines(start, count, ...newLines) {
    setLines([...lines.slice(0, start), ...newLines, ...lines.slice(start + count)]);
  }

  return (
    <Field label="Lines" error={error}>
      <Stack gap="sm">
        {lines.length > 0 ? (
          <RowGroup>
            {lines.map((line, index) => (
              <LineRow
                key={index}
                line={line}
                currency={currency}
                action={
                  lines.length > 1 ? (
                    <IconButton
                      variant="plain"
                      icon="arrow-up"
                      label={`Move ${line.name} up`}
                      disabled={index === 0}
                      onPress={() => replaceLines(index - 1, 2, line, lines[index - 1])}
                    />
                  ) : null
                }
                onPress={() => setEdited({ index, line })}
              />
            ))}
            <LineTotals lines={lines} currency={currency} />
          </RowGroup>
        ) : null}
        <Inline>
          {products.length > 0 ? (
            <Button
              title="Product"
              aria-label="Add a product"
              icon="plus"
              variant="secondary"
              size="small"
              disabled={isFull}
              onPress={productSheet.open}
              style={styles.button}
            />
          ) : null}
          <Button
            title={products.length > 0 ? 'Other line' : 'Add a line'}
            aria-label={products.length > 0 ? 'Add other line' : undefined}
            icon="plus"
            variant="secondary"
            size="small"
            disabled={isFull}
            onPress={addOwnLine}
            style={styles.button}
          />
        </Inline>
      </Stack>
      <SelectSheet
        visible={productSheet.isOpen}
        title="Add a product"
        options={products.map((product) => ({
          value: product.id,
          label: product.name,
          description: baseCurrency && describeProduct(product, baseCurrency),
          icon: 'package-variant-closed',
        }))}
        onChange={addProduct}
        onClose={productSheet.close}
      />
      {edited ? (
        <LineSheet
          line={edited.line}
          currency={currency}
          onSubmit={(line) => replaceLines(edited.index, 1, line)}
          onRemove={edited.index < lines.length ? () => replaceLines(edited.index, 1) : undefined}
          onClose={() => setEdited(null)}
        />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });

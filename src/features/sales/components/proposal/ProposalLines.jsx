import {
  createThemedStyles,
  Divider,
  Inline,
  ListRow,
  Stack,
  Text,
} from '../../../../design-system';
import { joinParts } from '../../../../utils/format';
import { calculateLineTotal, calculateTotals } from '../../../../utils/money';
import { formatDecimal, formatMoney } from '../../../../utils/moneyFormat';

export function formatExactMoney(amount, currency) {
  return formatMoney(amount, currency, { showsMinorUnit: true });
}

function describeLine({ quantity, unit, unitPrice, discountPercent, taxRate }, currency) {
  const price = `${formatDecimal(quantity)} × ${formatMoney(unitPrice, currency)}`;
  return joinParts(
    unit ? `${price} per ${unit}` : price,
    Number(discountPercent) > 0 && `${formatDecimal(discountPercent)}%\u00a0off`,
    `${formatDecimal(taxRate)}%\u00a0tax`,
  );
}

export function LineRow({ line, currency, ...rowProps }) {
  return (
    <ListRow
      title={line.name}
      titleLines={2}
      subtitle={describeLine(line, currency)}
      subtitleLines={3}
      trailing={
        <Text variant="bodyStrong">
          {formatExactMoney(calculateLineTotal(line, currency), currency)}
        </Text>
      }
      {...rowProps}
    />
  );
}

export function LineTotals({ lines, currency }) {
  const styles = useStyles();
  const { subtotal, taxes, total } = calculateTotals(lines, currency);
  const renderRow = (label, amount, variant = 'body') => (
    <Inline key={label} justify="space-between">
      <Text variant={variant} color={variant === 'body' ? 'textSecondary' : 'textPrimary'}>
        {label}
      </Text>
      <Text variant={variant}>{formatExactMoney(amount, currency)}</Text>
    </Inline>
  );

  return (
    <Stack gap="xs" style={styles.totals}>
      {renderRow('Total before tax', subtotal)}
      {taxes.map((tax) => renderRow(`Tax ${formatDecimal(tax.rate)}%`, tax.amount))}
      <Divider style={styles.divider} />
      {renderRow('Total', total, 'section')}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  totals: { paddingHorizontal: 14, paddingVertical: spacing.md },
  divider: { marginVertical: spacing.xs },
}));

import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Section, Text } from '../../../../design-system';
import { getCurrencyName } from '../../../../utils/currencies';
import { formatMoney } from '../../../../utils/moneyFormat';
import { useSalesPermissions } from '../../hooks/useSalesPermissions';

/**
 * The totals in currencies that have no rate, and are therefore left out of the other amounts.
 *
 * @param {{totals: {label: string, figure: string, currency: string, amount: string}[]}} props
 */
export function UnconvertedSection({ totals, scope }) {
  const navigation = useNavigation();
  const { canManage } = useSalesPermissions();
  const nonZeroTotals = totals.filter(({ amount }) => Number(amount) > 0);

  return nonZeroTotals.length === 0 ? null : (
    <Section
      title="Not included: no exchange rate"
      actionLabel={canManage ? 'Add a rate' : undefined}
      onAction={() => navigation.navigate('ExchangeRates')}
    >
      <RowGroup>
        {nonZeroTotals.map(({ label, figure, currency, amount }) => (
          <ListRow
            key={`${currency} ${figure}`}
            icon="swap-horizontal"
            tone="warning"
            title={label}
            subtitle={getCurrencyName(currency)}
            trailing={<Text variant="bodyStrong">{formatMoney(amount, currency)}</Text>}
            onPress={() => scope.openBreakdown(label, { figure, currency })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

import { View } from 'react-native';

import { UnsyncedMarker } from '../../../components';
import { createThemedStyles, Inline, ListRow, Text } from '../../../design-system';
import { formatDayMonth, joinParts } from '../../../utils/format';
import { formatMoney } from '../../../utils/moneyFormat';
import { useSaleActions } from '../hooks/useSaleActions';
import { STAGE_DETAILS } from '../rules/stages';

/**
 * @param {object} props
 * @param {string} [props.figure] Replaces the sale's amount.
 * @param {string} [props.subtitle] Replaces the organization's name.
 */
export function SaleRow({ sale, figure, subtitle = sale.organizationName, ...rowProps }) {
  const styles = useStyles();
  const { openSale } = useSaleActions();
  const { icon, label, tone } = STAGE_DETAILS[sale.stage];

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={sale.title}
      titleLines={2}
      subtitle={joinParts(subtitle, label)}
      trailing={
        <View style={styles.figures}>
          <Inline gap="xs">
            <UnsyncedMarker id={sale.id} />
            <Text variant="bodyStrong" numberOfLines={1} style={styles.amount}>
              {figure ?? formatMoney(sale.amount, sale.currency)}
            </Text>
          </Inline>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {sale.closedAt ? formatDayMonth(sale.closedAt) : `${sale.probability}%`}
          </Text>
        </View>
      }
      onPress={() => openSale(sale)}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(() => ({
  figures: { maxWidth: '45%', alignItems: 'flex-end' },
  amount: { flexShrink: 1 },
}));

import { View } from 'react-native';

import { Text } from '../components/Text';
import { createThemedStyles, useTheme } from '../ThemeProvider';
import { MUTED_OPACITY } from './geometry';

/**
 * An item without a tone stands for the marker line.
 *
 * @param {{items: {label: string, tone?: string, isMuted?: boolean}[]}} props
 */
export function ChartLegend({ items }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.legend}>
      {items.map(({ label, tone, isMuted }) => (
        <View key={label} style={styles.item}>
          <View
            style={[
              tone ? [styles.swatch, { backgroundColor: colors[tone] }] : styles.marker,
              isMuted && styles.muted,
            ]}
          />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  marker: { width: 12, height: 2, backgroundColor: colors.textTertiary },
  muted: { opacity: MUTED_OPACITY },
}));

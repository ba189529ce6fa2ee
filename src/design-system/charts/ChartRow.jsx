import { View } from 'react-native';

import { Text } from '../components/Text';
import { createThemedStyles } from '../ThemeProvider';
import { ChartTarget } from './ChartTarget';

export const TRACK_HEIGHT = 8;

/** One row of a horizontal chart: the label and figure of `item` above its marks. */
export function ChartRow({ item, onPress, children }) {
  const styles = useStyles();

  return (
    <ChartTarget item={item} onPress={onPress} style={styles.row}>
      <View style={styles.labels}>
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.label}>
          {item.label}
        </Text>
        <Text variant="captionStrong">{item.valueLabel}</Text>
      </View>
      {children}
      {item.caption ? (
        <Text variant="caption" color="textTertiary">
          {item.caption}
        </Text>
      ) : null}
    </ChartTarget>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { minHeight: sizes.touchTarget, gap: spacing.xxs, paddingVertical: spacing.xs + 2 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
}));

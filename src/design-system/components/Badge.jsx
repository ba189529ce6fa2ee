import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon, style }) {
  const { tones } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].container }, style]}>
      {icon ? <Icon name={icon} size={14} color={tone} /> : null}
      <Text variant="badge" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));

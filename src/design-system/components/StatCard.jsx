import { createThemedStyles } from '../ThemeProvider';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** A figure with its label; place two or three in an `<Inline align="stretch">`. */
export function StatCard({
  value,
  label,
  icon,
  tone = 'primary',
  valueColor = 'textPrimary',
  onPress,
  style,
}) {
  const styles = useStyles();

  return (
    <Card onPress={onPress} style={[styles.card, style]}>
      {icon ? <IconTile icon={icon} tone={tone} size={30} style={styles.icon} /> : null}
      <Text variant="figure" color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flex: 1, padding: spacing.md, paddingRight: spacing.xs },
  icon: { marginBottom: spacing.sm },
}));

import { Children } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../ThemeProvider';
import { PressableScale } from './PressableScale';

/** A padded surface. With `onPress` the whole card is a button. */
export function Card({ onPress, selected = false, style, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, selected && styles.selected, style];

  return onPress ? (
    <PressableScale onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

export function Divider({ style }) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

/**
 * A card of rows with a line between them. Each line overlaps the row above it and the first
 * is clipped, so a child that renders nothing leaves no gap.
 */
export function RowGroup({ style, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.card, styles.clipped, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.separatedRow}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** One row of a virtualized list, drawn as its slice of a RowGroup. */
export function GroupedRow({ isFirst, isLast, style, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    ...shadows.card,
  },
  padded: { padding: spacing.lg },
  selected: { borderColor: colors.primary },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
  separatedRow: { marginTop: -1, borderTopWidth: 1, borderTopColor: colors.border },
  slice: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  firstSlice: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));

import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../ThemeProvider';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** A filter or a quick choice. Pass `role="radio"` or `"checkbox"` when it holds a form value. */
export function Chip({ label, selected = false, icon, trailingIcon, role = 'button', ...props }) {
  const styles = useStyles();
  const color = selected ? 'primary' : 'textSecondary';
  const stateProps =
    role === 'button' ? { 'aria-selected': selected } : { 'aria-checked': selected };

  return (
    <PressableScale role={role} aria-label={label} style={styles.target} {...stateProps} {...props}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon ? <Icon name={icon} size={16} color={color} /> : null}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon ? <Icon name={trailingIcon} size={16} color={color} /> : null}
      </View>
    </PressableScale>
  );
}

/** Chips on one scrolling line from edge to edge. `bleed` cancels a parent's screen margins. */
export function ChipRow({ bleed = false, style, children }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, bleed && styles.bleed, style]}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.group, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -spacing.screen },
  row: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));

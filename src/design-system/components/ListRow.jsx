import { useRef } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles } from '../ThemeProvider';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const MAX_PRESS_TRAVEL = 16;

/**
 * @param {object} props
 * @param {string} [props.icon] Shorthand for a leading IconTile in `tone`.
 * @param {string} [props.detail] A third line.
 * @param {import('react').ReactNode} [props.trailing] Text or a badge; part of the pressable area.
 * @param {import('react').ReactNode} [props.action] A control of its own, beside the pressable area.
 * @param {boolean} [props.muted] Greys the row, for something that has ended.
 */
export function ListRow({
  title,
  subtitle,
  detail,
  icon,
  tone = 'neutral',
  leading,
  trailing,
  action,
  showChevron = false,
  muted = false,
  selected = false,
  titleColor = muted ? 'textTertiary' : 'textPrimary',
  titleLines = 2,
  subtitleLines = showChevron ? 2 : 1,
  onPress,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const pressStartX = useRef(undefined);
  const secondaryColor = muted ? 'textTertiary' : 'textSecondary';
  const contentStyle = [styles.content, Boolean(action) && styles.contentBeforeAction];

  // A swiped row moves along with the pointer, so the pointer never leaves it to cancel the press.
  function pressUnlessSwiped(event) {
    const isSwipe = Math.abs(event?.nativeEvent?.pageX - pressStartX.current) > MAX_PRESS_TRAVEL;
    pressStartX.current = undefined;
    if (!isSwipe) {
      onPress();
    }
  }

  const content = (
    <>
      {leading ?? (icon ? <IconTile icon={icon} tone={tone} /> : null)}
      <View style={styles.lines}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={titleLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={secondaryColor} numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="caption" color={secondaryColor} numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {typeof trailing === 'string' ? (
        <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.trailingText}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {showChevron ? <Icon name="chevron-right" color="textTertiary" /> : null}
    </>
  );

  return (
    <View style={[styles.row, selected && styles.selected, style]}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={subtitle || detail || trailing ? undefined : title}
          onPressIn={(event) => (pressStartX.current = event.nativeEvent.pageX)}
          onPress={pressUnlessSwiped}
          style={({ pressed }) => [
            contentStyle,
            pressed && styles.pressed,
            pressableProps.disabled && styles.disabled,
          ]}
          {...pressableProps}
        >
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, motion, sizes, spacing }) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  selected: { backgroundColor: colors.primaryContainer },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  contentBeforeAction: { paddingRight: spacing.xs },
  pressed: { backgroundColor: colors.neutralContainer },
  disabled: { opacity: motion.disabledOpacity },
  lines: { flex: 1 },
  trailingText: { maxWidth: '45%' },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
}));

import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../ThemeProvider';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

// In a lower window the large icon would push the action out of sight.
const MIN_HEIGHT_FOR_LARGE_ICON = 700;

/**
 * Says why there is nothing and what to do next. The action is `actionLabel` with `onAction`;
 * further buttons are children. `compact` fits inside a card or a tab.
 */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  compact = false,
  style,
  children,
}) {
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const hasAction = Boolean(actionLabel && onAction);

  return (
    <View style={[styles.state, compact ? styles.compact : styles.regular, style]}>
      {compact || windowHeight < MIN_HEIGHT_FOR_LARGE_ICON ? (
        <IconTile icon={icon} tone={tone} size={52} style={styles.compactIcon} />
      ) : (
        <View style={styles.halo}>
          <IconTile icon={icon} tone={tone} size={88} />
        </View>
      )}
      <Text role="heading" aria-level={2} variant={compact ? 'section' : 'heading'} align="center">
        {title}
      </Text>
      {message ? (
        <Text variant={compact ? 'caption' : 'body'} color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {hasAction || children ? (
        <View style={styles.actions}>
          {hasAction ? (
            <Button
              title={actionLabel}
              icon={actionIcon}
              variant={compact ? 'secondary' : 'primary'}
              size={compact ? 'small' : 'regular'}
              onPress={onAction}
              style={children ? null : styles.action}
            />
          ) : null}
          {children}
        </View>
      ) : null}
    </View>
  );
}

export function ErrorState({
  title = 'This didn’t load',
  message = 'Something went wrong. Please try again.',
  onRetry,
  ...props
}) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      actionLabel="Retry"
      actionIcon="refresh"
      onAction={onRetry}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  state: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  regular: { flexGrow: 1, gap: 6, paddingTop: spacing.lg, paddingBottom: spacing.xxl * 2 },
  compact: { gap: spacing.xs, paddingVertical: spacing.xl },
  compactIcon: { marginBottom: spacing.sm },
  halo: {
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: 42,
  },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
    marginHorizontal: -spacing.lg,
  },
  action: { minWidth: 132 },
}));

import { createThemedStyles } from '../ThemeProvider';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** A round, labelled button for the row under a detail screen's name. */
export function QuickAction({ icon, label, ...pressableProps }) {
  const styles = useStyles();

  return (
    <PressableScale aria-label={label} style={styles.action} {...pressableProps}>
      <IconTile icon={icon} shape="circle" size={48} iconSize={22} />
      <Text
        variant="captionStrong"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // Six fit a 360-point screen; fewer spread out.
  action: { minWidth: 56, maxWidth: 84, flexGrow: 1, alignItems: 'center', gap: spacing.xs },
}));

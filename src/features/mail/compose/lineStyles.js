import { createThemedStyles } from '../../../design-system';

/** The borderless lines at the top of the composer. */
export const useLineStyles = createThemedStyles(({ colors, sizes, spacing, typography }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  label: { minWidth: 28, height: sizes.touchTarget, justifyContent: 'center' },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  input: {
    flexGrow: 1,
    flexBasis: 60,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // The margin cancels the input's basis and the gap before it, so it never starts a row.
  collapsedInput: { flexBasis: 1, marginLeft: -(spacing.xs + 1) },
  subject: { fontFamily: typography.bodyStrong.fontFamily },
  error: { paddingHorizontal: 14, paddingBottom: spacing.sm },
}));

import { View } from 'react-native';

import { createThemedStyles } from '../../../design-system';
import { listPositionRows } from '../sheets';

const TEXT_LINE_WIDTHS = ['45%', '100%', '100%', '90%', '100%', '60%', '35%'];

/** A drawing of the first sheet, with the labels that get an address filled in. */
export function SheetThumbnail({ layout: { sheet, startPosition }, printedCount }) {
  const styles = useStyles();
  const isPrinted = (position) =>
    position >= startPosition && position < startPosition + printedCount;

  return (
    <View aria-hidden style={[styles.page, styles.sheet]}>
      {listPositionRows(sheet).map((positions) => (
        <View key={positions[0]} style={styles.row}>
          {positions.map((position) => (
            <View key={position} style={[styles.label, isPrinted(position) && styles.printed]} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** A drawing of a letter, with its address on the side of the window. */
export function LetterThumbnail({ windowSide }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.page, styles.letter]}>
      <View style={styles.letterhead} />
      <View style={[styles.window, windowSide === 'right' && styles.rightWindow]} />
      {TEXT_LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.textLine, { width }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  page: {
    width: 96,
    height: 136,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 6,
    backgroundColor: colors.background,
  },
  sheet: { gap: spacing.xxs, paddingHorizontal: spacing.xs, paddingVertical: 6 },
  row: { flex: 1, flexDirection: 'row', gap: spacing.xxs },
  label: { flex: 1, borderRadius: 2, backgroundColor: colors.border },
  printed: { backgroundColor: colors.primary },
  letter: { gap: 5, padding: 10 },
  letterhead: { width: '40%', height: 6, borderRadius: 2, backgroundColor: colors.textTertiary },
  window: {
    width: '52%',
    height: 20,
    marginVertical: spacing.sm,
    borderRadius: 3,
    backgroundColor: colors.primary,
  },
  rightWindow: { alignSelf: 'flex-end' },
  textLine: { height: 3, borderRadius: 2, backgroundColor: colors.border },
}));

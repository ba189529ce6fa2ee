import { View } from 'react-native';

import {
  createThemedStyles,
  PressableScale,
  SelectField,
  Sheet,
  Text,
  useDisclosure,
} from '../../../design-system';
import { listPositionRows } from '../sheets';

/** Picks the first free label on a drawing of the sheet. */
export function StartPositionField({ sheetCode, value, onChange, style }) {
  const styles = useStyles();
  const sheet = useDisclosure();

  function choosePosition(position) {
    sheet.close();
    onChange(position);
  }

  return (
    <>
      <SelectField label="Start at" value={`Label ${value}`} onPress={sheet.open} style={style} />
      <Sheet
        visible={sheet.isOpen}
        title="Start at"
        subtitle="On a used sheet, tap the first label that is still there."
        onClose={sheet.close}
      >
        <View role="radiogroup" aria-label="Start at" style={styles.grid}>
          {listPositionRows(sheetCode).map((positions) => (
            <View key={positions[0]} style={styles.row}>
              {positions.map((position) => (
                <PositionCell
                  key={position}
                  position={position}
                  startPosition={value}
                  onPress={() => choosePosition(position)}
                />
              ))}
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}

function PositionCell({ position, startPosition, onPress }) {
  const styles = useStyles();
  const isUsed = position < startPosition;
  const isChecked = position === startPosition;

  return (
    <View style={styles.column}>
      <PressableScale
        role="radio"
        aria-label={`Label ${position}`}
        aria-checked={isChecked}
        onPress={onPress}
        style={[styles.cell, isUsed && styles.used, isChecked && styles.checked]}
      >
        <Text variant="captionStrong" color={isUsed ? 'textTertiary' : 'primary'}>
          {isChecked ? 'Start' : position}
        </Text>
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1 },
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.primaryContainer,
    borderRadius: spacing.sm,
    backgroundColor: colors.primaryContainer,
  },
  used: { borderStyle: 'dashed', borderColor: colors.border, backgroundColor: colors.surface },
  checked: { borderColor: colors.primary },
}));

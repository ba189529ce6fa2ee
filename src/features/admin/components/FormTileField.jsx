import { View } from 'react-native';

import { useFormField } from '../../../components';
import {
  Card,
  createThemedStyles,
  Field,
  IconTile,
  PressableScale,
  useTheme,
} from '../../../design-system';

/** Picks one of `options`, each `{value, label, icon, tone}`, from a grid of icon tiles. */
export function FormTileField({ name, label, options }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const { value, error, setValue } = useFormField(name);

  return (
    <Field label={label} error={error}>
      <Card role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <View key={option.value} style={styles.cell}>
            <PressableScale
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              haptic="selection"
              onPress={() => setValue(option.value)}
              style={[
                styles.tile,
                option.value === value && { borderColor: tones[option.tone].color },
              ]}
            >
              <IconTile icon={option.icon} tone={option.tone} />
            </PressableScale>
          </View>
        ))}
      </Card>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  cell: { width: '16.66%', alignItems: 'center' },
  tile: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.card,
  },
}));

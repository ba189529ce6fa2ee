import { arc, pie } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../components/Text';
import { createThemedStyles, useTheme } from '../ThemeProvider';
import { ChartTarget } from './ChartTarget';

const RADIUS = 76;
const RING_WIDTH = 20;

const layOutSlices = pie()
  .sort(null)
  .padAngle(0.03)
  .value((slice) => slice.value);
const createSlicePath = arc()
  .innerRadius(RADIUS - RING_WIDTH)
  .outerRadius(RADIUS)
  .cornerRadius(4);

/**
 * Shares of a whole, with a row per slice that gives its figure and takes the tap.
 *
 * @param {{slices: {key: string, label: string, valueLabel: string, value: number, tone: string}[], centerFigure: string, centerLabel: string}} props
 */
export function DonutChart({ slices, centerFigure, centerLabel, onPressSlice }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View>
      <View style={styles.ring}>
        <Svg
          width={2 * RADIUS}
          height={2 * RADIUS}
          viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
        >
          {layOutSlices(slices).map((layout) => (
            <Path
              key={layout.data.key}
              d={createSlicePath(layout)}
              fill={colors[layout.data.tone]}
            />
          ))}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.center]}>
          <Text variant="figure" maxFontSizeMultiplier={1.2}>
            {centerFigure}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {centerLabel}
          </Text>
        </View>
      </View>
      {slices.map((slice) => (
        <ChartTarget key={slice.key} item={slice} onPress={onPressSlice} style={styles.row}>
          <View style={[styles.swatch, { backgroundColor: colors[slice.tone] }]} />
          <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.label}>
            {slice.label}
          </Text>
          <Text variant="captionStrong">{slice.valueLabel}</Text>
        </ChartTarget>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  ring: { alignSelf: 'center', marginVertical: spacing.sm },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  label: { flex: 1 },
}));

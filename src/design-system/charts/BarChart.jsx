import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '../components/Text';
import { createThemedStyles, useTheme } from '../ThemeProvider';
import { ChartTarget } from './ChartTarget';
import { findAxisMaximum, MUTED_OPACITY, stackSegments, sumSegments } from './geometry';

const MAX_BARS_PER_ROW = 6;
const SINGLE_ROW_PLOT_HEIGHT = 112;
const WRAPPED_PLOT_HEIGHT = 64;
const MIN_SEGMENT_HEIGHT = 3;
const SEGMENT_GAP = 2;
const MARKER_WIDTH = 1.5;

function splitIntoRows(bars) {
  // Seven bars fit the narrowest phone, so that a week stays on one row.
  if (bars.length <= MAX_BARS_PER_ROW + 1) {
    return [bars];
  }
  const rowCount = Math.ceil(bars.length / MAX_BARS_PER_ROW);
  return Array.from({ length: rowCount }, (_, index) =>
    bars.slice(index * MAX_BARS_PER_ROW, (index + 1) * MAX_BARS_PER_ROW),
  );
}

/**
 * Vertical, optionally stacked bars. A long series wraps into rows on one scale, so that every bar
 * keeps its figure and a full touch target, and a shared image shows them all.
 *
 * @param {{bars: import('./geometry').Bar[], onPressBar?: (bar: object) => void}} props
 */
export function BarChart({ bars, onPressBar }) {
  const styles = useStyles();
  const rows = splitIntoRows(bars);
  const axisMaximum = findAxisMaximum(bars);
  const plotHeight = rows.length > 1 ? WRAPPED_PLOT_HEIGHT : SINGLE_ROW_PLOT_HEIGHT;
  const columnStyle = [styles.column, { width: `${100 / rows[0].length}%` }];

  return (
    <View style={styles.chart}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((bar) => (
            <ChartTarget key={bar.key} item={bar} onPress={onPressBar} style={columnStyle}>
              <Plot bar={bar} axisMaximum={axisMaximum} plotHeight={plotHeight} />
              <ColumnText color="textTertiary">{bar.label}</ColumnText>
            </ChartTarget>
          ))}
        </View>
      ))}
    </View>
  );
}

function ColumnText({ color, style, children }) {
  return (
    <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={style}>
      {children}
    </Text>
  );
}

/** The figure sits on its bar, and covers the marker line where the two meet. */
function Plot({ bar, axisMaximum, plotHeight }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const markerHeight = ((bar.markerValue ?? 0) / axisMaximum) * plotHeight;

  return (
    <View style={[styles.plot, { minHeight: markerHeight + MARKER_WIDTH }]}>
      {markerHeight > 0 ? (
        <View style={[styles.marker, { bottom: markerHeight }]}>
          <Svg width="100%" height={MARKER_WIDTH}>
            <Line
              x1="0"
              x2="100%"
              y1={MARKER_WIDTH / 2}
              y2={MARKER_WIDTH / 2}
              stroke={colors.textTertiary}
              strokeWidth={MARKER_WIDTH}
              strokeDasharray="4 3"
            />
          </Svg>
        </View>
      ) : null}
      <ColumnText color="textSecondary" style={styles.valueLabel}>
        {bar.valueLabel}
      </ColumnText>
      <Segments bar={bar} axisMaximum={axisMaximum} plotHeight={plotHeight} />
    </View>
  );
}

function Segments({ bar, axisMaximum, plotHeight }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const segments = stackSegments(bar.segments, axisMaximum);
  const height = (sumSegments(bar.segments) / axisMaximum) * plotHeight + MIN_SEGMENT_HEIGHT;

  return (
    <View style={styles.segments}>
      <Svg width="100%" height={height}>
        {segments.length === 0 ? (
          <Rect width="100%" height={height} rx={height / 2} fill={colors.border} />
        ) : null}
        {segments.map((segment) => {
          const gap = segment.start > 0 ? SEGMENT_GAP : 0;
          const segmentHeight = Math.max(segment.length * plotHeight - gap, MIN_SEGMENT_HEIGHT);
          return (
            <Rect
              key={segment.index}
              y={height - segment.start * plotHeight - gap - segmentHeight}
              width="100%"
              height={segmentHeight}
              rx={Math.min(6, segmentHeight / 2)}
              fill={colors[segment.tone]}
              opacity={segment.isMuted ? MUTED_OPACITY : 1}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  chart: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  column: { alignItems: 'center', justifyContent: 'flex-end', minHeight: 48 },
  plot: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: spacing.sm,
  },
  marker: { position: 'absolute', left: 0, right: 0 },
  valueLabel: { paddingHorizontal: spacing.xxs, backgroundColor: colors.surface },
  segments: { width: '72%', maxWidth: 46 },
}));

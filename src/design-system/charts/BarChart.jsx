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
              <ColumnText color="textSecondary">{bar.valueLabel}</ColumnText>
              <BarMarks bar={bar} axisMaximum={axisMaximum} plotHeight={plotHeight} />
              <ColumnText color="textTertiary">{bar.label}</ColumnText>
            </ChartTarget>
          ))}
        </View>
      ))}
    </View>
  );
}

function ColumnText({ color, children }) {
  return (
    <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {children}
    </Text>
  );
}

function BarMarks({ bar, axisMaximum, plotHeight }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const segments = stackSegments(bar.segments, axisMaximum);
  const markerHeight = ((bar.markerValue ?? 0) / axisMaximum) * plotHeight;
  const barHeight = (sumSegments(bar.segments) / axisMaximum) * plotHeight;
  const height = Math.max(barHeight, markerHeight) + MIN_SEGMENT_HEIGHT;

  return (
    <View style={styles.marks}>
      <Svg width="100%" height={height}>
        {segments.length === 0 ? (
          <Rect
            x="14%"
            y={height - MIN_SEGMENT_HEIGHT}
            width="72%"
            height={MIN_SEGMENT_HEIGHT}
            rx={1.5}
            fill={colors.border}
          />
        ) : null}
        {segments.map((segment) => {
          const gap = segment.start > 0 ? SEGMENT_GAP : 0;
          const segmentHeight = Math.max(segment.length * plotHeight - gap, MIN_SEGMENT_HEIGHT);
          return (
            <Rect
              key={segment.index}
              x="14%"
              y={height - segment.start * plotHeight - gap - segmentHeight}
              width="72%"
              height={segmentHeight}
              rx={Math.min(6, segmentHeight / 2)}
              fill={colors[segment.tone]}
              opacity={segment.isMuted ? MUTED_OPACITY : 1}
            />
          );
        })}
        {markerHeight > 0 ? (
          <Line
            x1="4%"
            x2="96%"
            y1={height - markerHeight}
            y2={height - markerHeight}
            stroke={colors.textPrimary}
            strokeWidth={1.5}
            strokeDasharray="4 3"
          />
        ) : null}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  chart: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  column: { alignItems: 'center', justifyContent: 'flex-end', minHeight: 48 },
  marks: { width: '100%', maxWidth: 64, marginBottom: spacing.sm },
}));

import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../ThemeProvider';
import { ChartRow, TRACK_HEIGHT } from './ChartRow';
import { findAxisMaximum, formatPercentLength, MUTED_OPACITY, stackSegments } from './geometry';

const MARKER_OVERHANG = 3;
const MARKER_WIDTH = 2;

/**
 * A row per bar, for rankings and progress. A bar may add a `caption` under its track.
 *
 * @param {object} props
 * @param {(import('./geometry').Bar & {caption?: string})[]} props.bars
 * @param {boolean} [props.hasSharedScale] False scales each bar to itself and its marker.
 */
export function HorizontalBarChart({ bars, hasSharedScale = true, onPressBar }) {
  const sharedMaximum = findAxisMaximum(bars);

  return (
    <View>
      {bars.map((bar) => (
        <ChartRow key={bar.key} item={bar} onPress={onPressBar}>
          <Track bar={bar} axisMaximum={hasSharedScale ? sharedMaximum : findAxisMaximum([bar])} />
        </ChartRow>
      ))}
    </View>
  );
}

function Track({ bar, axisMaximum }) {
  const { colors } = useTheme();
  const trackProps = { y: MARKER_OVERHANG, height: TRACK_HEIGHT, rx: TRACK_HEIGHT / 2 };
  const height = TRACK_HEIGHT + 2 * MARKER_OVERHANG;

  // Every segment starts at the axis, and the longest is drawn first, so that only ends are round.
  return (
    <Svg width="100%" height={height}>
      <Rect {...trackProps} width="100%" fill={colors.neutralContainer} />
      {stackSegments(bar.segments, axisMaximum)
        .reverse()
        .map((segment) => (
          <Rect
            key={segment.index}
            {...trackProps}
            width={formatPercentLength(Math.max(segment.start + segment.length, 0.025))}
            fill={colors[segment.tone]}
            opacity={segment.isMuted ? MUTED_OPACITY : 1}
          />
        ))}
      {bar.markerValue > 0 ? (
        <Rect
          x={formatPercentLength(Math.min(bar.markerValue / axisMaximum, 0.993))}
          width={MARKER_WIDTH}
          height={height}
          rx={1}
          fill={colors.textSecondary}
        />
      ) : null}
    </Svg>
  );
}

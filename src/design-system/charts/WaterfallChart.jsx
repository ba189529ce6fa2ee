import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../ThemeProvider';
import { ChartRow } from './ChartRow';
import { formatPercentLength } from './geometry';

const STEP_HEIGHT = 12;
const MIN_STEP_LENGTH = 0.01;

function calculateRanges(steps) {
  let runningTotal = 0;
  return steps.map((step) => {
    const start = step.isTotal ? 0 : runningTotal;
    runningTotal = start + step.value;
    return { low: Math.min(start, runningTotal), high: Math.max(start, runningTotal) };
  });
}

/**
 * Shows how signed changes lead from one total to the next. A step with `isTotal` starts at zero;
 * any other starts where the previous one ended.
 *
 * @param {{steps: {key: string, label: string, valueLabel: string, value: number, tone: string, isTotal?: boolean}[]}} props
 */
export function WaterfallChart({ steps, onPressStep }) {
  const { colors } = useTheme();
  const ranges = calculateRanges(steps);
  const axisMaximum = Math.max(0, ...ranges.map((range) => range.high)) || 1;

  return (
    <View>
      {steps.map((step, index) => {
        const { low, high } = ranges[index];
        const length = high > low ? Math.max((high - low) / axisMaximum, MIN_STEP_LENGTH) : 0;
        return (
          <ChartRow key={step.key} item={step} onPress={onPressStep}>
            <Svg width="100%" height={STEP_HEIGHT}>
              <Rect width="100%" height={STEP_HEIGHT} rx={4} fill={colors.neutralContainer} />
              <Rect
                x={formatPercentLength(Math.min(low / axisMaximum, 1 - length))}
                width={formatPercentLength(length)}
                height={STEP_HEIGHT}
                rx={4}
                fill={colors[step.tone]}
              />
            </Svg>
          </ChartRow>
        );
      })}
    </View>
  );
}

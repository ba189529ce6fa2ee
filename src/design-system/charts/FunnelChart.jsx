import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../ThemeProvider';
import { ChartRow } from './ChartRow';
import { formatPercentLength } from './geometry';

const STEP_HEIGHT = 26;

/**
 * Centred bars that narrow from the first step to the last.
 *
 * @param {{steps: {key: string, label: string, valueLabel: string, value: number, tone: string}[]}} props
 */
export function FunnelChart({ steps, onPressStep }) {
  const { colors, radii } = useTheme();
  const axisMaximum = Math.max(1, ...steps.map((step) => step.value));

  return (
    <View>
      {steps.map((step) => {
        const length = step.value / axisMaximum;
        return (
          <ChartRow key={step.key} item={step} onPress={onPressStep}>
            <Svg width="100%" height={STEP_HEIGHT}>
              <Rect
                width="100%"
                height={STEP_HEIGHT}
                rx={radii.sm}
                fill={colors.neutralContainer}
              />
              <Rect
                x={formatPercentLength((1 - length) / 2)}
                width={formatPercentLength(length)}
                height={STEP_HEIGHT}
                rx={radii.sm}
                fill={colors[step.tone]}
              />
            </Svg>
          </ChartRow>
        );
      })}
    </View>
  );
}

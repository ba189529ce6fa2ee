import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../ThemeProvider';

/** The two overlapping rings on a white tile. */
export function Logo({ size = 56 }) {
  const { colors } = useTheme();

  return (
    <Svg role="img" aria-label="Entente" width={size} height={size} viewBox="0 0 56 56">
      <Rect width={56} height={56} rx={16} fill={colors.onBrand} />
      <Circle cx={34} cy={28} r={9.5} fill="none" stroke={colors.brandLight} strokeWidth={3} />
      <Circle cx={22} cy={28} r={9.5} fill="none" stroke={colors.brand} strokeWidth={3} />
    </Svg>
  );
}

/** Fills its parent with the brand gradient. Text on it uses the colour `onBrand`. */
export function BrandGradient() {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="brandGradient" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.brandGradientStart} />
          <Stop offset="1" stopColor={colors.brandGradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#brandGradient)" />
    </Svg>
  );
}

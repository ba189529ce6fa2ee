import { darkColors, lightColors, TONES } from './tokens/colors';
import { motion } from './tokens/motion';
import { darkShadows, lightShadows } from './tokens/shadows';
import { radii, sizes, spacing } from './tokens/spacing';
import { fonts, typography } from './tokens/typography';

function createTheme({ isDark, colors, shadows }) {
  const tones = Object.fromEntries(
    TONES.map((tone) => [tone, { color: colors[tone], container: colors[`${tone}Container`] }]),
  );
  return { isDark, colors, tones, shadows, fonts, typography, spacing, radii, sizes, motion };
}

export const lightTheme = createTheme({
  isDark: false,
  colors: lightColors,
  shadows: lightShadows,
});

export const darkTheme = createTheme({ isDark: true, colors: darkColors, shadows: darkShadows });

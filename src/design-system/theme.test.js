import { darkTheme, lightTheme } from './theme';
import { TONES } from './tokens/colors';

const MIN_TEXT_CONTRAST = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...['textPrimary', 'textSecondary', 'textTertiary', ...TONES].flatMap((foreground) => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ...TONES.map((tone) => [tone, `${tone}Container`]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ['onBrand', 'brandGradientStart'],
];

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('every text colour of the %s theme has a contrast of 4.5', (_name, { colors }) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([foreground, background]) =>
      calculateContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});

import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const textFontUrls = import.meta.glob('../../assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** Registers each font under its file name, which is the family name that phones use. */
export async function loadFonts() {
  const fonts = [
    ...Object.entries(textFontUrls).map(([filePath, url]) => [
      filePath.match(/([^/]+)\.ttf$/)[1],
      url,
    ]),
    ['MaterialDesignIcons', iconFontUrl],
  ];
  // The view capture embeds only the fonts that a style sheet declares.
  const styleElement = document.createElement('style');
  styleElement.textContent = fonts
    .map(([family, url]) => `@font-face { font-family: '${family}'; src: url('${url}'); }`)
    .join('\n');
  document.head.append(styleElement);
  await Promise.all(fonts.map(([family]) => document.fonts.load(`1em '${family}'`)));
}

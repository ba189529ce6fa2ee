import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const textFontUrls = import.meta.glob('../../assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** Registers each font under its file name, which is the family name that phones use. */
export async function loadFonts() {
  const fontFaces = Object.entries(textFontUrls).map(
    ([filePath, url]) => new FontFace(filePath.match(/([^/]+)\.ttf$/)[1], `url(${url})`),
  );
  fontFaces.push(new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`));
  fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map((fontFace) => fontFace.load()));
}

import { createThemedStyles, lightTheme } from '../../design-system';
import { usePlatform } from '../../platform';
import { useOpenUrl } from '../useOpenUrl';

const OPENABLE_URL_PATTERN = /^(https?|mailto|tel):/i;

/** Mail assumes a white page, so the document takes the light theme's colours in dark mode too. */
function buildDocument(html, allowsRemoteImages) {
  const { colors } = lightTheme;
  const imageSources = allowsRemoteImages ? 'data: https: http:' : 'data:';
  const body = allowsRemoteImages ? html.replaceAll(' data-remote-src="', ' src="') : html;
  return `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src ${imageSources}">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
body { margin: 16px; font: 15px/1.45 system-ui, sans-serif; overflow-wrap: break-word; color: ${colors.textPrimary}; background: ${colors.surface}; }
a { color: ${colors.primary}; }
p { margin: 0; }
img { max-width: 100%; height: auto; }
pre { white-space: pre-wrap; }
</style></head><body>${body}</body></html>`;
}

/** Shows HTML that the server has sanitized, without scripts. It fills its parent. */
export function HtmlView({ label, html, allowsRemoteImages = false }) {
  const { WebView } = usePlatform();
  const styles = useStyles();
  const openUrl = useOpenUrl();

  return (
    <WebView
      accessibilityLabel={label}
      html={buildDocument(html, allowsRemoteImages)}
      onOpenLink={(url) => OPENABLE_URL_PATTERN.test(url) && openUrl(url)}
      style={styles.page}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  page: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: lightTheme.colors.surface,
  },
}));

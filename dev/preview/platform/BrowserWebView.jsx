import { View } from 'react-native';

/** @param {import('../../../src/platform').WebViewProps} props */
export function BrowserWebView({ url, html, onOpenLink, onLoadEnd, accessibilityLabel, style }) {
  const showsMarkup = html !== undefined;

  function handleLinkClick(event) {
    const link = event.target.closest('a[href]');
    if (link) {
      event.preventDefault();
      onOpenLink?.(link.href);
    }
  }

  function handleLoad(event) {
    if (showsMarkup) {
      event.currentTarget.contentDocument.addEventListener('click', handleLinkClick);
    }
    onLoadEnd?.();
  }

  // Markup gets the preview's origin but no scripts; a page gets scripts but no origin.
  return (
    <View style={style}>
      <iframe
        className="stand-in-web-view"
        title={accessibilityLabel}
        sandbox={showsMarkup ? 'allow-same-origin' : 'allow-scripts allow-forms'}
        src={showsMarkup ? undefined : url}
        srcDoc={html}
        referrerPolicy="no-referrer"
        onLoad={handleLoad}
      />
    </View>
  );
}

import { View } from 'react-native';
import { WebView } from 'react-native-webview';

// The library opens a URL outside this list in another app, without asking the component.
const ALL_ORIGINS = ['*'];

/** @param {import('../index').WebViewProps} props */
export function NativeWebView({
  url,
  html,
  onOpenLink,
  onLoadEnd,
  onError,
  accessibilityLabel,
  style,
}) {
  const showsMarkup = html !== undefined;

  function shouldStartLoad(request) {
    if (request.url.startsWith('about:') || (!showsMarkup && /^https?:/.test(request.url))) {
      return true;
    }
    if (request.isTopFrame !== false) {
      onOpenLink?.(request.url);
    }
    return false;
  }

  return (
    <View style={style}>
      <WebView
        accessibilityLabel={accessibilityLabel}
        source={showsMarkup ? { html } : { uri: url }}
        javaScriptEnabled={!showsMarkup}
        originWhitelist={ALL_ORIGINS}
        setSupportMultipleWindows={false}
        allowsLinkPreview={false}
        allowsBackForwardNavigationGestures={!showsMarkup}
        onShouldStartLoadWithRequest={shouldStartLoad}
        onLoadEnd={() => onLoadEnd?.()}
        onError={() => onError?.()}
      />
    </View>
  );
}

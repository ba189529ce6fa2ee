import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useOpenUrl } from '../../../components';
import {
  Button,
  createThemedStyles,
  EmptyState,
  Header,
  IconButton,
  Screen,
  useBottomInset,
  useTheme,
} from '../../../design-system';
import { usePlatform } from '../../../platform';
import { getHost } from '../urlTemplate';

// A page may start a call or an e-mail, but no other app.
const EXTERNAL_SCHEME_PATTERN = /^(mailto|tel):/i;

/** Shows the route's `url` in the app. No entente:// link leads here. */
export function WebPageScreen({ route }) {
  const { url, title } = route.params;
  const { WebView } = usePlatform();
  const { colors } = useTheme();
  const styles = useStyles();
  const marginBottom = useBottomInset();
  const openUrl = useOpenUrl();
  const [status, setStatus] = useState('loading');
  const openInBrowser = () => openUrl(url);

  function openPageLink(linkUrl) {
    if (EXTERNAL_SCHEME_PATTERN.test(linkUrl)) {
      openUrl(linkUrl);
    }
  }

  return (
    <Screen>
      <Header
        title={title}
        subtitle={getHost(url)}
        actions={<IconButton icon="open-in-new" label="Open in browser" onPress={openInBrowser} />}
      />
      {status === 'failed' ? (
        <EmptyState
          icon="web-off"
          tone="neutral"
          title="This page didn't load"
          message="It may need your company's network, or work only in your browser."
          actionLabel="Try again"
          onAction={() => setStatus('loading')}
        >
          <Button title="Use browser" variant="secondary" onPress={openInBrowser} />
        </EmptyState>
      ) : (
        <View style={[styles.page, { marginBottom }]}>
          <WebView
            url={url}
            accessibilityLabel={title}
            style={styles.page}
            onOpenLink={openPageLink}
            onError={() => setStatus('failed')}
            onLoadEnd={() => setStatus((current) => (current === 'failed' ? current : 'loaded'))}
          />
          {status === 'loading' ? (
            <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.spinner} />
          ) : null}
        </View>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  page: { flex: 1 },
  spinner: { position: 'absolute', top: spacing.xxl, alignSelf: 'center' },
}));

import { useRef } from 'react';
import { View } from 'react-native';

import { showErrorToast } from '../../../../components';
import { Card, createThemedStyles, IconButton, Text } from '../../../../design-system';
import { usePlatform } from '../../../../platform';

/**
 * A chart with a button that shares it as an image. The image holds `title` and `subtitle`, so that
 * it makes sense outside the app. `header` replaces both on screen and in the image.
 */
export function ChartCard({ title, subtitle, header, emptyMessage, children }) {
  const styles = useStyles();
  const { share, viewCapture } = usePlatform();
  const imageRef = useRef(null);

  async function shareImage() {
    try {
      await share.shareFile(await viewCapture.captureView(imageRef, { name: `${title}.png` }));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <View>
      <View ref={imageRef} collapsable={false} style={styles.image}>
        <Card style={styles.card}>
          <View style={styles.header}>
            {header ?? (
              <>
                <Text role="heading" aria-level={2} variant="section">
                  {title}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              </>
            )}
          </View>
          {emptyMessage ? (
            <Text color="textSecondary" align="center" style={styles.empty}>
              {emptyMessage}
            </Text>
          ) : (
            children
          )}
        </Card>
      </View>
      {emptyMessage ? null : (
        <IconButton
          variant="plain"
          icon="share-variant-outline"
          label={`Share ${title} as an image`}
          onPress={shareImage}
          style={styles.shareButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  image: { backgroundColor: colors.background },
  card: { gap: spacing.sm },
  header: { paddingRight: spacing.xxl },
  empty: { paddingVertical: spacing.xl },
  shareButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));

import { useRef } from 'react';
import { View } from 'react-native';

import { showErrorToast } from '../../../../components';
import { Card, createThemedStyles, IconButton, Text } from '../../../../design-system';
import { usePlatform } from '../../../../platform';
import { useExport } from '../../../exports';

/**
 * A chart with a button that shares it as an image. The image holds `title` and `subtitle`, so that
 * it makes sense outside the app. `header` replaces both on screen and in the image. An ExportTable
 * in `table` adds a button that exports it.
 */
export function ChartCard({ title, subtitle, header, table, emptyMessage, children }) {
  const styles = useStyles();
  const { share, viewCapture } = usePlatform();
  const openExport = useExport();
  const imageRef = useRef(null);
  const besideButtons = table ? styles.headerWithExport : styles.header;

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
          {header ? (
            <View style={besideButtons}>{header}</View>
          ) : (
            <View>
              <Text role="heading" aria-level={2} variant="section" style={besideButtons}>
                {title}
              </Text>
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            </View>
          )}
          {emptyMessage ? (
            <Text color="textSecondary" align="center" style={styles.empty}>
              {emptyMessage}
            </Text>
          ) : (
            children
          )}
        </Card>
      </View>
      {table && !emptyMessage ? (
        <IconButton
          variant="plain"
          icon="file-excel-outline"
          label={`Export ${title} to Excel`}
          onPress={() => openExport({ name: title, table, format: 'xlsx' })}
          style={styles.exportButton}
        />
      ) : null}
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

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  image: { backgroundColor: colors.background },
  card: { gap: spacing.sm },
  header: { paddingRight: spacing.xxl },
  headerWithExport: { paddingRight: spacing.xxl + sizes.touchTarget },
  empty: { paddingVertical: spacing.xl },
  exportButton: { position: 'absolute', top: spacing.xs, right: spacing.xs + sizes.touchTarget },
  shareButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));

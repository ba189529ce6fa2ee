import { View } from 'react-native';

import { RouteRow } from '../../../components';
import { Banner, createThemedStyles, RowGroup, Skeleton, Text } from '../../../design-system';
import { formatCount, formatNumber } from '../../../utils/format';
import { countSheets } from '../sheets';
import { LetterThumbnail, SheetThumbnail } from './thumbnails';

/** Shows the outcome of `check`, the query of `options.request`: a sample, and who is skipped. */
export function CheckCard({ check, options }) {
  const styles = useStyles();

  if (check.error) {
    return check.error.isNetworkError ? (
      <Banner tone="warning" icon="cloud-off-outline" message="Making a PDF needs a connection." />
    ) : (
      <Banner
        tone="danger"
        message={check.error.message}
        actionLabel="Retry"
        onAction={check.refetch}
      />
    );
  }
  if (!check.currentData) {
    return (
      <View accessible role="progressbar" aria-label="Loading">
        <Skeleton height={168} style={styles.skeleton} />
      </View>
    );
  }

  const { printableCount, skippedCount, sampleLines } = check.currentData;
  return (
    <RowGroup>
      <View style={styles.sample}>
        {options.kind === 'label' ? (
          <SheetThumbnail layout={options.layout} printedCount={printableCount} />
        ) : (
          <LetterThumbnail windowSide={options.layout.windowSide} />
        )}
        <View style={styles.lines}>
          <Text variant="figure">{formatCount(printableCount, options.kind)}</Text>
          <Text variant="caption" color="textSecondary">
            {describeOutcome(check.currentData, options)}
          </Text>
          {sampleLines.length > 0 ? (
            <View style={styles.address}>
              <Text variant="caption">{sampleLines.join('\n')}</Text>
            </View>
          ) : null}
        </View>
      </View>
      {skippedCount > 0 ? (
        <RouteRow
          icon="map-marker-alert-outline"
          tone="warning"
          title={`${formatNumber(skippedCount)} skipped`}
          subtitle="See who and why"
          route="PrintoutSkips"
          params={{ request: options.request }}
        />
      ) : null}
    </RowGroup>
  );
}

function describeOutcome({ printableCount, skippedCount }, { kind, layout }) {
  if (printableCount === 0) {
    return skippedCount > 0
      ? 'No one here has an address that can be printed.'
      : 'There is no one in this selection. Choose other recipients.';
  }
  if (kind === 'letter') {
    return 'On your letterhead';
  }
  const sheetCount = countSheets(layout.sheet, layout.startPosition, printableCount);
  return `On ${formatCount(sheetCount, 'sheet')}`;
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  skeleton: { borderRadius: radii.card },
  sample: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  lines: { flex: 1 },
  address: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.neutralContainer,
  },
}));

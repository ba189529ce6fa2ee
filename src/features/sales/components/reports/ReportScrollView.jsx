import { QueryErrorState } from '../../../../components';
import {
  Banner,
  Card,
  createThemedStyles,
  Inline,
  ScreenScrollView,
  Skeleton,
  SkeletonList,
  Stack,
} from '../../../../design-system';
import { useOutbox, useRefresh } from '../../../../sync';
import { formatDateTime } from '../../../../utils/format';

const SKELETON_BAR_HEIGHTS = [112, 84, 96, 56, 72, 40];
const OFFLINE_MESSAGE =
  'These figures need a connection. The pipeline, monitor and list work offline.';

/** Calls `children(report)` once `query`, a stored server query, has data for its argument. */
export function ReportScrollView({ query, offlineMessage = OFFLINE_MESSAGE, children }) {
  const styles = useStyles();
  const { refreshing, onRefresh } = useRefresh();
  const hasUnsyncedSales = useOutbox().some(({ entity }) => entity === 'sales');

  async function refreshReport() {
    await onRefresh();
    query.refetch();
  }

  function renderContent() {
    if (query.currentData) {
      return children(query.currentData);
    }
    if (query.error) {
      return <QueryErrorState query={query} offlineMessage={offlineMessage} />;
    }
    return <ReportSkeleton />;
  }

  return (
    <ScreenScrollView
      refreshing={refreshing}
      onRefresh={refreshReport}
      contentContainerStyle={styles.content}
    >
      {query.currentData && query.storedAt ? (
        <Banner
          icon="history"
          message={`Saved figures: ${formatDateTime(query.storedAt)}.${
            hasUnsyncedSales ? ' Your latest changes aren’t in them.' : ''
          }`}
        />
      ) : null}
      {renderContent()}
    </ScreenScrollView>
  );
}

function ReportSkeleton() {
  const styles = useStyles();

  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      <Card>
        <Stack gap="sm">
          <Skeleton width="40%" height={12} />
          <Skeleton width="55%" height={26} />
          <Inline gap="md" align="flex-end" style={styles.bars}>
            {SKELETON_BAR_HEIGHTS.map((height) => (
              <Skeleton key={height} height={height} style={styles.bar} />
            ))}
          </Inline>
        </Stack>
      </Card>
      <Inline>
        {[0, 1, 2].map((index) => (
          <Card key={index} style={styles.tile}>
            <Skeleton width="70%" height={20} />
            <Skeleton height={10} />
          </Card>
        ))}
      </Inline>
      <SkeletonList rowCount={2} />
    </Stack>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingTop: spacing.xs },
  bars: { marginTop: spacing.lg },
  bar: { flex: 1, width: undefined },
  tile: { flex: 1, gap: spacing.sm },
}));

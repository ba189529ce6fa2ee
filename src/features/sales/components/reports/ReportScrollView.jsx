import { QueryErrorState } from '../../../../components';
import {
  Banner,
  createThemedStyles,
  Inline,
  ScreenScrollView,
  Skeleton,
} from '../../../../design-system';
import { useOutbox, useRefresh } from '../../../../sync';
import { formatDateTime } from '../../../../utils/format';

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
    <>
      <Skeleton height={260} style={styles.skeleton} />
      <Inline accessible role="progressbar" aria-label="Loading">
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} height={72} style={[styles.skeleton, styles.tile]} />
        ))}
      </Inline>
      <Skeleton height={160} style={styles.skeleton} />
    </>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  content: { paddingTop: spacing.xs },
  skeleton: { borderRadius: radii.card },
  tile: { flex: 1, width: undefined },
}));

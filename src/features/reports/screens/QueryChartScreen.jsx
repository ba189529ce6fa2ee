import { OfflineBanner } from '../../../components';
import { createThemedStyles, Header, Screen } from '../../../design-system';
import { QueryView } from '../views/QueryView';

/** Route parameters: a `selection` and its `name`. */
export function QueryChartScreen({ route }) {
  const styles = useStyles();

  return (
    <Screen>
      <Header title="Chart" />
      <OfflineBanner style={styles.banner} />
      <QueryView given={route.params} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.xs },
}));

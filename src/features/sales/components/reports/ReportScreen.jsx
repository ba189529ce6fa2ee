import { useNavigation } from '@react-navigation/native';

import { OfflineBanner } from '../../../../components';
import { ChipRow, createThemedStyles, Header, Screen } from '../../../../design-system';
import { OwnerChip } from '../FilterChips';
import { PeriodChip } from './PeriodChip';
import { ReportScrollView } from './ReportScrollView';

/** A pushed report with its period and owner chips. The route parameter `ownerId` holds the owner. */
export function ReportScreen({ title, scope, query, children }) {
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <Screen>
      <Header title={title} />
      <OfflineBanner style={styles.banner} />
      <ChipRow>
        <PeriodChip scope={scope} />
        <OwnerChip
          ownerId={scope.params.ownerId ?? null}
          onChange={(ownerId) => navigation.setParams({ ownerId })}
        />
      </ChipRow>
      <ReportScrollView query={query}>{children}</ReportScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.xs },
}));

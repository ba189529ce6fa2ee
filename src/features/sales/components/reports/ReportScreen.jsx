import { useNavigation } from '@react-navigation/native';

import { OfflineBanner } from '../../../../components';
import { ChipRow, createThemedStyles, Header, IconButton, Screen } from '../../../../design-system';
import { useReportExport } from '../../hooks/useReportExport';
import { OwnerChip } from '../FilterChips';
import { PeriodChip } from './PeriodChip';
import { ReportScrollView } from './ReportScrollView';

/** A pushed report with its period and owner chips. The route parameter `ownerId` holds the owner. */
export function ReportScreen({ title, scope, query, buildTable, children }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const exportReport = useReportExport(title, scope, buildTable);

  return (
    <Screen>
      <Header
        title={title}
        actions={
          <IconButton
            icon="tray-arrow-up"
            label="Export"
            disabled={!query.currentData}
            onPress={() => exportReport(query.currentData)}
          />
        }
      />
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

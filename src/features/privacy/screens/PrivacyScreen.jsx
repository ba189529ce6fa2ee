import { OfflineNotice } from '../../../components';
import { Header, Screen, ScreenScrollView, Section } from '../../../design-system';
import { ErasureLog } from '../components/ErasureLog';
import { ExportCard } from '../components/ExportCard';
import { PeopleSearch } from '../components/PeopleSearch';
import { useErasures } from '../queries';

export function PrivacyScreen() {
  // An erasure removes finished exports, so the card starts afresh.
  const latestErasureId = useErasures().data?.[0]?.id;

  return (
    <Screen>
      <Header title="Privacy and data" />
      <ScreenScrollView>
        <OfflineNotice message="Exporting and erasing need a connection." />
        <Section title="One person">
          <PeopleSearch />
        </Section>
        <Section title="The whole workspace">
          <ExportCard
            key={latestErasureId}
            path="/workspace-exports"
            icon="database-export-outline"
            title="Take everything with you"
            description="One ZIP file with every record and file. Passwords and your colleagues’ private records are left out."
            actionLabel="Export workspace"
          />
        </Section>
        <Section title="Erasures">
          <ErasureLog />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

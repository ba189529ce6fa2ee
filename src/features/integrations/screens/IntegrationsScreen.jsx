import { OfflineBanner, usePickFile } from '../../../components';
import {
  ActionSheet,
  Badge,
  Header,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  SelectSheet,
  useDisclosure,
} from '../../../design-system';
import { useAllRecords } from '../../../sync';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { useExport } from '../../exports';
import { WordTemplatesRow } from '../../word';
import { useLiveLinks } from '../queries';

const EXPORT_LISTS = {
  ...RECORD_KINDS,
  activity: { title: 'Activities', icon: 'calendar-outline', tone: 'warning' },
};

export function IntegrationsScreen({ navigation }) {
  const links = useLiveLinks().data?.items;
  const savedQueries = useAllRecords('queries');
  const querySheet = useDisclosure();
  const exportSheet = useDisclosure();
  const openExport = useExport();
  const pickCalendarFile = usePickFile(['ics'], (file) =>
    navigation.navigate('CalendarFile', { file }),
  );
  const hasLink = (queryId) => links?.some((link) => link.queryId === queryId);
  const linkedQueryCount = links?.filter((link) => link.queryId).length;

  return (
    <Screen>
      <Header title="Integrations" />
      <ScreenScrollView>
        <OfflineBanner />
        <Section title="Mail">
          <RowGroup>
            <IntegrationRow
              icon="email-sync-outline"
              tone="primary"
              title="Outlook, Gmail and others"
              subtitle="File mail by Bcc or from a mailbox"
              onPress={() => navigation.navigate('MailSettings')}
            />
          </RowGroup>
        </Section>
        <Section title="Calendar">
          <RowGroup>
            <IntegrationRow
              icon="calendar-sync-outline"
              tone="primary"
              title="Calendar feed"
              subtitle="Your planner in any calendar"
              trailing={links ? <StatusBadge isOn={hasLink(null)} /> : null}
              onPress={() => navigation.navigate('LiveLink')}
            />
            <IntegrationRow
              icon="calendar-import-outline"
              tone="warning"
              title="Open an invitation"
              subtitle="Turn an .ics file into a meeting"
              onPress={pickCalendarFile}
            />
          </RowGroup>
        </Section>
        <Section title="Spreadsheets">
          <RowGroup>
            <IntegrationRow
              icon="table-refresh"
              tone="success"
              title="Live links"
              subtitle="Queries that Excel refreshes"
              trailing={
                links ? (
                  <StatusBadge isOn={linkedQueryCount > 0} onLabel={`${linkedQueryCount} on`} />
                ) : null
              }
              onPress={
                savedQueries.length > 0 ? querySheet.open : () => navigation.navigate('Queries')
              }
            />
            <IntegrationRow
              icon="tray-arrow-up"
              tone="success"
              title="Export"
              subtitle="Edit in Excel, then import it again"
              onPress={exportSheet.open}
            />
            <IntegrationRow
              icon="tray-arrow-down"
              tone="success"
              title="Import"
              subtitle="From Excel, CSV or another CRM"
              onPress={() => navigation.navigate('Imports')}
            />
          </RowGroup>
        </Section>
        <Section title="Word and address books">
          <RowGroup>
            <WordTemplatesRow />
            <IntegrationRow
              icon="card-account-details-outline"
              tone="info"
              title="Contacts as vCard"
              subtitle="For your phone, Outlook or Google"
              onPress={() =>
                openExport({ name: 'Contacts', selection: { entity: 'contact' }, format: 'vcf' })
              }
            />
          </RowGroup>
        </Section>
      </ScreenScrollView>
      <SelectSheet
        visible={querySheet.isOpen}
        title="Live link for which query?"
        options={savedQueries.map(({ id, name, entity }) => ({
          value: id,
          label: name,
          description: hasLink(id) ? 'Link is on' : 'Link is off',
          icon: RECORD_KINDS[entity].icon,
          tone: hasLink(id) ? 'success' : 'neutral',
        }))}
        value={null}
        onChange={(queryId) => navigation.navigate('LiveLink', { queryId })}
        onClose={querySheet.close}
      />
      <ActionSheet
        visible={exportSheet.isOpen}
        title="Export all"
        subtitle="To export a part, filter a list or make a query."
        actions={Object.entries(EXPORT_LISTS).map(([entity, { title, icon, tone }]) => ({
          label: title,
          icon,
          tone,
          onPress: () => openExport({ name: title, selection: { entity } }),
        }))}
        onClose={exportSheet.close}
      />
    </Screen>
  );
}

function IntegrationRow(props) {
  return <ListRow subtitleLines={2} showChevron {...props} />;
}

function StatusBadge({ isOn, onLabel = 'On' }) {
  return <Badge label={isOn ? onLabel : 'Off'} tone={isOn ? 'success' : 'neutral'} />;
}

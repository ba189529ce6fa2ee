import { StyleSheet } from 'react-native';

import { OfflineBanner, PagedList, RouteRow, usePickFile } from '../../../components';
import {
  Badge,
  Button,
  Card,
  Header,
  IconTile,
  Inline,
  Screen,
  SectionHeader,
  Stack,
  Text,
} from '../../../design-system';
import { useAllRecords, useCurrentUser, useIsOnline } from '../../../sync';
import { formatDateTime, joinParts } from '../../../utils/format';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { describeCounts } from '../descriptions';
import { IMPORT_EXTENSIONS } from '../fileTypes';
import { useImports } from '../queries';

const SOURCE_NAMES = [
  'Excel',
  'CSV',
  'vCard',
  'Outlook',
  'Google',
  'HubSpot',
  'Pipedrive',
  'Salesforce',
];

const BADGES_BY_STATUS = {
  running: { label: 'Running', tone: 'primary' },
  failed: { label: 'Stopped', tone: 'danger' },
};

/** The route parameter `entity` tells what the file holds. Without it, the headers decide. */
export function ImportsScreen({ navigation, route }) {
  const entity = route.params?.entity;
  const query = useImports();
  const users = useAllRecords('users');
  const currentUser = useCurrentUser();
  const pickFile = usePickFile(IMPORT_EXTENSIONS, (file) =>
    navigation.navigate('ImportColumns', { file, entity }),
  );

  function renderImport(item) {
    const { icon, tone } = RECORD_KINDS[item.entity];
    const colleague = users.find(({ id }) => id === item.userId && id !== currentUser.id);
    const badge = BADGES_BY_STATUS[item.status];
    return (
      <RouteRow
        icon={icon}
        tone={tone}
        title={item.fileName}
        subtitle={describeCounts(item)}
        detail={joinParts(formatDateTime(item.createdAt), colleague?.name)}
        trailing={badge ? <Badge {...badge} /> : null}
        route="ImportDetail"
        params={{ id: item.id }}
      />
    );
  }

  return (
    <Screen>
      <Header title="Import" />
      <PagedList
        query={query}
        items={query.data?.items ?? []}
        renderRow={renderImport}
        header={
          <>
            <OfflineBanner />
            <StartCard entity={entity} onPickFile={pickFile} />
            <SectionHeader title="Earlier imports" style={styles.historyTitle} />
          </>
        }
        emptyState={<Text color="textSecondary">Nothing has been imported yet.</Text>}
      />
    </Screen>
  );
}

function StartCard({ entity, onPickFile }) {
  const isOnline = useIsOnline();

  return (
    <Card>
      <Stack gap="md">
        <IconTile icon="tray-arrow-down" size={52} />
        <Stack gap="xs">
          <Text role="heading" aria-level={2} variant="heading">
            Bring in your {entity ? RECORD_KINDS[entity].entity : 'relations and sales'}
          </Text>
          <Text color="textSecondary">
            You see what will change before anything is saved. What you already have is updated,
            never duplicated.
          </Text>
        </Stack>
        <Inline wrap gap="xs">
          {SOURCE_NAMES.map((name) => (
            <Badge key={name} label={name} />
          ))}
        </Inline>
        <Button
          title="Choose a file"
          icon="folder-open-outline"
          disabled={!isOnline}
          onPress={onPickFile}
        />
        <Text variant="caption" color="textTertiary" align="center">
          Up to 5 MB and 10,000 rows
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ historyTitle: { marginTop: 8 } });

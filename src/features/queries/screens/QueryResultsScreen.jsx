import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { OfflineBanner, RecordFallback, useDeleteRecord } from '../../../components';
import {
  ActionSheet,
  Badge,
  Button,
  Card,
  Header,
  IconButton,
  IconTile,
  Inline,
  Screen,
  ScreenFooter,
  Stack,
  Text,
  useDisclosure,
} from '../../../design-system';
import { Extensions } from '../../../extensions';
import { useCurrentUser, useIsOnline, useIsReadOnly, useRecord } from '../../../sync';
import { formatCount } from '../../../utils/format';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { useExport } from '../../exports';
import { ResultList } from '../components/ResultList';
import { useQueryResults } from '../queries';
import { canEditQuery } from '../schema';
import { useCriteriaDescriptions } from '../useCriteriaDescriptions';

/** Route parameters: the `id` of a saved query, or an unsaved `selection` and optionally a `name`. */
export function QueryResultsScreen({ route }) {
  const { id, selection, name } = route.params;
  const savedQuery = useRecord('queries', id);

  if (selection) {
    return (
      <QueryResults
        query={null}
        name={name ?? RECORD_KINDS[selection.entity].title}
        selection={selection}
      />
    );
  }
  if (!savedQuery.data) {
    return <RecordFallback entity="queries" query={savedQuery} title="Query" noun="query" />;
  }
  const { entity, criteria } = savedQuery.data;
  return (
    <QueryResults
      query={savedQuery.data}
      name={savedQuery.data.name}
      selection={{ entity, criteria }}
    />
  );
}

function QueryResults({ query, name, selection }) {
  const isOnline = useIsOnline();
  const openExport = useExport();
  const actionSheet = useDisclosure();
  const results = useQueryResults(selection);
  const totalCount = results.firstPage?.totalCount;

  return (
    <Screen>
      <Header title="Results" actions={query ? <QueryButtons query={query} /> : null} />
      <ResultList
        entity={selection.entity}
        results={results}
        header={
          <>
            <OfflineBanner />
            <ResultSummary name={name} selection={selection} totalCount={totalCount} />
          </>
        }
      />
      <ScreenFooter style={styles.footer}>
        <Button
          title="Export"
          icon="tray-arrow-up"
          variant="secondary"
          disabled={!isOnline || !totalCount}
          onPress={() => openExport({ name, selection })}
          style={styles.fill}
        />
        <Button
          title="Use for…"
          disabled={!isOnline || totalCount === undefined}
          onPress={actionSheet.open}
          style={styles.fill}
        />
      </ScreenFooter>
      <ActionSheet
        visible={actionSheet.isOpen}
        title="Use these results for"
        onClose={actionSheet.close}
      >
        <Extensions
          name="queryActions"
          query={query}
          title={name}
          selection={selection}
          totalCount={totalCount}
          onClose={actionSheet.close}
        />
      </ActionSheet>
    </Screen>
  );
}

function ResultSummary({ name, selection, totalCount }) {
  const { icon, tone, noun, title } = RECORD_KINDS[selection.entity];
  const descriptions = useCriteriaDescriptions(selection);

  return (
    <Card>
      <Stack gap="md">
        <Inline gap="md">
          <IconTile icon={icon} tone={tone} size={48} />
          <Stack gap="xxs" style={styles.fill}>
            <Text role="heading" aria-level={2} variant="section" numberOfLines={2}>
              {name}
            </Text>
            <Text color="textSecondary">
              {totalCount === undefined ? title : formatCount(totalCount, noun)}
            </Text>
          </Stack>
        </Inline>
        {descriptions.length > 0 ? (
          <Inline wrap gap="xs">
            {descriptions.map((description, index) => (
              <Badge key={index} label={description} />
            ))}
          </Inline>
        ) : null}
      </Stack>
    </Card>
  );
}

function QueryButtons({ query }) {
  const navigation = useNavigation();
  const canEdit = canEditQuery(useCurrentUser(), query);
  const isReadOnly = useIsReadOnly();
  const menu = useDisclosure();
  const deleteWithUndo = useDeleteRecord('queries');
  const copyValues = {
    name: `Copy of ${query.name}`,
    entity: query.entity,
    criteria: query.criteria,
  };

  async function deleteQuery() {
    if (await deleteWithUndo(query, 'Query deleted')) {
      navigation.goBack();
    }
  }

  return isReadOnly ? null : (
    <>
      {canEdit ? (
        <IconButton
          icon="pencil-outline"
          label="Edit"
          onPress={() => navigation.navigate('QueryEditor', { id: query.id })}
        />
      ) : null}
      <IconButton icon="dots-horizontal" label="More actions" onPress={menu.open} />
      <ActionSheet
        visible={menu.isOpen}
        title={query.name}
        actions={[
          {
            label: 'Save a copy',
            icon: 'content-copy',
            onPress: () => navigation.navigate('QueryEditor', { initialValues: copyValues }),
          },
          canEdit && {
            label: 'Delete',
            icon: 'trash-can-outline',
            destructive: true,
            onPress: deleteQuery,
          },
        ]}
        onClose={menu.close}
      />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, footer: { flexDirection: 'row' } });

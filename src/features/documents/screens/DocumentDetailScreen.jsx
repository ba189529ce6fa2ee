import { FileButtons, OfflineBanner, RecordFallback } from '../../../components';
import {
  createThemedStyles,
  Header,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  Stack,
  Text,
} from '../../../design-system';
import { useRecord } from '../../../sync';
import { formatFileSize, joinParts } from '../../../utils/format';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { useHistoryAction } from '../../history';
import { VersionsSection } from '../components/VersionsSection';
import { getFileIcon } from '../fileTypes';
import { useLinkedName } from '../linkedTypes';
import { getDownloadLinkPath, useDocumentActions } from '../useDocumentActions';

export function DocumentDetailScreen({ navigation, route }) {
  const query = useRecord('documents', route.params.id);
  return query.data ? (
    <DocumentDetail navigation={navigation} record={query.data} />
  ) : (
    <RecordFallback entity="documents" query={query} noun="document" />
  );
}

function DocumentDetail({ navigation, record }) {
  const styles = useStyles();
  const { canDeleteDocument, deleteDocument } = useDocumentActions();
  const historyAction = useHistoryAction('documents', record.id);
  const linkedName = useLinkedName(record);
  const linkedType = RECORD_KINDS[record.linkedType];

  function deleteAndLeave() {
    navigation.goBack();
    deleteDocument(record);
  }

  return (
    <Screen>
      <Header
        actions={
          <>
            <IconButton
              icon="pencil-outline"
              label="Rename or move"
              onPress={() => navigation.navigate('DocumentEditor', { id: record.id })}
            />
            <IconButton
              icon={historyAction.icon}
              label={historyAction.label}
              onPress={historyAction.onPress}
            />
            {canDeleteDocument(record) ? (
              <IconButton icon="trash-can-outline" label="Delete" onPress={deleteAndLeave} />
            ) : null}
          </>
        }
      />
      <ScreenScrollView>
        <OfflineBanner />
        <Stack gap="xs" style={styles.summary}>
          <IconTile {...getFileIcon(record.mimeType)} size={72} style={styles.icon} />
          <Text role="heading" variant="heading" align="center">
            {record.title}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {joinParts(record.category, formatFileSize(record.sizeBytes))}
          </Text>
        </Stack>
        <FileButtons linkPath={getDownloadLinkPath(record)} />
        {linkedName ? (
          <Section title="Belongs to">
            <RowGroup>
              <ListRow
                icon={linkedType.icon}
                title={linkedName}
                subtitle={linkedType.label}
                showChevron
                onPress={() => navigation.push(linkedType.detailRoute, { id: record.linkedId })}
              />
            </RowGroup>
          </Section>
        ) : null}
        <VersionsSection record={record} />
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { alignItems: 'center', paddingBottom: spacing.xs },
  icon: { marginBottom: spacing.sm },
}));

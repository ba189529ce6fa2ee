import { OfflineBanner, PagedList, UnsyncedMarker } from '../../../components';
import {
  Badge,
  Banner,
  EmptyState,
  FloatingButton,
  Header,
  IconButton,
  ListRow,
  Screen,
  useDisclosure,
} from '../../../design-system';
import { useIsOnline } from '../../../sync';
import { AddTemplateSheet } from '../components/AddTemplateSheet';
import { useWordTemplates } from '../queries';
import { countUnmappedFields, describeTemplate } from '../rules';
import { useTemplateUpload } from '../useTemplateUpload';

export function WordTemplatesScreen({ navigation }) {
  const query = useWordTemplates();
  const isOnline = useIsOnline();
  const addSheet = useDisclosure();
  const openTemplate = ({ id }) => navigation.navigate('WordTemplateEditor', { id });
  const upload = useTemplateUpload({ onSaved: openTemplate });
  const canAdd = isOnline && !upload.isSaving;

  function renderTemplate(template) {
    const unmappedCount = countUnmappedFields(template);
    return (
      <ListRow
        icon="file-word-outline"
        tone="info"
        title={template.name}
        subtitle={describeTemplate(template)}
        trailing={
          unmappedCount > 0 ? (
            <Badge label={`${unmappedCount} to match`} tone="warning" />
          ) : (
            <UnsyncedMarker id={template.id} />
          )
        }
        showChevron
        onPress={() => openTemplate(template)}
      />
    );
  }

  return (
    <Screen>
      <Header
        title="Word templates"
        actions={
          <IconButton
            icon="code-braces"
            label="Fields you can use"
            onPress={() => navigation.navigate('WordFields')}
          />
        }
      />
      <PagedList
        entity="word-templates"
        query={query}
        header={
          upload.isSaving ? (
            <Banner icon="file-upload-outline" message="Adding the template…" />
          ) : (
            <OfflineBanner />
          )
        }
        hasFloatingButton
        renderRow={renderTemplate}
        emptyState={
          <EmptyState
            icon="file-word-outline"
            title="No Word templates yet"
            message="Use your company’s own letter or proposal. Entente fills in the details and keeps the layout."
            actionLabel="Add a template"
            actionIcon="plus"
            onAction={canAdd ? addSheet.open : undefined}
          />
        }
      />
      {canAdd && query.data?.length > 0 ? (
        <FloatingButton label="Add a template" onPress={addSheet.open} />
      ) : null}
      <AddTemplateSheet visible={addSheet.isOpen} upload={upload} onClose={addSheet.close} />
    </Screen>
  );
}

import { useState } from 'react';

import { JobProgress, OfflineBanner, PagedList, showErrorToast } from '../../../components';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  OptionRow,
  Screen,
  ScreenFooter,
  SectionHeader,
  Sheet,
  Text,
  useDisclosure,
} from '../../../design-system';
import { useApiClient, useIsOnline } from '../../../sync';
import { formatCount } from '../../../utils/format';
import { useQueryCount } from '../../queries';
import { AddTemplateSheet } from '../components/AddTemplateSheet';
import { useWordTemplates } from '../queries';
import { countUnmappedFields, describeTemplate, findDefaultTemplate } from '../rules';
import { useTemplateUpload } from '../useTemplateUpload';

const MAX_DOCUMENT_COUNT = 500;

/** Route parameters: the `selection` to merge, and its `name`. */
export function WordMergeScreen({ navigation, route }) {
  const { name, selection } = route.params;
  const isOnline = useIsOnline();
  const query = useWordTemplates();
  const addSheet = useDisclosure();
  const [chosenId, setChosenId] = useState(null);
  const upload = useTemplateUpload({ onSaved: ({ id }) => setChosenId(id) });
  const templates = query.data ?? [];
  const template =
    templates.find(({ id }) => id === chosenId) ?? findDefaultTemplate(templates, selection.entity);

  return (
    <Screen>
      <Header
        title="Word document"
        subtitle={name}
        actions={
          <IconButton
            icon="plus"
            label="Add a template"
            disabled={!isOnline || upload.isSaving}
            onPress={addSheet.open}
          />
        }
      />
      <PagedList
        entity="word-templates"
        query={query}
        extraData={template?.id}
        header={
          <>
            <OfflineBanner />
            {template ? <SectionHeader title="Choose a template" /> : null}
          </>
        }
        renderRow={(each) => (
          <OptionRow
            icon="file-word-outline"
            tone="info"
            title={each.name}
            subtitle={describeTemplate(each)}
            checked={each.id === template.id}
            onPress={() => setChosenId(each.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="file-word-outline"
            title="No Word templates yet"
            message="Upload your company’s own, or begin with a starter."
            actionLabel="Choose one"
            onAction={isOnline ? addSheet.open : undefined}
          />
        }
      />
      {template && countUnmappedFields(template) > 0 ? (
        <ScreenFooter>
          <Button
            title={`Match ${formatCount(countUnmappedFields(template), 'field')} first`}
            variant="secondary"
            onPress={() => navigation.navigate('WordTemplateEditor', { id: template.id })}
          />
        </ScreenFooter>
      ) : null}
      {template && countUnmappedFields(template) === 0 ? (
        <MergeFooter template={template} selection={selection} onDone={navigation.goBack} />
      ) : null}
      <AddTemplateSheet visible={addSheet.isOpen} upload={upload} onClose={addSheet.close} />
    </Screen>
  );
}

function MergeFooter({ template, selection, onDone }) {
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const [merge, setMerge] = useState(null);
  const totalCount = useQueryCount(selection).data?.totalCount ?? selection.ids?.length;
  const isTooLarge = totalCount > MAX_DOCUMENT_COUNT;
  const canStart = isOnline && totalCount > 0 && merge === null;

  async function startMerge(isPreview) {
    setMerge({ isPreview });
    try {
      const job = await apiClient.post(`/word-templates/${template.id}/merge`, {
        selection,
        isPreview,
      });
      setMerge({ isPreview, jobId: job.id });
    } catch (error) {
      setMerge(null);
      showErrorToast(error);
    }
  }

  function closeResult() {
    setMerge(null);
    if (!merge.isPreview) {
      onDone();
    }
  }

  return (
    <ScreenFooter>
      <Text variant="caption" color={isTooLarge ? 'danger' : 'textSecondary'} align="center">
        {isTooLarge
          ? `Narrow the selection to at most ${MAX_DOCUMENT_COUNT}.`
          : 'Saved under Documents and archived as a letter.'}
      </Text>
      <Button
        title={totalCount > 1 ? `Make ${formatCount(totalCount, 'document')}` : 'Make document'}
        icon="file-word-outline"
        loading={merge?.isPreview === false && !merge.jobId}
        disabled={!canStart || isTooLarge}
        onPress={() => startMerge(false)}
      />
      <Button
        title={totalCount > 1 ? 'Preview the first' : 'Preview'}
        variant="text"
        disabled={!canStart}
        onPress={() => startMerge(true)}
      />
      <Sheet
        visible={Boolean(merge?.jobId)}
        title={merge?.isPreview ? 'Preview' : 'Word document'}
        footer={
          <Button
            title={merge?.isPreview ? 'Close' : 'Done'}
            variant="text"
            onPress={closeResult}
          />
        }
        onClose={closeResult}
      >
        <JobProgress jobId={merge?.jobId} onRetry={() => startMerge(merge.isPreview)} />
      </Sheet>
    </ScreenFooter>
  );
}

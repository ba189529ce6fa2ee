import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorMessage } from '../../../api';
import { OfflineBanner, QueryErrorState } from '../../../components';
import {
  Banner,
  Button,
  Header,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Section,
  SkeletonList,
  Stack,
  Text,
} from '../../../design-system';
import { useApiClient, useIsOnline } from '../../../sync';
import { formatCount } from '../../../utils/format';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { ImportCounts } from '../components/ImportCounts';
import { ImportLabelField } from '../components/ImportLabelField';
import { ImportSteps } from '../components/ImportSteps';
import { PreviewRowCard } from '../components/PreviewRowCard';
import { SkippedRowsSection, WarningsSection } from '../components/problemSections';
import { QuestionSection } from '../components/QuestionSection';
import { useImportPreview } from '../queries';

const SETUP_ROUTE_NAMES = ['ImportColumns', 'ImportPreview'];

/** Route parameters: the import's `id`, and its `entity`, `mapping` and `options`. */
export function ImportPreviewScreen({ navigation, route }) {
  const { id, entity, mapping } = route.params;
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const [options, setOptions] = useState(route.params.options);
  const [labelId, setLabelId] = useState(null);
  const [start, setStart] = useState({ isPending: false, error: null });
  const query = useImportPreview({ id, entity, mapping, options });
  const preview = query.data?.preview;
  const importedCount = preview ? preview.created + preview.updated : 0;
  const hasOpenQuestion = preview?.questions.some((question) => !options[question.option]);

  async function startImport() {
    setStart({ isPending: true, error: null });
    try {
      await apiClient.post(`/imports/${id}/run`, {
        entity,
        mapping,
        options: { ...options, labelId: labelId ?? undefined },
      });
    } catch (error) {
      setStart({ isPending: false, error });
      return;
    }
    navigation.dispatch((state) => {
      const earlierRoutes = state.routes.filter(({ name }) => !SETUP_ROUTE_NAMES.includes(name));
      const routes = [...earlierRoutes, { name: 'ImportDetail', params: { id } }];
      return CommonActions.reset({ ...state, routes, index: earlierRoutes.length });
    });
  }

  function renderPreview() {
    if (!preview) {
      return query.error ? <QueryErrorState query={query} /> : <SkeletonList />;
    }
    return (
      <>
        {preview.questions.map((question) => (
          <QuestionSection
            key={question.option}
            question={question}
            answer={options[question.option]}
            onAnswer={(answer) => setOptions({ ...options, [question.option]: answer })}
          />
        ))}
        <ImportCounts counts={preview} labels={['New', 'To update', 'To skip']} />
        <PreviewNotes preview={preview} />
        {entity === 'sale' ? null : <ImportLabelField value={labelId} onChange={setLabelId} />}
        <WarningsSection warnings={preview.warnings} />
        <Section
          title={
            query.data.rowCount > preview.rows.length
              ? `First ${preview.rows.length} rows`
              : 'As it will be saved'
          }
        >
          <Stack gap="sm">
            {preview.rows.map((row) => (
              <PreviewRowCard key={row.row} row={row} fields={preview.fields} />
            ))}
          </Stack>
        </Section>
        {query.data.rowCount > preview.rows.length ? (
          <SkippedRowsSection
            title="Rows to skip"
            errors={preview.errors}
            skippedCount={preview.skipped}
          />
        ) : null}
      </>
    );
  }

  return (
    <Screen>
      <Header title="Import" subtitle={query.data?.fileName} />
      <ScreenScrollView>
        <ImportSteps currentIndex={1} />
        <OfflineBanner />
        {renderPreview()}
      </ScreenScrollView>
      <ScreenFooter>
        {start.error ? <Banner tone="danger" message={getErrorMessage(start.error)} /> : null}
        {hasOpenQuestion ? (
          <Text variant="caption" color="textSecondary" align="center">
            Answer the question above first.
          </Text>
        ) : null}
        <Button
          title={
            preview ? `Import ${formatCount(importedCount, RECORD_KINDS[entity].noun)}` : 'Import'
          }
          icon="tray-arrow-down"
          loading={start.isPending}
          disabled={!isOnline || !query.currentData || hasOpenQuestion || importedCount === 0}
          onPress={startImport}
        />
      </ScreenFooter>
    </Screen>
  );
}

function PreviewNotes({ preview: { newOrganizationCount, footerRowCount } }) {
  return (
    <>
      {newOrganizationCount > 0 ? (
        <Banner
          icon="domain"
          message={`Also adds ${formatCount(newOrganizationCount, 'new organization')}.`}
        />
      ) : null}
      {footerRowCount > 0 ? (
        <Banner
          message={`Leaves out ${formatCount(footerRowCount, 'line')} of text under the table.`}
        />
      ) : null}
    </>
  );
}

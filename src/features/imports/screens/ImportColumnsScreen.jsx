import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { OfflineBanner, UploadFallback, usePickFile, useUploadResult } from '../../../components';
import {
  Banner,
  Button,
  Header,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  SkeletonList,
} from '../../../design-system';
import { useIsOnline } from '../../../sync';
import { formatCount } from '../../../utils/format';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { ColumnList } from '../components/ColumnList';
import { FileOptions } from '../components/FileOptions';
import { ImportSteps } from '../components/ImportSteps';
import { findMissingField } from '../descriptions';
import { IMPORT_EXTENSIONS } from '../fileTypes';
import { useImportPreview } from '../queries';

/** Route parameters: `file`, optionally `entity`, and `isShared` for a file from another app. */
export function ImportColumnsScreen({ navigation, route }) {
  const { file, entity, isShared } = route.params;
  const fields = useMemo(() => (entity ? { entity } : {}), [entity]);
  const upload = useUploadResult('/imports', file, fields);
  const pickFile = usePickFile(IMPORT_EXTENSIONS, (nextFile) =>
    navigation.setParams({ file: nextFile }),
  );
  const documentButton = isShared ? (
    <Button
      title="Keep as a document"
      variant="text"
      onPress={() => navigation.replace('DocumentUpload', { file })}
    />
  ) : null;

  return (
    <Screen>
      <Header title="Import" subtitle={file.name} />
      {upload.data ? (
        <ColumnsForm key={upload.data.id} uploaded={upload.data} secondaryAction={documentButton} />
      ) : (
        <UploadFallback upload={upload} onChooseAnother={pickFile}>
          {documentButton}
        </UploadFallback>
      )}
    </Screen>
  );
}

function ColumnsForm({ uploaded, secondaryAction }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [changedSettings, setChangedSettings] = useState(null);
  const [editedMapping, setEditedMapping] = useState(null);
  const settings = { id: uploaded.id, entity: uploaded.entity, options: {}, ...changedSettings };
  const query = useImportPreview(settings, { skip: !changedSettings });
  const current = changedSettings ? query.currentData : uploaded;
  const mapping = editedMapping ?? current?.mapping ?? {};
  const missingField = current && findMissingField(settings.entity, mapping);

  function changeSettings(nextSettings) {
    setChangedSettings(nextSettings);
    setEditedMapping(null);
  }

  function renderColumns() {
    if (query.error) {
      return (
        <Banner
          tone="danger"
          message={query.error.message}
          actionLabel="Retry"
          onAction={query.refetch}
        />
      );
    }
    return current ? (
      <ColumnList
        columns={current.preview.columns}
        fields={current.preview.fields}
        mapping={mapping}
        onChange={setEditedMapping}
      />
    ) : (
      <SkeletonList />
    );
  }

  return (
    <>
      <ScreenScrollView>
        <ImportSteps currentIndex={0} />
        <OfflineBanner />
        <FileOptions
          entity={settings.entity}
          options={settings.options}
          preview={(current ?? uploaded).preview}
          onChange={changeSettings}
        />
        {missingField ? (
          <Banner
            tone="warning"
            message={`A new ${RECORD_KINDS[settings.entity].noun} needs ${missingField}. Tap the column that holds it.`}
          />
        ) : null}
        {renderColumns()}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          title={`Check ${formatCount((current ?? uploaded).rowCount, 'row')}`}
          disabled={!isOnline || !current || !Object.values(mapping).some(Boolean)}
          onPress={() => navigation.navigate('ImportPreview', { ...settings, mapping })}
        />
        {secondaryAction}
      </ScreenFooter>
    </>
  );
}

import { StyleSheet } from 'react-native';
import { boolean, object } from 'yup';

import {
  createTextSchema,
  FormScreen,
  FormSwitchField,
  FormTextField,
  RecordLoader,
  useDeletionProps,
  useEditorForm,
  useFileActions,
  useFormField,
  useSaveRecord,
} from '../../../components';
import {
  Banner,
  Button,
  Card,
  Header,
  IconTile,
  Inline,
  Screen,
  ScreenScrollView,
  showToast,
  Stack,
  Text,
} from '../../../design-system';
import { useCurrentUser, useIsOnline, useRecord } from '../../../sync';
import { formatFileSize } from '../../../utils/format';
import { canEditTemplate, canShareTemplates } from '../../templates';
import { FieldMapping } from '../components/FieldMapping';
import { useTemplateUpload } from '../useTemplateUpload';

const templateSchema = object({
  name: createTextSchema(200).required('Give this template a name.'),
  shared: boolean(),
});

export function WordTemplateEditorScreen({ route }) {
  const { id } = route.params;
  const user = useCurrentUser();
  // A replaced file has other fields, so the form starts again from the new version.
  const version = useRecord('word-templates', id).data?.version;

  return (
    <RecordLoader
      key={version}
      entity="word-templates"
      id={id}
      title="Word template"
      noun="template"
    >
      {(template) =>
        canEditTemplate(user, template) ? (
          <TemplateForm template={template} />
        ) : (
          <ReadOnlyTemplate template={template} />
        )
      }
    </RecordLoader>
  );
}

function TemplateForm({ template }) {
  const user = useCurrentUser();
  const saveTemplate = useSaveRecord('word-templates', template);
  const deletionProps = useDeletionProps('word-templates', template);
  const { name, shared, mapping } = template;
  const form = useEditorForm({ schema: templateSchema, defaultValues: { name, shared, mapping } });

  return (
    <FormScreen
      title="Word template"
      form={form}
      draftKey={`word-template:${template.id}:${template.version}`}
      onSubmit={saveTemplate}
      {...deletionProps}
    >
      <FileCard template={template} canReplace />
      <FormTextField name="name" label="Name" isLast />
      {canShareTemplates(user) ? (
        <FormSwitchField name="shared" label="Share with colleagues" />
      ) : null}
      <FormFieldMapping fieldNames={template.fieldNames} />
    </FormScreen>
  );
}

function FormFieldMapping({ fieldNames }) {
  const { value, setValue } = useFormField('mapping');
  return <FieldMapping fieldNames={fieldNames} mapping={value} onChange={setValue} />;
}

function ReadOnlyTemplate({ template }) {
  return (
    <Screen>
      <Header title={template.name} />
      <ScreenScrollView>
        <Banner
          icon="lock-outline"
          message="Marketing, a sales lead or an administrator can change this shared template."
        />
        <FileCard template={template} />
        <FieldMapping fieldNames={template.fieldNames} mapping={template.mapping} />
      </ScreenScrollView>
    </Screen>
  );
}

function FileCard({ template, canReplace = false }) {
  const isOnline = useIsOnline();
  const { shareFile, download } = useFileActions();
  const upload = useTemplateUpload({
    replacedId: template.id,
    onSaved: () => showToast({ message: 'File replaced' }),
  });

  return (
    <Card>
      <Stack gap="md">
        <Inline gap="md">
          <IconTile icon="file-word-outline" tone="info" />
          <Stack gap="xxs" style={styles.fill}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {template.fileName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatFileSize(template.sizeBytes)}
            </Text>
          </Stack>
        </Inline>
        <Inline>
          <Button
            title="Share file"
            icon="share-variant-outline"
            variant="secondary"
            size="small"
            loading={Boolean(download)}
            onPress={() =>
              shareFile(`/word-templates/${template.id}/download-url?version=${template.version}`)
            }
            style={styles.fill}
          />
          {canReplace ? (
            <Button
              title="Replace"
              icon="file-upload-outline"
              variant="secondary"
              size="small"
              loading={upload.isSaving}
              disabled={!isOnline}
              onPress={upload.uploadFile}
              style={styles.fill}
            />
          ) : null}
        </Inline>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import { FormScreen, RecordLoader, useEditorForm, useSaveRecord } from '../../../components';
import { DocumentFields } from '../components/DocumentFields';
import { documentSchema } from '../schema';

const TITLE = 'Edit document';

export function DocumentEditorScreen({ route }) {
  return (
    <RecordLoader entity="documents" id={route.params.id} title={TITLE} noun="document">
      {(record) => <DocumentForm record={record} />}
    </RecordLoader>
  );
}

function DocumentForm({ record }) {
  const { title, category, linkedType, linkedId } = record;
  const saveDocument = useSaveRecord('documents', record);
  const form = useEditorForm({
    schema: documentSchema,
    defaultValues: { title, category, linkedType, linkedId },
  });

  return (
    <FormScreen title={TITLE} form={form} onSubmit={saveDocument}>
      <DocumentFields showsLink />
    </FormScreen>
  );
}

import { useWatch } from 'react-hook-form';

import {
  FormChipsField,
  FormRecordField,
  FormScreen,
  FormSelectField,
  FormTextField,
  RecordLoader,
  useDeletionProps,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { Banner, ListRow, RowGroup, showToast } from '../../../design-system';
import { useAccount, useRecord } from '../../../sync';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { NodeAvatar } from '../components/NodeAvatar';
import { NodeLoader } from '../components/NodeLoader';
import {
  buildConnectionFields,
  connectionSchema,
  createFormValues,
  CUSTOM_READING,
  decodeReading,
  isDuplicateConnection,
  listReadingOptions,
} from '../connectionForm';
import { describeConnection } from '../kinds';
import { createNode } from '../nodeTypes';
import { selectConnectionsBetween } from '../queries';

const TYPE_OPTIONS = [
  { value: 'contact', label: 'A person', icon: 'account-outline' },
  { value: 'org', label: 'An organization', icon: 'domain' },
];

/** Route parameters: `id` to edit, and `subject`, the `{type, id}` of the end to read it from. */
export function ConnectionEditorScreen({ route }) {
  const { id, subject } = route.params;
  return (
    <RecordLoader entity="connections" id={id} title="Edit connection" noun="connection">
      {(connection) => (
        <NodeLoader {...(subject ?? { type: connection.fromType, id: connection.fromId })}>
          {(node) => <ConnectionForm subject={node} connection={connection} />}
        </NodeLoader>
      )}
    </RecordLoader>
  );
}

function ConnectionForm({ subject, connection }) {
  const { database } = useAccount();
  const saveConnection = useSaveRecord('connections', connection);
  const deletionProps = useDeletionProps('connections', connection);
  const form = useEditorForm({
    schema: connectionSchema,
    defaultValues: createFormValues(subject, connection),
  });
  const values = useWatch({ control: form.control });
  const { entity } = RECORD_KINDS[values.otherType];

  function changeOtherType(otherType) {
    if (otherType === values.otherType) {
      return;
    }
    form.setValue('otherId', null);
    if (
      !listReadingOptions(subject.type, otherType).some(({ value }) => value === values.reading)
    ) {
      form.setValue('reading', null);
    }
  }

  async function submitConnection(submittedValues) {
    const fields = buildConnectionFields(subject, submittedValues, connection);
    const stored = await selectConnectionsBetween(database, fields.fromId, fields.toId);
    if (
      stored.some((other) => other.id !== connection?.id && isDuplicateConnection(fields, other))
    ) {
      form.setError('reading', { message: 'These two are already connected in this way.' });
      return false;
    }
    await saveConnection(fields);
    showToast({ message: connection ? 'Connection saved' : 'Connection added' });
    return true;
  }

  return (
    <FormScreen
      title={connection ? 'Edit connection' : 'New connection'}
      form={form}
      onSubmit={submitConnection}
      {...deletionProps}
    >
      <RowGroup>
        <ListRow leading={<NodeAvatar node={subject} />} title={subject.name} titleLines={2} />
      </RowGroup>
      <FormChipsField
        name="otherType"
        label="Connected to"
        options={TYPE_OPTIONS}
        onValueChange={changeOtherType}
      />
      <FormRecordField
        name="otherId"
        entity={entity}
        label={entity === 'contacts' ? 'Contact' : 'Organization'}
        excludedIds={[subject.id]}
      />
      <FormSelectField
        name="reading"
        label="Kind of connection"
        icon="link-variant"
        options={listReadingOptions(subject.type, values.otherType)}
      />
      {values.reading === CUSTOM_READING ? (
        <FormTextField name="customKind" label="In your own words" placeholder="Neighbours" />
      ) : null}
      <ConnectionSentence subject={subject} values={values} />
      <FormTextField name="note" label="Note" placeholder="Optional" multiline />
    </FormScreen>
  );
}

function ConnectionSentence({ subject, values }) {
  const { currentData: other } = useRecord(RECORD_KINDS[values.otherType].entity, values.otherId);
  const reading = values.reading && decodeReading(values);
  if (!other || !reading?.kind) {
    return null;
  }
  const otherName = createNode(values.otherType, other).name;

  return (
    <Banner
      tone="primary"
      icon="link-variant"
      message={`${describeConnection(reading, subject.name, otherName)}.`}
    />
  );
}

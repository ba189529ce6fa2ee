import { StyleSheet } from 'react-native';

import {
  FormScreen,
  FormTextField,
  pickFormValues,
  RecordLoader,
  useDeletionProps,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { Badge, Field } from '../../../design-system';
import { useAllRecords } from '../../../sync';
import { FormTileField } from '../components/FormTileField';
import { createLabelSchema } from '../schema';

const COLOR_NAMES = {
  primary: 'Violet',
  info: 'Blue',
  success: 'Green',
  warning: 'Amber',
  danger: 'Red',
  neutral: 'Grey',
};
const COLOR_OPTIONS = Object.entries(COLOR_NAMES).map(([tone, label]) => ({
  value: tone,
  label,
  icon: 'tag',
  tone,
}));

export function LabelEditorScreen({ route }) {
  return (
    <RecordLoader entity="labels" id={route.params?.id} title="Edit label" noun="label">
      {(label) => <LabelForm label={label} />}
    </RecordLoader>
  );
}

function LabelForm({ label }) {
  const saveLabel = useSaveRecord('labels', label);
  const deletionProps = useDeletionProps('labels', label);
  const otherLabels = useAllRecords('labels').filter(({ id }) => id !== label?.id);
  const form = useEditorForm({
    schema: createLabelSchema(otherLabels.map(({ name }) => name)),
    defaultValues: pickFormValues({ name: '', color: 'primary' }, label),
  });
  const { name, color } = form.watch();

  return (
    <FormScreen
      title={label ? 'Edit label' : 'New label'}
      form={form}
      onSubmit={saveLabel}
      {...deletionProps}
    >
      <FormTextField name="name" label="Name" icon="tag-outline" autoFocus={!label} isLast />
      <FormTileField name="color" label="Colour" options={COLOR_OPTIONS} />
      <Field label="How it looks">
        <Badge label={name.trim() || 'Label'} tone={color} style={styles.preview} />
      </Field>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ preview: { alignSelf: 'flex-start' } });

import { useRef } from 'react';
import { useWatch } from 'react-hook-form';

import {
  FormChipsField,
  FormScreen,
  FormTextField,
  pickFormValues,
  RecordLoader,
  useDeletionProps,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { Chip, ChipGroup, Field } from '../../../design-system';
import { LinkTest } from '../components/LinkTest';
import { RECORD_TYPES } from '../linkFields';
import { externalLinkSchema } from '../schema';
import { findTemplateError } from '../urlTemplate';

const EMPTY_VALUES = { name: '', appliesTo: 'org', urlTemplate: 'https://' };
const TYPE_OPTIONS = Object.entries(RECORD_TYPES).map(([value, { label }]) => ({ value, label }));

export function ExternalLinkEditorScreen({ route }) {
  return (
    <RecordLoader entity="external-links" id={route.params?.id} title="Edit link" noun="link">
      {(link) => <ExternalLinkForm link={link} />}
    </RecordLoader>
  );
}

function ExternalLinkForm({ link }) {
  const saveLink = useSaveRecord('external-links', link);
  const deletionProps = useDeletionProps('external-links', link);
  const form = useEditorForm({
    schema: externalLinkSchema,
    defaultValues: pickFormValues(EMPTY_VALUES, link),
  });
  const values = useWatch({ control: form.control });
  const testedLink = { ...values, urlTemplate: values.urlTemplate.trim() };
  const selection = useRef(null);

  function insertToken(fieldName) {
    const text = values.urlTemplate;
    const { start, end } = selection.current ?? { start: text.length, end: text.length };
    const textToCursor = `${text.slice(0, start)}{{${fieldName}}}`;
    selection.current = { start: textToCursor.length, end: textToCursor.length };
    form.setValue('urlTemplate', textToCursor + text.slice(end), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormScreen
      title={link ? 'Edit link' : 'New link'}
      form={form}
      onSubmit={saveLink}
      {...deletionProps}
    >
      <FormTextField name="name" label="Name" placeholder="Invoices" />
      <FormChipsField name="appliesTo" label="Shown on" options={TYPE_OPTIONS} />
      <FormTextField
        name="urlTemplate"
        type="url"
        label="Web address"
        multiline
        onValueChange={() => (selection.current = null)}
        onSelectionChange={(event) => (selection.current = event.nativeEvent.selection)}
      />
      <Field label="Insert a field">
        <ChipGroup>
          {Object.entries(RECORD_TYPES[values.appliesTo].fields).map(([fieldName, label]) => (
            <Chip
              key={fieldName}
              icon="plus"
              aria-label={`Insert ${label}`}
              label={label}
              onPress={() => insertToken(fieldName)}
            />
          ))}
        </ChipGroup>
      </Field>
      {findTemplateError(testedLink) ? null : <LinkTest key={values.appliesTo} link={testedLink} />}
    </FormScreen>
  );
}

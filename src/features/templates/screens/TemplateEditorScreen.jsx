import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import {
  FormRichTextField,
  FormScreen,
  FormSwitchField,
  FormTextField,
  pickFormValues,
  RecordLoader,
  useDeletionProps,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { Button, Inline, showToast, useDisclosure } from '../../../design-system';
import { useCurrentUser } from '../../../sync';
import { MergeFieldSheet } from '../components/MergeFieldSheet';
import { canDeleteTemplate, canShareTemplates, TEMPLATE_KINDS, templateSchema } from '../rules';

const MARKUP_HINT = 'Type **bold**, or start a line with # for a heading or - for a bullet.';
const FALLBACK_HINT = '{{firstName|there}} writes “there” when a contact has no first name.';

/**
 * Route parameters: `id`, or the `kind` of a new template with optional `initialValues` and the
 * `newId` of useCreateAndSelect.
 */
export function TemplateEditorScreen({ route }) {
  const { id, kind = 'email', initialValues, newId } = route.params ?? {};

  return (
    <RecordLoader entity="templates" id={id} title="Edit template" noun="template">
      {(template) => (
        <TemplateForm
          template={template}
          kind={template?.kind ?? kind}
          initialValues={initialValues}
          newId={newId}
        />
      )}
    </RecordLoader>
  );
}

/** Returns what inserts a token at the cursor of the field that had the focus last. */
function useTokenInsertion(form, kind) {
  const editorRef = useRef(null);
  const focusedName = useRef('body');
  const selections = useRef({});

  function insertToken(token) {
    const name = focusedName.current;
    if (name === 'body' && kind === 'email') {
      editorRef.current.insertText(token);
      return;
    }
    const text = form.getValues(name);
    const { start, end } = selections.current[name] ?? { start: text.length, end: text.length };
    form.setValue(name, text.slice(0, start) + token + text.slice(end), { shouldDirty: true });
    selections.current[name] = { start: start + token.length, end: start + token.length };
  }

  const trackFocus = (name) => () => {
    focusedName.current = name;
  };
  const trackSelection = (name) => (event) => {
    selections.current[name] = event.nativeEvent.selection;
  };
  return { editorRef, insertToken, trackFocus, trackSelection };
}

function TemplateForm({ template, kind, initialValues, newId }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const saveTemplate = useSaveRecord('templates', template);
  const deletionProps = useDeletionProps('templates', template, canDeleteTemplate);
  const fieldSheet = useDisclosure();
  const { noun, initialBody } = TEMPLATE_KINDS[kind];
  const form = useEditorForm({
    schema: templateSchema,
    defaultValues: pickFormValues(
      { kind, name: '', subject: '', body: initialBody, shared: canShareTemplates(user) },
      template ?? initialValues,
    ),
  });
  const { editorRef, insertToken, trackFocus, trackSelection } = useTokenInsertion(form, kind);
  const isAuthor = !template || (template.createdBy ?? user.id) === user.id;

  async function submitTemplate(values) {
    await saveTemplate({ ...values, ...(newId && { id: newId }) });
    showToast({ message: 'Template saved' });
  }

  async function openPreview() {
    if (await form.trigger(['subject', 'body'])) {
      navigation.navigate('TemplatePreview', { template: form.getValues() });
    }
  }

  return (
    <FormScreen
      title={`${template ? 'Edit' : 'New'} ${noun}`}
      form={form}
      onSubmit={submitTemplate}
      {...deletionProps}
    >
      <FormTextField name="name" label="Name" />
      {kind === 'label' ? null : (
        <FormTextField
          name="subject"
          label="Subject"
          onFocus={trackFocus('subject')}
          onSelectionChange={trackSelection('subject')}
        />
      )}
      <Inline gap="sm" wrap>
        <Button
          title="Insert a field"
          icon="code-braces"
          variant="secondary"
          size="small"
          onPress={fieldSheet.open}
        />
        <Button
          title="Preview"
          icon="eye-outline"
          variant="secondary"
          size="small"
          onPress={openPreview}
        />
      </Inline>
      {kind === 'email' ? (
        <FormRichTextField
          name="body"
          label="Text"
          hint={FALLBACK_HINT}
          editorRef={editorRef}
          onFocus={trackFocus('body')}
        />
      ) : (
        <FormTextField
          name="body"
          label="Text"
          hint={kind === 'letter' ? `${MARKUP_HINT} ${FALLBACK_HINT}` : FALLBACK_HINT}
          multiline
          numberOfLines={kind === 'letter' ? 12 : 5}
          onFocus={trackFocus('body')}
          onSelectionChange={trackSelection('body')}
        />
      )}
      {canShareTemplates(user) && isAuthor ? (
        <FormSwitchField
          name="shared"
          label="Share with the team"
          description="Everyone can use it"
        />
      ) : null}
      <MergeFieldSheet
        visible={fieldSheet.isOpen}
        onSelect={insertToken}
        onClose={fieldSheet.close}
      />
    </FormScreen>
  );
}

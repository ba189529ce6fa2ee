import { array, object, string } from 'yup';

import {
  FormContactsField,
  FormRecordField,
  FormScreen,
  pickFormValues,
  RecordLoader,
  useEditorForm,
} from '../../../components';
import { showToast } from '../../../design-system';
import { useRecordWriter } from '../../../sync';
import { pickChangedFields } from '../../../utils/pickChangedFields';
import { getSubject } from '../formatMail';
import { useThread } from '../queries';
import { FormSaleField } from './FormSaleField';

const EMPTY_LINKS = { contactIds: [], organizationId: null, saleId: null };

const linksSchema = object({
  contactIds: array().test(
    'linked',
    'Choose a contact or an organization.',
    (contactIds, { parent }) =>
      Boolean(contactIds.length > 0 || parent.organizationId || parent.saleId),
  ),
  organizationId: string().nullable(),
  saleId: string().nullable(),
});

/** Changes what the item `id` is filed under. Its sale applies to the whole thread. */
export function MailLinksScreen({ route }) {
  return (
    <RecordLoader entity="correspondence" id={route.params.id} title="Filed under" noun="message">
      {(item) => <LinksForm item={item} />}
    </RecordLoader>
  );
}

function LinksForm({ item }) {
  const writer = useRecordWriter();
  const thread = useThread(item.id).data ?? [];
  const form = useEditorForm({
    schema: linksSchema,
    defaultValues: pickFormValues(EMPTY_LINKS, item),
  });

  async function submitLinks(links) {
    await writer.updateRecord('correspondence', item, { ...links, status: 'archived' });
    if ('saleId' in pickChangedFields(item, links)) {
      for (const other of thread.filter(({ id }) => id !== item.id)) {
        await writer.updateRecord('correspondence', other, { saleId: links.saleId });
      }
    }
    showToast({ message: 'Links saved' });
  }

  return (
    <FormScreen title="Filed under" subtitle={getSubject(item)} form={form} onSubmit={submitLinks}>
      <FormContactsField name="contactIds" label="Contacts" addLabel="Add a contact" />
      <FormRecordField
        name="organizationId"
        entity="organizations"
        label="Organization"
        clearable
      />
      <FormSaleField />
    </FormScreen>
  );
}

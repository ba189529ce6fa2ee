import { object, string } from 'yup';

import {
  convertHtmlToText,
  FormRichTextField,
  FormScreen,
  RecordFallback,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { showToast } from '../../../design-system';
import { useCurrentUser, useHasPulled, useIsOnline, useRecord } from '../../../sync';

const signatureSchema = object({ body: string().max(10_000, 'Use a shorter signature.') });

export function MailSignatureScreen() {
  const user = useCurrentUser();
  const query = useRecord('mail-signatures', user.id);
  const isOnline = useIsOnline();
  const hasPulled = useHasPulled('mail-signatures');

  if (query.isLoading || query.error || !hasPulled) {
    return (
      <RecordFallback
        entity="mail-signatures"
        query={{ ...query, isLoading: query.isLoading || isOnline }}
        title="Signature"
        noun="signature"
      />
    );
  }
  return <SignatureForm id={user.id} signature={query.data} />;
}

function SignatureForm({ id, signature }) {
  const saveSignature = useSaveRecord('mail-signatures', signature);
  const form = useEditorForm({
    schema: signatureSchema,
    defaultValues: { body: signature?.body ?? '' },
  });

  async function submitSignature({ body }) {
    await saveSignature({ id, body: convertHtmlToText(body) ? body : '' });
    showToast({ message: 'Signature saved' });
  }

  return (
    <FormScreen title="Signature" form={form} onSubmit={submitSignature}>
      <FormRichTextField
        name="body"
        label="Signature"
        placeholder="Your name, role and phone number"
        hint="It is put under every e-mail that you start, where you can still change it."
      />
    </FormScreen>
  );
}

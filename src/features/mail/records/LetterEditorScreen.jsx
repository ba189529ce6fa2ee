import { useState } from 'react';
import { object, string } from 'yup';

import {
  createTextSchema,
  FormChipsField,
  FormDateField,
  FormRecordField,
  FormScreen,
  FormTextField,
  pickFormValues,
  RecordFallback,
  RecordLoader,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { ProgressBar, SelectField, showToast } from '../../../design-system';
import { useAccount, useOutbox, useRecord } from '../../../sync';
import { getToday, parseDate, toDateString } from '../../../utils/format';
import { useDocumentUpload, useFilePicker } from '../../documents';
import { useItemContent } from '../thread/useItemContent';
import { FormSaleField } from './FormSaleField';

const DIRECTION_OPTIONS = [
  { value: 'in', label: 'Received', icon: 'arrow-bottom-left' },
  { value: 'out', label: 'Sent', icon: 'arrow-top-right' },
];
const EMPTY_LETTER = {
  direction: 'in',
  subject: '',
  body: '',
  contactId: null,
  organizationId: null,
  saleId: null,
};

const letterSchema = object({
  direction: string().required(),
  subject: createTextSchema(200).required('Enter a subject.'),
  date: string()
    .required('Choose the date of the letter.')
    .test('past', 'Choose a date that isn’t in the future.', (date) => !date || date <= getToday()),
  contactId: string()
    .nullable()
    .test('linked', 'Choose a contact or an organization.', (contactId, { parent }) =>
      Boolean(contactId || parent.organizationId),
    ),
  organizationId: string().nullable(),
  saleId: string().nullable(),
  body: createTextSchema(20_000),
});

/** Returns noon of an earlier `date`, so that it is the same day in nearby time zones. */
function toInstant(date) {
  return (date === getToday() ? new Date() : new Date(parseDate(date).setHours(12))).toISOString();
}

/** Route parameters: `id`, or `initialValues` with a `contactId`, `organizationId` or `saleId`. */
export function LetterEditorScreen({ route }) {
  const { id, initialValues } = route.params ?? {};

  return id ? (
    <RecordLoader entity="correspondence" id={id} title="Edit letter" noun="letter">
      {(letter) => <StoredLetterForm letter={letter} />}
    </RecordLoader>
  ) : (
    <RecordLoader entity="sales" id={initialValues?.saleId} title="Register a letter" noun="sale">
      {(sale) => (
        <LetterForm
          initialValues={{
            contactId: sale?.contactId,
            organizationId: sale?.organizationId,
            ...initialValues,
          }}
        />
      )}
    </RecordLoader>
  );
}

function StoredLetterForm({ letter }) {
  const query = useItemContent(letter);
  if (!query.data) {
    return (
      <RecordFallback entity="correspondence" query={query} title="Edit letter" noun="letter" />
    );
  }
  const body = [query.data.text, query.data.quotedText].filter(Boolean).join('\n\n');
  return <LetterForm letter={{ ...letter, body }} />;
}

function LetterForm({ letter = null, initialValues }) {
  const { synchronize } = useAccount();
  const hasPendingChanges = useOutbox().length > 0;
  const saveLetter = useSaveRecord('correspondence', letter);
  const pickFile = useFilePicker();
  const { upload, progress } = useDocumentUpload();
  const storedScan = useRecord('documents', letter?.documentId).data;
  const [scanFile, setScanFile] = useState(null);
  const storedDate = letter ? toDateString(letter.sentAt) : null;
  const form = useEditorForm({
    schema: letterSchema,
    defaultValues: {
      ...pickFormValues(EMPTY_LETTER, letter ?? initialValues),
      date: storedDate ?? getToday(),
    },
  });

  async function uploadScan({ subject, contactId, organizationId }) {
    // The contact may have been created in this form, and must reach the server first.
    if (hasPendingChanges) {
      await synchronize();
    }
    const link = contactId
      ? { linkedType: 'contact', linkedId: contactId }
      : { linkedType: 'org', linkedId: organizationId };
    return upload('/documents', {
      file: scanFile,
      fields: { title: subject, category: 'Correspondence', ...link },
    });
  }

  async function submitLetter(values) {
    const { date, contactId, ...fields } = values;
    const scan = scanFile && (await uploadScan(values));
    if (scanFile && !scan) {
      return false;
    }
    const otherContactIds = letter?.contactIds.slice(1).filter((id) => id !== contactId) ?? [];
    await saveLetter({
      ...fields,
      channel: 'letter',
      contactIds: [contactId, ...otherContactIds].filter(Boolean),
      sentAt: date === storedDate ? letter.sentAt : toInstant(date),
      documentId: scan?.id ?? letter?.documentId ?? null,
    });
    showToast({ message: 'Letter saved' });
    return true;
  }

  async function pickScan() {
    setScanFile((await pickFile()) ?? scanFile);
  }

  return (
    <FormScreen
      title={letter ? 'Edit letter' : 'Register a letter'}
      form={form}
      onSubmit={submitLetter}
    >
      <FormChipsField name="direction" label="This letter was" options={DIRECTION_OPTIONS} />
      <FormTextField name="subject" label="Subject" />
      <FormDateField name="date" label="Date" />
      <FormRecordField name="contactId" entity="contacts" label="Contact" clearable />
      <FormRecordField
        name="organizationId"
        entity="organizations"
        label="Organization"
        clearable
      />
      <FormSaleField />
      <SelectField
        label="Scan"
        icon="paperclip"
        placeholder="Choose a PDF or a photo"
        value={scanFile?.name ?? storedScan?.fileName ?? ''}
        onPress={pickScan}
        onClear={scanFile ? () => setScanFile(null) : undefined}
      />
      {progress === null ? null : <ProgressBar progress={progress} label="Upload" />}
      <FormTextField name="body" label="Summary" multiline />
    </FormScreen>
  );
}

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeFile } from '../../../testing/createFakePlatform';
import { fillField } from '../../../testing/interactions';
import { FINN, pressButton } from '../../../testing/mail';
import { buildRecord } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

async function saveLetterWithScan(uploadResponse) {
  const app = await renderApp({
    records: { contacts: [FINN] },
    route: ['LetterEditor', { initialValues: { contactId: FINN.id } }],
  });
  app.platform.documentPicker.pickFile.mockResolvedValue(
    createFakeFile({ name: 'Notice.pdf', mimeType: 'application/pdf' }),
  );
  app.platform.files.upload.mockResolvedValue(uploadResponse);
  await fillField('Subject', 'Notice');
  await fireEvent.press(screen.getByText('Choose a PDF or a photo'));
  await screen.findByText('Notice.pdf');
  await pressButton('Save');
  return app;
}

test('uploads the scan under the contact and links the letter to it', async () => {
  const scan = buildRecord('documents', { fileName: 'Notice.pdf', mimeType: 'application/pdf' });

  const { network, platform } = await saveLetterWithScan({
    status: 201,
    body: JSON.stringify(scan),
  });

  await waitFor(() =>
    expect(network.listRecords('correspondence')).toMatchObject([{ documentId: scan.id }]),
  );
  expect(platform.files.upload.mock.calls[0][0].fields).toMatchObject({
    linkedType: 'contact',
    linkedId: FINN.id,
  });
});

test('keeps the form when the scan cannot be uploaded', async () => {
  const { network } = await saveLetterWithScan({ status: 500, body: '' });

  expect(await screen.findByText(/Something went wrong on the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Notice');
  expect(network.listRecords('correspondence')).toEqual([]);
});

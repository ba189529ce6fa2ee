import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

const JOB_PATH = '/jobs/export-1';
const RUNNING_JOB = {
  id: 'export-1',
  title: 'Export of contacts',
  status: 'running',
  completedCount: 30,
  totalCount: 120,
  message: '',
  file: null,
  finishedAt: null,
};

function renderJob(response) {
  return renderApp({
    route: ['Job', { id: RUNNING_JOB.id }],
    prepare: ({ network }) => network.respondTo('GET', JOB_PATH, response),
  });
}

test('shows the progress of a running job', async () => {
  await renderJob({ body: RUNNING_JOB });

  expect(await screen.findByText('30 of 120')).toBeOnTheScreen();
});

test('shows the reason when the job fails while the screen is open', async () => {
  const { network } = await renderJob({ body: RUNNING_JOB });
  await screen.findByText('30 of 120');

  const body = { ...RUNNING_JOB, status: 'failed', message: 'The query no longer exists.' };
  network.respondTo('GET', JOB_PATH, { body });
  await act(async () => network.publish(['jobs']));

  expect(await screen.findByText('The query no longer exists.')).toBeOnTheScreen();
});

test('shares the file of a finished job', async () => {
  const file = { fileName: 'contacts.csv', mimeType: 'text/csv', sizeBytes: 2048 };
  const { network, platform } = await renderJob({ body: { ...RUNNING_JOB, status: 'done', file } });
  const link = { ...file, url: 'https://crm.example/downloads' };
  network.respondTo('GET', `${JOB_PATH}/download-url`, { body: link });

  await userEvent.press(await screen.findByRole('button', { name: 'Share' }));

  await waitFor(() =>
    expect(platform.share.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'contacts.csv' }),
    ),
  );
});

test('says that the result of a deleted job is gone', async () => {
  await renderJob({ status: 404, body: { code: 'not_found', message: 'Gone.' } });

  expect(await screen.findByText('This result is no longer here')).toBeOnTheScreen();
});

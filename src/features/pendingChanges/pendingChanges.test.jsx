import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildRecord, TEST_COLLEAGUE } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const activity = buildRecord('activities', {
  type: 'meeting',
  subject: 'Contract review',
  startAt: '2021-03-01T09:00:00Z',
  durationMin: 20,
});
const activityPath = `/activities/${activity.id}`;

/** Queues `edits` of the activity offline, one after another. */
async function renderWithOfflineEdits(edits) {
  const records = { activities: [activity] };
  const app = await renderApp({ records, isOnline: false, route: ['PendingChanges'] });
  const [openedActivity] = app.network.listRecords('activities');
  for (const fields of edits) {
    await act(() =>
      app.getAccount().recordWriter.updateRecord('activities', openedActivity, fields),
    );
  }
  return app;
}

async function renderConflict(edits, colleagueFields) {
  const app = await renderWithOfflineEdits(edits);
  const currentRecord = app.network.changeRecord('activities', {
    id: activity.id,
    updatedBy: TEST_COLLEAGUE.id,
    ...colleagueFields,
  });
  app.network.respondTo('PATCH', activityPath, ({ body }, respondByDefault) =>
    body.updatedAt === currentRecord.updatedAt
      ? respondByDefault()
      : { status: 409, body: { code: 'conflict', message: 'Changed.', currentRecord } },
  );
  await app.setOnline(true);
  await app.synchronize();
  return { ...app, currentRecord };
}

async function renderRejection() {
  const app = await renderWithOfflineEdits([{ subject: 'Renewal' }]);
  const body = { code: 'forbidden', message: 'Only the owner can do this.' };
  app.network.respondTo('PATCH', activityPath, { status: 403, body });
  await app.setOnline(true);
  await app.synchronize();
  return app;
}

test('says that everything is synced when the outbox is empty', async () => {
  await renderApp({ route: ['PendingChanges'] });

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('lists an offline edit as waiting', async () => {
  await renderWithOfflineEdits([{ subject: 'Renewal' }]);

  expect(
    await screen.findByRole('button', { name: /Renewal.*Edited activity.*Waiting/ }),
  ).toBeOnTheScreen();
});

test('shows one choice with every queued edit of the record', async () => {
  await renderConflict([{ subject: 'Renewal' }, { durationMin: 30 }], { durationMin: 45 });

  expect(await screen.findByRole('radio', { name: /Mine.*Renewal.*30 min/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /Theirs.*Contract review.*45 min/ })).toBeOnTheScreen();
});

test('resends only the changed fields for Keep mine', async () => {
  const app = await renderConflict([{ subject: 'Renewal' }, { durationMin: 30 }], {
    notes: 'Bring it',
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Keep mine' }));

  await screen.findByText('Everything is synced');
  expect(app.network.listRequests('PATCH', activityPath).at(-1).body).toEqual({
    subject: 'Renewal',
    durationMin: 30,
    updatedAt: app.currentRecord.updatedAt,
  });
});

test('drops the edits for Keep theirs', async () => {
  const app = await renderConflict([{ subject: 'Renewal' }, { durationMin: 30 }], {
    durationMin: 45,
  });

  await userEvent.press(await screen.findByRole('radio', { name: /Theirs/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Keep theirs' }));

  await screen.findByText('Everything is synced');
  expect(app.network.listRecords('activities')).toMatchObject([{ durationMin: 45 }]);
});

test('asks nothing when both made the same change', async () => {
  await renderConflict([{ durationMin: 45 }], { durationMin: 45 });

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('keeps a postponed conflict in the list', async () => {
  await renderConflict([{ durationMin: 30 }], { durationMin: 45 });

  await userEvent.press(await screen.findByRole('button', { name: 'Decide later' }));

  expect(screen.getByRole('button', { name: /Contract review.*Choose/ })).toBeOnTheScreen();
});

test('sends a refused change again on Try again', async () => {
  const app = await renderRejection();
  app.network.respondTo('PATCH', activityPath, (_request, respondByDefault) => respondByDefault());

  await userEvent.press(await screen.findByRole('button', { name: /Only the owner can do this/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(app.network.listRecords('activities')[0].subject).toBe('Renewal'));
});

test('discards a refused change after a confirmation', async () => {
  await renderRejection();

  await userEvent.press(await screen.findByRole('button', { name: /Refused/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));
  await userEvent.press(screen.getByRole('button', { name: 'Discard change' }));

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

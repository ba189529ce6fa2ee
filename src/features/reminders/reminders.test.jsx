import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildActivity, getInstant, setCurrentTime } from '../../testing/activities';
import { buildRecord, TEST_COLLEAGUE, TEST_USER } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

function buildReminder(fields) {
  return buildActivity({ startAt: getInstant(0, '14:00'), reminderMin: 15, ...fields });
}

/** Waits until the device has exactly the notifications at `expectedInstants`. */
function expectSchedule(platform, expectedInstants) {
  return waitFor(async () => {
    const notifications = await platform.notifications.listScheduled();
    const actualInstants = notifications.map(({ timestamp }) => new Date(timestamp).toISOString());
    expect(actualInstants.sort()).toEqual(expectedInstants);
  });
}

/** Starts the app with an activity at 14:00 and waits for its notification at 13:45. */
async function startWithReminder(options) {
  const activity = buildReminder();
  const app = await renderApp({ records: { activities: [activity] }, ...options });
  await expectSchedule(app.platform, [getInstant(0, '13:45')]);
  return { ...app, activity };
}

async function changeOnServer({ network, synchronize }, entity, fields) {
  await act(async () => network.changeRecord(entity, fields));
  await synchronize();
}

beforeEach(() => setCurrentTime('2027-03-08T09:05'));
afterEach(() => jest.useRealTimers());

test('moves the notification of an activity that was rescheduled on another phone', async () => {
  const app = await startWithReminder();

  await changeOnServer(app, 'activities', { id: app.activity.id, startAt: getInstant(0, '16:00') });

  await expectSchedule(app.platform, [getInstant(0, '15:45')]);
});

test.each([
  ['marked done', { done: true }],
  ['reassigned', { ownerId: TEST_COLLEAGUE.id }],
  ['deleted', { deletedAt: '2027-03-08T08:00:00Z' }],
])(
  'cancels the notification of an activity that was %s on another phone',
  async (_name, fields) => {
    const app = await startWithReminder();

    await changeOnServer(app, 'activities', { id: app.activity.id, ...fields });

    await expectSchedule(app.platform, []);
  },
);

test('cancels the notification of an activity that is marked done offline', async () => {
  const { platform } = await startWithReminder({ isOnline: false });

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Done: Contract review' }));

  await expectSchedule(platform, []);
});

test('cancels every notification when reminders are switched off', async () => {
  const app = await startWithReminder();

  await changeOnServer(app, 'preferences', { id: TEST_USER.id, remindersEnabled: false });

  await expectSchedule(app.platform, []);
});

describe('with 120 future reminders', () => {
  const listInstants = (firstDayOffset, count, time) =>
    Array.from({ length: count }, (_, index) => getInstant(firstDayOffset + index, time));
  const buildReminders = () =>
    listInstants(1, 120, '14:00').map((startAt) => buildReminder({ startAt }));

  test('schedules the nearest 25', async () => {
    const { platform } = await renderApp({ records: { activities: buildReminders().reverse() } });

    await expectSchedule(platform, listInstants(1, 25, '13:45'));
  });

  test('schedules the 26th after a sync removes the first', async () => {
    const activities = buildReminders();
    const app = await renderApp({ records: { activities } });

    await changeOnServer(app, 'activities', { id: activities[0].id, done: true });

    await expectSchedule(app.platform, listInstants(2, 25, '13:45'));
  });

  test('replaces the notifications that fired while the app was closed', async () => {
    const activities = buildReminders();
    const firedNotification = {
      id: activities[0].id,
      timestamp: Date.parse(getInstant(1, '13:45')),
    };
    setCurrentTime('2027-03-18T18:00');

    const { platform } = await renderApp({
      records: { activities },
      prepare: (device) => device.platform.notifications.schedule(firedNotification),
    });

    await expectSchedule(platform, listInstants(1, 25, '13:45'));
  });
});

test('leaves a due notification for the system to deliver late', async () => {
  const dueActivity = buildReminder({ startAt: getInstant(0, '09:15') });
  const dueNotification = { id: dueActivity.id, timestamp: Date.parse(getInstant(0, '09:00')) };
  const app = await renderApp({ records: { activities: [dueActivity] } });
  await app.platform.notifications.schedule(dueNotification);

  await changeOnServer(app, 'activities', buildReminder());

  await expectSchedule(app.platform, [getInstant(0, '09:00'), getInstant(0, '13:45')]);
});

test('names the contact in the notification', async () => {
  const contact = buildRecord('contacts', { firstName: 'Bo', lastName: 'Smit' });
  const activities = [buildReminder({ contactId: contact.id })];

  const { platform } = await renderApp({ records: { contacts: [contact], activities } });

  await waitFor(async () =>
    expect(await platform.notifications.listScheduled()).toMatchObject([
      { title: 'Contract review', body: expect.stringMatching(/^Today, .* · Bo Smit$/) },
    ]),
  );
});

test('opens the activity of the notification that started the app', async () => {
  const activity = buildReminder();

  await renderApp({
    records: { activities: [activity] },
    prepare: ({ platform }) => platform.notifications.press({ activityId: activity.id }),
  });

  expect(await screen.findByRole('heading', { name: 'Contract review' })).toBeOnTheScreen();
});

describe('permission', () => {
  const setPermission =
    (status) =>
    ({ platform }) =>
      platform.notifications.setPermission(status);

  test('is asked when the first reminder is set, and not before', async () => {
    const { platform } = await renderApp({
      prepare: setPermission('undetermined'),
      route: ['ActivityEditor'],
    });
    await fireEvent.press(await screen.findByRole('button', { name: 'Reminder, None' }));
    expect(platform.notifications.requestPermission).not.toHaveBeenCalled();

    await fireEvent.press(await screen.findByRole('radio', { name: /15 min before/ }));

    expect(platform.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('when denied, a due reminder shows in Home', async () => {
    const activities = [buildReminder({ startAt: getInstant(1, '08:00'), reminderMin: 24 * 60 })];

    await renderApp({ records: { activities }, prepare: setPermission('denied') });

    expect(await screen.findByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
    expect(screen.getByText('Contract review')).toBeOnTheScreen();
  });

  test('for exact alarms is offered in Home', async () => {
    const { platform } = await startWithReminder({
      prepare: (device) =>
        device.platform.notifications.canScheduleExactAlarms.mockResolvedValue(false),
    });

    await fireEvent.press(await screen.findByRole('button', { name: 'Allow' }));

    expect(platform.notifications.openExactAlarmSettings).toHaveBeenCalled();
  });
});

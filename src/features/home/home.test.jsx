import { fireEvent, screen } from '@testing-library/react-native';

import { buildActivity, getInstant, setCurrentTime } from '../../testing/activities';
import { buildRecord, TEST_COLLEAGUE, TEST_USER } from '../../testing/records';
import { recordQueryPlans } from '../../testing/recordQueryPlans';
import { renderApp } from '../../testing/renderApp';

function buildContact(lastName, dayCount, fields) {
  const lastActivityAt = dayCount === null ? null : getInstant(-dayCount);
  return buildRecord('contacts', { lastName, lastActivityAt, ...fields });
}

async function listOutOfTouchTexts() {
  const subtitles = await screen.findAllByText(/^(Last contact|No contact yet)/);
  return subtitles.map((subtitle) => subtitle.props.children);
}

beforeEach(() => setCurrentTime('2027-03-08T09:05'));
afterEach(() => jest.useRealTimers());

test('says that nothing is planned in an empty workspace', async () => {
  await renderApp();

  expect(await screen.findByText('Nothing planned today')).toBeOnTheScreen();
});

test("lists today's open activities only", async () => {
  const activities = [
    buildActivity({ subject: 'Open today' }),
    buildActivity({ subject: 'Done today', done: true }),
    buildActivity({ subject: 'Open tomorrow', startAt: getInstant(1, '00:00') }),
  ];

  await renderApp({ records: { activities } });

  expect(await screen.findByText('Open today')).toBeOnTheScreen();
  expect(screen.queryByText(/Done today|Open tomorrow/)).toBeNull();
});

test('shows how late an overdue activity is', async () => {
  await renderApp({ records: { activities: [buildActivity({ startAt: getInstant(-3) })] } });

  expect(await screen.findByText('3 days late')).toBeOnTheScreen();
});

test('See all lists every overdue activity', async () => {
  const activities = [1, 2, 3, 4, 5].map((dayCount) =>
    buildActivity({ startAt: getInstant(-dayCount) }),
  );
  await renderApp({ records: { activities } });

  await fireEvent.press(await screen.findByRole('button', { name: 'See all overdue activities' }));

  expect(await screen.findByText('5 days late')).toBeOnTheScreen();
});

test("shows a colleague's activity under Everyone and not under Mine", async () => {
  await renderApp({ records: { activities: [buildActivity({ ownerId: TEST_COLLEAGUE.id })] } });
  expect(await screen.findByText('Nothing planned today')).toBeOnTheScreen();

  await fireEvent.press(await screen.findByRole('tab', { name: 'Everyone' }));

  expect(await screen.findByText('Contract review')).toBeOnTheScreen();
});

describe('out of touch', () => {
  test('lists contacts past the threshold, latest first, then those never contacted', async () => {
    const contacts = [null, 120, 91, 90].map((dayCount) => buildContact('Smit', dayCount));

    await renderApp({ records: { contacts } });

    expect(await listOutOfTouchTexts()).toEqual([
      'Last contact 91 days ago',
      'Last contact 120 days ago',
      'No contact yet',
    ]);
  });

  test("uses the user's threshold", async () => {
    const preferences = [
      buildRecord('preferences', { id: TEST_USER.id, attentionThresholdDays: 7 }),
    ];

    await renderApp({ records: { preferences, contacts: [buildContact('Smit', 8)] } });

    expect(await listOutOfTouchTexts()).toEqual(['Last contact 8 days ago']);
  });

  test("lets a contact's own threshold override the user's", async () => {
    const contacts = [
      buildContact('Smit', 20, { attentionThresholdDays: 14 }),
      buildContact('Berg', 100, { attentionThresholdDays: 180 }),
    ];

    await renderApp({ records: { contacts } });

    expect(await listOutOfTouchTexts()).toEqual(['Last contact 20 days ago']);
  });

  test('is found without scanning the contacts', async () => {
    let listPlanSteps;
    await renderApp({
      prepare({ platform }) {
        listPlanSteps = recordQueryPlans(platform);
      },
    });
    await fireEvent.press(await screen.findByRole('tab', { name: 'Everyone' }));
    await screen.findByRole('tab', { name: 'Everyone', selected: true });

    const steps = await listPlanSteps(/attention_threshold_days IS NULL/);

    expect(steps).toContain(
      'SEARCH contacts USING INDEX contacts_last_activity (last_activity_at<?)',
    );
    expect(steps.filter((step) => step.startsWith('SCAN contact'))).toEqual([]);
  });

  test('drops a contact once an activity with them is marked done offline', async () => {
    const contact = buildContact('Smit', 100);
    const activities = [buildActivity({ contactId: contact.id })];
    await renderApp({ records: { contacts: [contact], activities }, isOnline: false });

    await fireEvent.press(await screen.findByRole('checkbox', { name: 'Done: Contract review' }));

    expect(await screen.findByText('No one is out of touch')).toBeOnTheScreen();
  });
});

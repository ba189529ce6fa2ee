import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildActivity, getInstant, setCurrentTime } from '../../testing/activities';
import { TEST_COLLEAGUE } from '../../testing/records';
import { recordQueryPlans } from '../../testing/recordQueryPlans';
import { renderApp } from '../../testing/renderApp';

const BLOCK_NAME = /^Contract review, /;

function openPlanner(activities) {
  return renderApp({ records: { activities }, route: ['Main', { screen: 'Planner' }] });
}

async function press(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

// A Monday.
beforeEach(() => setCurrentTime('2027-03-08T09:05'));
afterEach(() => jest.useRealTimers());

test("shows a colleague's activity once the colleague is chosen", async () => {
  await openPlanner([buildActivity({ ownerId: TEST_COLLEAGUE.id })]);
  await press('Choose people');
  expect(screen.queryByLabelText(BLOCK_NAME)).toBeNull();

  await press(/Daan Mulder/, 'checkbox');

  expect(await screen.findByLabelText(BLOCK_NAME)).toBeOnTheScreen();
});

test('shows Sunday in the week view', async () => {
  await openPlanner([buildActivity({ startAt: getInstant(6) })]);

  await press('Week', 'tab');

  expect(await screen.findByLabelText(BLOCK_NAME)).toBeOnTheScreen();
});

test('opens the day from overlapping activities in the week view', async () => {
  await openPlanner([buildActivity(), buildActivity({ id: 'overlapping', subject: 'Site visit' })]);
  await press('Week', 'tab');

  await press(/^2 activities on /);

  expect(await screen.findByRole('tab', { name: 'Day', selected: true })).toBeOnTheScreen();
});

test('shows an activity of several days on its last day', async () => {
  await openPlanner([buildActivity({ startAt: getInstant(-4), durationMin: 4 * 24 * 60 })]);

  expect(await screen.findByLabelText(BLOCK_NAME)).toBeOnTheScreen();
});

test('lists the coming activities by day', async () => {
  await openPlanner([buildActivity({ startAt: getInstant(1) })]);

  await press('List', 'tab');

  expect(await screen.findByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
});

test('plans an activity in a pressed slot', async () => {
  const { network } = await openPlanner([]);

  await press(/^Plan on .* at (14:00|2\sPM)$/);
  await fireEvent.changeText(await screen.findByLabelText('Subject'), 'Demo');
  await press('Save');

  await waitFor(() =>
    expect(network.listRecords('activities')).toMatchObject([{ startAt: getInstant(0, '14:00') }]),
  );
});

test('reads activities only by a range of start times', async () => {
  let listPlanSteps;
  await renderApp({
    route: ['Main', { screen: 'Planner' }],
    prepare({ platform }) {
      listPlanSteps = recordQueryPlans(platform);
    },
  });
  await press('List', 'tab');
  await press('Choose people');
  await press(/Whole team/, 'checkbox');
  await press('Week', 'tab');
  await screen.findByRole('tab', { name: 'Week', selected: true });

  const steps = await listPlanSteps(/FROM activities AS activity/);

  const activitySteps = steps.filter((step) => /^(SCAN|SEARCH) activity /.test(step));
  expect(activitySteps).not.toHaveLength(0);
  expect(activitySteps.filter((step) => !/start_at[<>]/.test(step))).toEqual([]);
});

describe('moving with a screen reader', () => {
  async function moveLater() {
    const { network } = await openPlanner([buildActivity()]);
    await fireEvent(await screen.findByLabelText(BLOCK_NAME), 'accessibilityAction', {
      nativeEvent: { actionName: 'later' },
    });
    return () => network.listRecords('activities')[0].startAt;
  }

  test('takes a step of 15 minutes', async () => {
    const getStartAt = await moveLater();

    await waitFor(() => expect(getStartAt()).toBe(getInstant(0, '10:15')));
  });

  test('can be undone', async () => {
    const getStartAt = await moveLater();
    await waitFor(() => expect(getStartAt()).toBe(getInstant(0, '10:15')));

    await press('Undo');

    await waitFor(() => expect(getStartAt()).toBe(getInstant(0, '10:00')));
  });
});

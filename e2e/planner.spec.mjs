import { getInstant } from '../dev/seed/dates.mjs';
import { expect, goOffline, goOnline, test } from './support/fixtures.mjs';

const HOUR_HEIGHT = 64;

function getBlock(page) {
  return page.getByRole('button', { name: /^Contract review, / });
}

function createMeeting(api, startAt) {
  const fields = { type: 'meeting', subject: 'Contract review', durationMin: 60, startAt };
  return api.createRecord('activities', fields);
}

async function openPlanner(page) {
  await page.getByRole('tab', { name: 'Planner' }).click();
}

/** Presses the meeting until it lifts, and returns the position of the pointer. */
async function liftBlock(page) {
  await getBlock(page).hover();
  const { x, y, width, height } = await getBlock(page).boundingBox();
  await page.mouse.down();
  await expect(page.getByRole('status').filter({ hasText: /\d:\d\d/ })).toBeVisible();
  return { x: x + width / 2, y: y + height / 2 };
}

test('shows on a second device an activity dragged while offline', async ({
  page,
  api,
  openDevice,
}) => {
  await createMeeting(api, getInstant(0, '10:00'));
  await page.clock.setSystemTime(getInstant(0, '09:00'));
  await page.goto('/');
  await openPlanner(page);
  const secondPage = await openDevice();
  await openPlanner(secondPage);
  await expect(getBlock(secondPage)).toHaveAccessibleName(/10:00 – 11:00/);
  await expect(getBlock(page)).toBeVisible();
  await goOffline(page);

  const { x, y } = await liftBlock(page);
  await page.mouse.move(x, y + 1.3 * HOUR_HEIGHT, { steps: 4 });
  await page.mouse.up();

  await expect(getBlock(page)).toHaveAccessibleName(/11:15 – 12:15/);
  await goOnline(page);
  await expect(getBlock(secondPage)).toHaveAccessibleName(/11:15 – 12:15/);
});

test('turns to the next day on a swipe', async ({ page, api }) => {
  await createMeeting(api, getInstant(1, '10:00'));
  await page.goto('/');
  await openPlanner(page);
  await expect(page.getByRole('img', { name: 'Current time' })).toBeAttached();

  await page.mouse.move(300, 500);
  await page.mouse.down();
  await page.mouse.move(120, 500, { steps: 6 });
  await page.mouse.up();

  await expect(getBlock(page)).toBeVisible();
});

test.describe('in Amsterdam', () => {
  test.use({ timezoneId: 'Europe/Amsterdam' });

  test('keeps 09:00 when a meeting is dragged into summer time', async ({ page, api }) => {
    const meeting = await createMeeting(api, '2027-03-22T08:00:00Z');
    await page.clock.install({ time: '2027-03-22T07:00:00Z' });
    await page.goto('/');
    await openPlanner(page);
    await page.getByRole('tab', { name: 'Week' }).click();
    await expect(page.getByRole('tab', { name: 'Week', selected: true })).toBeVisible();
    const { x, y } = await liftBlock(page);

    // With the clock paused, the side edge turns exactly one page however slow the machine is.
    await page.clock.pauseAt('2027-03-22T07:10:00Z');
    await page.mouse.move(page.viewportSize().width - 4, y, { steps: 4 });
    await page.clock.runFor(1000);
    await page.mouse.move(x, y, { steps: 4 });
    await page.clock.resume();
    await expect(page.getByRole('button', { name: 'Monday 29 March' })).toBeVisible();
    await page.mouse.up();

    await expect(getBlock(page)).toHaveAccessibleName(/Mon 29 Mar, 0?9:00/);
    await expect
      .poll(async () => new Date((await api.getRecord('activities', meeting.id)).startAt))
      .toEqual(new Date('2027-03-29T07:00:00Z'));
  });
});

import { getInstant } from '../../seed/dates.mjs';
import { expect, startApp, test } from '../fixtures.mjs';

async function openPlanner(page) {
  await page.clock.setSystemTime(getInstant(0, '09:20'));
  await startApp(page);
  await page.getByRole('tab', { name: 'Planner' }).click();
}

test('views', async ({ page, capture }) => {
  await openPlanner(page);
  const block = page.getByRole('button', { name: /^Contract review, / });
  await expect(block).toBeVisible();
  await capture('day');

  await page.getByRole('button', { name: 'Choose people' }).click();
  await page.getByRole('checkbox', { name: 'Whole team' }).click();
  await capture('people');
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await capture('day-team');

  await page.getByRole('tab', { name: 'Week' }).click();
  await capture('week');
  await page.getByRole('tab', { name: 'List' }).click();
  await capture('list');
  await page.getByRole('button', { name: 'Go to a date' }).click();
  await capture('go-to-date');
  await page.getByRole('button', { name: 'Cancel' }).click();

  // The block is never released, so the shared seed stays as it is.
  await page.getByRole('tab', { name: 'Day' }).click();
  await block.hover();
  await page.mouse.down();
  await expect(page.getByText('release to move')).toBeVisible();
  const { x, y } = await block.boundingBox();
  await page.mouse.move(x + 60, y - 60, { steps: 5 });
  await capture('drag');
});

test.describe('in an empty workspace', () => {
  test.use({ role: 'empty' });

  test('list', async ({ page, capture }) => {
    await openPlanner(page);
    await page.getByRole('tab', { name: 'List' }).click();
    await expect(page.getByText(/^There are no activities/)).toBeVisible();
    await capture('empty');
  });
});

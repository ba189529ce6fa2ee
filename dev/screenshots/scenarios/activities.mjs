import { getInstant } from '../../seed/dates.mjs';
import { expect, goOffline, test } from '../fixtures.mjs';

/** Opens Home and goes offline, so that the scenario's edits stay out of the shared seed. */
async function openHomeOffline(page) {
  await page.clock.setSystemTime(getInstant(0, '09:20'));
  await page.goto('/');
  await expect(page.getByText(/^Last contact/).first()).toBeVisible();
  await expect(page.getByText('Getting your workspace')).toBeHidden();
  await goOffline(page);
}

test('detail, brief and editor', async ({ page, capture }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /Contract review/ }).click();
  await expect(page.getByText('Last conversations')).toBeVisible();
  await capture('detail');
  await page.getByText('Linked to').scrollIntoViewIfNeeded();
  await capture('brief');

  await page.getByRole('button', { name: 'Reschedule' }).click();
  await capture('reschedule');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 100 } });
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await capture('editor');
  await page.getByRole('button', { name: 'More details' }).click();
  await page.getByRole('button', { name: /^Owner/ }).scrollIntoViewIfNeeded();
  await capture('editor-details');
});

test('timeline', async ({ page, capture }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /Contract review/ }).click();
  await page.getByRole('button', { name: /Mira Okafor Head/ }).click();
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await capture('timeline');
});

test('logging a call', async ({ page, capture }) => {
  await openHomeOffline(page);
  await page.getByRole('tab', { name: 'Everyone' }).click();
  await page
    .getByRole('button', { name: /^Call [A-Z]/ })
    .last()
    .click();
  await page.getByRole('radio', { name: '1 week' }).click();
  await capture('log-call');
});

test('next step', async ({ page, capture }) => {
  await openHomeOffline(page);
  await page
    .getByRole('button', { name: /Last contact \d+ days/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Log', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('editor-invalid');
  await page.getByLabel('Subject').fill('Caught up at the trade fair');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('What’s the next step?')).toBeVisible();
  await capture('next-step');
});

import { expect, test } from '../fixtures.mjs';

const getButton = (page, name) => page.getByRole('button', { name });
const goBack = (page) => getButton(page, 'Back').click();

async function openAdmin(page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Admin/).click();
  await expect(page.getByText('Company details and logo')).toBeVisible();
}

test.use({ role: 'admin' });

test('users', async ({ page, capture }) => {
  await openAdmin(page);
  await capture('admin');
  await getButton(page, /^Users/).click();
  await expect(page.getByText('Lars Hoekstra')).toBeVisible();
  await capture('users');
  await getButton(page, 'Invite a colleague').click();
  await capture('invite');
  await goBack(page);
  await getButton(page, /Daan Mulder/).click();
  await capture('user');
  await getButton(page, 'Deactivate').click();
  await capture('deactivate');
});

test('workspace lists', async ({ page, capture }) => {
  await openAdmin(page);
  await getButton(page, /Company details and logo/).click();
  await capture('workspace');
  await goBack(page);
  await getButton(page, /^Labels/).click();
  await capture('labels');
  await getButton(page, /^Customer/).click();
  await capture('label-editor');
  await goBack(page);
  await goBack(page);
  await getButton(page, /^Activity types/).click();
  await capture('activity-types');
  await getButton(page, /^Demo/).click();
  await capture('activity-type-editor');
});

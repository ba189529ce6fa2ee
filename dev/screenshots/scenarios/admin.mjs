import { expect, startApp, test } from '../fixtures.mjs';

const getButton = (page, name) => page.getByRole('button', { name });
const goBack = (page) => getButton(page, 'Back').click();

async function openAdmin(page) {
  await startApp(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Admin/).click();
  await expect(page.getByText('Company details and logo')).toBeVisible();
}

test.use({ role: 'admin' });

test('users', async ({ page, api, capture }) => {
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

  // The handover is answered here, so that Daan stays active for the other scenarios.
  const { items: users } = await api.get('/users');
  const job = {
    id: 'handover',
    title: 'Handover from Daan Mulder',
    status: 'running',
    totalCount: 0,
  };
  const user = users.find(({ name }) => name === 'Daan Mulder');
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route('**/deactivate', (route) => route.fulfill({ headers, json: { user, job } }));
  await page.route('**/jobs/handover', (route) => route.fulfill({ headers, json: job }));
  await getButton(page, /^Successor/).click();
  await page.getByRole('radio', { name: 'Sanne Visser' }).click();
  await getButton(page, 'Deactivate and hand over').click();
  await expect(page.getByText('Working…')).toBeVisible();
  await capture('handover-running');
  const message = '412 records now belong to Sanne Visser.';
  Object.assign(job, { status: 'done', message, finishedAt: new Date() });
  await expect(page.getByText(message)).toBeVisible();
  await capture('handover-done');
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
  await goBack(page);
  await goBack(page);
  await getButton(page, /^Lost reasons/).click();
  await capture('lost-reasons');
});

import { openLink } from './support/device.js';
import { expect, test } from './support/fixtures.mjs';

const NEW_PASSWORD = 'a long new password';

const getButton = (page, name) => page.getByRole('button', { name });
const getField = (page, name) => page.getByRole('textbox', { name, exact: true });
const getMoreTab = (page) => page.getByRole('tab', { name: 'More' });

async function readCode(mailSink, to) {
  const message = await mailSink.waitForMessage({ to });
  return message.text.match(/^\d{6}$/m)[0];
}

async function openMoreRow(page, name) {
  await getMoreTab(page).click();
  await getButton(page, name).click();
}

test.describe('signed out', () => {
  test.use({ isSignedIn: false });

  test('signs in with a mailed code', async ({ page, workspace, mailSink }) => {
    const { email } = workspace.getLogin('admin');
    await page.goto('/');
    await getField(page, 'E-mail').fill(email);
    await getButton(page, 'E-mail me a code').click();

    await getField(page, 'Six-digit code').fill(await readCode(mailSink, email));

    await expect(getMoreTab(page)).toBeVisible();
  });

  test('resets a forgotten password and signs in with it', async ({
    page,
    workspace,
    mailSink,
  }) => {
    const { email } = workspace.getLogin('admin');
    await page.goto('/');
    await getField(page, 'E-mail').fill(email);
    await getButton(page, 'Forgot password?').click();
    await getButton(page, 'Send the code').click();
    await getField(page, 'Six-digit code').fill(await readCode(mailSink, email));
    await getField(page, 'New password').fill(NEW_PASSWORD);
    await getButton(page, 'Save and sign in').click();

    await openMoreRow(page, /^Settings/);
    await getButton(page, 'Sign out').click();
    await getButton(page.getByRole('dialog'), 'Sign out').click();
    await getField(page, 'E-mail').fill(email);
    await getField(page, 'Password').fill(NEW_PASSWORD);
    await getButton(page, 'Sign in').click();

    await expect(getMoreTab(page)).toBeVisible();
  });

  test('joins through an invitation', async ({ page, openDevice, workspace, mailSink }) => {
    const email = `noor@${workspace.domain}`;
    const adminPage = await openDevice('admin');
    await openMoreRow(adminPage, /^Admin/);
    await getButton(adminPage, /^Users/).click();
    await getButton(adminPage, 'Invite a colleague').click();
    await getField(adminPage, 'E-mail').fill(email);
    await adminPage.getByRole('radio', { name: /^Sales lead/ }).click();
    await getButton(adminPage, 'Send invitation').click();
    await expect(getButton(adminPage, email)).toBeVisible();

    const message = await mailSink.waitForMessage({ to: email });
    await page.goto('/');
    await expect(getButton(page, 'Sign in')).toBeVisible();
    await openLink(page, message.text.match(/entente:\S+/)[0]);
    await getButton(page, 'Continue').click();
    await getField(page, 'Your name').fill('Noor Berg');
    await getField(page, 'Choose a password').fill(NEW_PASSWORD);
    await getButton(page, 'Create my account').click();

    await expect(getMoreTab(page)).toBeVisible();
    await expect(getButton(adminPage, /Noor Berg\s*Sales lead/)).toBeVisible();
  });
});

test('deactivation signs the user out and hands over their records', async ({
  page,
  api,
  workspace,
  openDevice,
}) => {
  const salesClient = await workspace.getClient('sales');
  const contact = await salesClient.createRecord('contacts', { lastName: 'Berg' });
  const salesPage = await openDevice('sales');
  await expect(getMoreTab(salesPage)).toBeVisible();

  await page.goto('/');
  await openMoreRow(page, /^Admin/);
  await getButton(page, /^Users/).click();
  await getButton(page, salesClient.user.name).click();
  await getButton(page, 'Deactivate').click();
  await getButton(page, /^Successor/).click();
  await page.getByRole('radio', { name: api.user.name }).click();
  await getButton(page, 'Deactivate and hand over').click();

  await expect(page.getByText(`1 record now belongs to ${api.user.name}.`)).toBeVisible();
  await expect(salesPage.getByText(/its saved data has been removed/)).toBeVisible();
  expect((await api.getRecord('contacts', contact.id)).ownerId).toBe(api.user.id);
});

test('a device that is signed out from another loses its session', async ({ page, api }) => {
  await page.goto('/');
  await openMoreRow(page, /^Settings/);
  await getButton(page, /^Devices/).click();

  await getButton(page, 'Sign out Unnamed device').click();
  await getButton(page, 'Sign out device').click();

  await expect(page.getByText('Unnamed device is signed out')).toBeVisible();
  await expect(api.get('/users')).rejects.toMatchObject({ status: 401 });
});

test('an assignment reaches the inbox live and opens its record', async ({
  page,
  api,
  workspace,
}) => {
  const colleague = await workspace.getClient('manager');
  await page.goto('/');
  await expect(getButton(page, 'Notifications')).toBeVisible();

  const fields = { firstName: 'Ana', lastName: 'Berg', ownerId: api.user.id };
  await colleague.createRecord('contacts', fields);
  await getButton(page, 'Notifications, 1 unread').click();
  await getButton(page, `${colleague.user.name} assigned a contact to you`).click();

  await expect(page.getByRole('heading', { name: 'Ana Berg' })).toBeVisible();
  await expect.poll(async () => (await api.listRecords('notifications'))[0].readAt).not.toBeNull();
});

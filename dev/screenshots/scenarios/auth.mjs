import { USERS } from '../../seed/logins.mjs';
import { expect, goOffline, test } from '../fixtures.mjs';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

test.describe('signed out', () => {
  test.use({ isSignedIn: false });

  test('sign-in', async ({ page, capture }) => {
    await page.goto('/');
    await getField(page, 'E-mail').fill(USERS.daan.email);
    await getField(page, 'Password').fill('not-the-password');
    await capture('sign-in');
    await getButton(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('wrong-password');
    await getButton(page, 'Change server').click();
    await capture('change-server');
  });

  test('offline', async ({ page, capture }) => {
    await page.goto('/');
    await expect(getButton(page, 'Sign in')).toBeVisible();
    await goOffline(page);
    await getButton(page, 'Sign in').click();
    await capture('offline-with-errors');
  });

  test('codes', async ({ page, capture }) => {
    await page.goto('/');
    await getField(page, 'E-mail').fill('anna@example.com');
    await getButton(page, 'E-mail me a code').click();
    await getField(page, 'Six-digit code').fill('4821');
    await capture('code');
    await getButton(page, 'Back').click();
    await getButton(page, 'Forgot password?').click();
    await capture('forgot-password');
    await getButton(page, 'Send the code').click();
    await expect(getField(page, 'New password')).toBeVisible();
    await capture('reset-password');
  });

  test('invitation', async ({ page, capture, mailSink }) => {
    const message = await mailSink.waitForMessage({ to: 'lars@kompas.example' });
    await page.goto('/');
    await getButton(page, 'I have an invitation').click();
    await getField(page, 'Invitation code').fill(message.text.match(/\w{4}(-\w{4}){3}/)[0]);
    await capture('invitation');
    await getButton(page, 'Continue').click();
    await expect(getField(page, 'Your name')).toBeVisible();
    await capture('accept-invitation');
  });
});

test('expired session', async ({ page, capture }) => {
  const refusal = { status: 401, json: { code: 'session_expired', message: 'Expired' } };
  await page.route(/\/(auth\/refresh|sync\/status)$/, (route) => route.fulfill(refusal));
  await page.goto('/');
  await expect(page.getByText('View saved data')).toBeVisible();
  await capture('expired');
});

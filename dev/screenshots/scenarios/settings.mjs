import { expect, goOffline, startApp, test } from '../fixtures.mjs';

const getButton = (page, name) => page.getByRole('button', { name });

async function visit(page, capture, rowName, captureName) {
  await getButton(page, rowName).click();
  await capture(captureName);
  await getButton(page, 'Back').click();
}

test('more and settings', async ({ page, capture, signInDevice }) => {
  await signInDevice('sales');
  // Every scenario signs in anew, without a device name; the picture shows two of those sessions.
  await page.route('**/devices', async (route) => {
    const response = await route.fetch();
    const { items } = await response.json();
    const namedItems = ['iPhone', 'Pixel 9'].map((name, index) => ({ ...items[index], name }));
    await route.fulfill({ response, json: { items: namedItems } });
  });
  await startApp(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('Kompas Sensing')).toBeVisible();
  await capture('more');
  await getButton(page, /^Settings/).click();
  await capture('settings');
  await visit(page, capture, /^Out of touch after/, 'attention-threshold');
  await visit(page, capture, /^Profile/, 'profile');
  await visit(page, capture, /^Password/, 'password');
  await visit(page, capture, /^Devices/, 'devices');

  await goOffline(page);
  await visit(page, capture, /^Password/, 'password-offline');
  await getButton(page, /^Notifications/).click();
  await page.getByRole('switch', { name: 'Morning digest' }).click();
  await capture('notification-settings');
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await capture('sign-out-with-changes');
});

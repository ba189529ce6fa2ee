import { openLink } from '../../../e2e/support/device.js';
import { expect, goOffline, startApp, test } from '../fixtures.mjs';

const SYNC_REQUEST = /\/auth\/refresh|\/sync\/|updatedSince=/;

const selectTab = (page, name) => page.getByRole('tab', { name }).last().click();
const press = (page, name) => page.getByRole('button', { name }).last().click();

/** From the More tab, the rows that lead to each screen whose content comes from the server. */
const ROWS_BY_SCREEN = {
  reports: [/^Reports/],
  'query-results': [/^Queries/, /^Newsletter readers/],
  members: [/^Campaigns/, /Demo day/, /All members/],
  thread: [/^Mail/, /^Pilot results/],
  'mail-settings': [/^Mail/, 'Mail settings'],
  'template-preview': [/^Templates/, /^After a meeting/],
  labels: [/^Labels and letters/],
  imports: [/^Import/],
  'calendar-feed': [/^Integrations/, /^Calendar feed/],
  devices: [/^Settings/, /^Devices/],
};

/** Lets the first pull finish, then hands every request except those of sync to `handleRoute`. */
async function openApp(page, settings, handleRoute) {
  await startApp(page);
  await expect(page.getByText(/^Last contact/).first()).toBeVisible();
  if (handleRoute) {
    await page.route(
      (url) => url.origin === settings.serverUrl && !SYNC_REQUEST.test(url.href),
      handleRoute,
    );
  }
}

async function captureServerScreens(page, capture, stateName, stateLocator) {
  async function captureState(screenName) {
    await expect(stateLocator.filter({ visible: true }).last()).toBeVisible();
    await capture(`${stateName}-${screenName}`);
  }

  await selectTab(page, 'Sales');
  await captureState('cockpit');
  await selectTab(page, 'More');
  for (const [screenName, rowNames] of Object.entries(ROWS_BY_SCREEN)) {
    for (const rowName of rowNames) {
      await press(page, rowName);
    }
    await captureState(screenName);
    for (let index = 0; index < rowNames.length; index++) {
      await press(page, 'Back');
    }
  }
}

async function searchEverywhere(page, text) {
  await selectTab(page, 'Home');
  await press(page, /^Search$/);
  await page.getByRole('searchbox').fill(text);
}

test('loading', async ({ page, settings, capture }) => {
  await openApp(page, settings, () => {});
  await captureServerScreens(page, capture, 'loading', page.getByRole('progressbar'));
  await searchEverywhere(page, 'halden');
  await capture('loading-search');
});

test('error', async ({ page, settings, capture }) => {
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await openApp(page, settings, (route) => route.fulfill({ status: 500 }));
  await captureServerScreens(page, capture, 'error', retryButton);
  await searchEverywhere(page, 'halden');
  await expect(retryButton).toBeVisible();
  await capture('error-search');
});

test('offline', async ({ page, settings, capture }) => {
  await openApp(page, settings);
  await goOffline(page);
  await captureServerScreens(page, capture, 'offline', page.getByText(/connection|online|offline/));
});

test('no permission', async ({ page, settings, capture }) => {
  const json = { code: 'forbidden', message: "Your role doesn't allow this." };
  await openApp(page, settings, (route) => route.fulfill({ status: 403, json }));
  await openLink(page, 'entente://reports');
  await expect(page.getByText(json.message)).toBeVisible();
  await capture('no-permission');
});

test('no results', async ({ page, settings, capture }) => {
  await openApp(page, settings);
  await searchEverywhere(page, 'zebra');
  await expect(page.getByText(/^No(thing)? /).last()).toBeVisible();
  await capture('no-results-search');
  await openLink(page, 'entente://mail');
  await page.getByRole('searchbox').last().fill('zebra');
  await expect(page.getByRole('button', { name: /^Pilot results/ })).toBeHidden();
  await capture('no-results-mail');
});

test('before the first pull', async ({ page, capture }) => {
  await page.route(/\/(contacts|sales|activities)\?.*updatedSince=/, () => {});
  await page.goto('/');
  await selectTab(page, 'Relations');
  await capture('first-pull-contacts');
  await selectTab(page, 'Sales');
  await selectTab(page, 'Pipeline');
  await capture('first-pull-pipeline');
  await goOffline(page);
  await selectTab(page, 'Relations');
  await capture('first-pull-offline');
});

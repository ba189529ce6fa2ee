import { AxeBuilder } from '@axe-core/playwright';
import { createLinkedRecords } from './support/createLinkedRecords.mjs';
import { openLink } from './support/device.js';
import { expect, test } from './support/fixtures.mjs';

const DISABLED_RULES = [
  // Landmarks, skip links and a heading outline belong to a web document; a phone screen has none.
  'bypass',
  'landmark-one-main',
  'region',
  'page-has-heading-one',
  'heading-order',
  // HTML has no selected button. React Native has no aria-pressed, and announces aria-selected.
  'aria-allowed-attr',
  // It compares a label with all DOM text in the control, which includes an avatar's initials.
  'label-content-name-mismatch',
];

const NAMES = { firstName: 'Ana', lastName: 'Berg', organizationName: 'Kade', title: 'Renewal' };

test.use({ reducedMotion: 'reduce' });

const selectTab = (page, name) => page.getByRole('tab', { name, exact: true }).last().click();
const press = (page, name) =>
  page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .last()
    .click();

async function listViolations(axeBuilder) {
  // Legacy mode checks in the page itself, without opening a second one for every run.
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Waits for `content`, then checks every rule in light and the contrast in dark. */
async function expectAccessible(page, content) {
  const text = page.getByText(content).filter({ visible: true }).last();
  await expect(text).toBeVisible();
  // Frames hold mail and web pages that others wrote.
  const createBuilder = () => new AxeBuilder({ page }).options({ iframes: false });
  const lightViolations = await listViolations(createBuilder().disableRules(DISABLED_RULES));
  expect.soft(lightViolations, `${content} in light`).toEqual([]);

  const lightColor = await text.evaluate((element) => getComputedStyle(element).color);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(text).not.toHaveCSS('color', lightColor);
  const darkViolations = await listViolations(createBuilder().withRules('color-contrast'));
  expect.soft(darkViolations, `${content} in dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(text).toHaveCSS('color', lightColor);
}

async function expectAccessibleSheet(page, buttonName, content) {
  await press(page, buttonName);
  await expectAccessible(page, content);
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 20 } });
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Checks the screen that the button opens, and returns from it. */
async function expectAccessibleScreen(page, buttonName, content) {
  await press(page, buttonName);
  await expectAccessible(page, content);
  await press(page, /^(Back|Close)$/);
}

async function openApp(page, api) {
  const records = await createLinkedRecords(api, NAMES);
  await page.goto('/');
  await expect(page.getByText('Proposals to follow up')).toBeVisible();
  await expect(page.getByText('Getting your workspace')).toBeHidden();
  return records;
}

test.describe('signed out', () => {
  test.use({ isSignedIn: false });

  test('signing in is accessible', async ({ page }) => {
    await page.goto('/');
    await press(page, 'Sign in');
    await expectAccessible(page, /^Enter your e-mail/);
    await expectAccessibleSheet(page, 'Change server', 'Server address');
    await expectAccessibleScreen(page, 'I have an invitation', 'Invitation code');
  });
});

test('Home, the planner and activities are accessible', async ({ page, api }) => {
  await openApp(page, api);
  await expectAccessible(page, 'Proposals to follow up');
  await expectAccessibleSheet(page, 'Add', 'Organization');
  await expectAccessibleScreen(page, /^Notifications/, 'No notifications yet');
  await press(page, 'Search');
  await page.getByRole('searchbox').fill('Kade');
  await expectAccessible(page, 'Kade Group');
  await press(page, 'Back');

  await selectTab(page, 'Planner');
  await expectAccessible(page, 'Renewal');
  await expectAccessibleSheet(page, 'Choose people', 'Whole team');
  await selectTab(page, 'Week');
  await expectAccessible(page, 'Renewal');
  await press(page, /^Renewal, /);
  await expectAccessible(page, 'Reschedule');
  await expectAccessibleScreen(page, 'Edit', 'Subject');
});

test('contacts are accessible', async ({ page, api }) => {
  await openApp(page, api);
  await selectTab(page, 'Relations');
  await expectAccessible(page, 'Ana Berg');
  await expectAccessibleSheet(page, 'Filter and sort', 'Done');
  await press(page, /^Ana Berg/);
  await expectAccessible(page, 'Primary');
  await expectAccessibleScreen(page, 'Edit contact', 'Last name');
  await expectAccessibleScreen(page, 'Add employment', 'Start date');
  await expectAccessibleScreen(page, 'Add a profile', 'Link or handle');
  await expectAccessibleSheet(page, 'More actions', 'Changed jobs');
  await selectTab(page, 'Favours');
  await expectAccessible(page, /^Balance/);
  await expectAccessibleScreen(page, /^Renewal/, 'Date');
});

test('organizations, the network and documents are accessible', async ({ page, api }) => {
  const { organization, document } = await openApp(page, api);
  await openLink(page, `entente://organizations/${organization.id}`);
  await expectAccessible(page, /Centre of Den Haag/);
  await expectAccessibleScreen(page, 'Edit organization', 'Website');
  await selectTab(page, 'Concern tree');
  await expectAccessible(page, 'Open in group');
  await selectTab(page, 'Connections');
  await expectAccessibleScreen(page, 'Add connection', 'Note');
  await expectAccessibleScreen(page, /Network/, /^Tap anyone/);
  await openLink(page, 'entente://map');
  await expectAccessible(page, /^\d+ on the map/);
  await openLink(page, `entente://documents/${document.id}`);
  await expectAccessible(page, 'Versions');
  await expectAccessibleScreen(page, 'Rename or move', 'Title');
});

test('sales are accessible', async ({ page, api }) => {
  await openApp(page, api);
  await selectTab(page, 'Sales');
  await expectAccessible(page, 'Pipeline by stage');
  await expectAccessibleSheet(page, /^Period:/, 'This year');
  await selectTab(page, 'Pipeline');
  await expectAccessible(page, 'Renewal');
  await selectTab(page, 'Monitor');
  await expectAccessible(page, 'Snooze');
  await press(page, /^Renewal/);
  await expectAccessible(page, 'Overview');
  await expectAccessibleScreen(page, 'Edit', 'Amount');
  await openLink(page, 'entente://reports');
  await expectAccessible(page, 'Activities per user');
});

test('mail, campaigns and the office tools are accessible', async ({ page, api }) => {
  const { campaign, query } = await openApp(page, api);
  await openLink(page, 'entente://mail');
  await expectAccessible(page, 'No mail yet');
  await expectAccessibleScreen(page, 'Mail settings', 'Connect an archive mailbox');
  await openLink(page, `entente://campaigns/${campaign.id}`);
  await expectAccessible(page, 'Review and launch');
  await expectAccessibleScreen(page, 'Edit campaign', 'Goal');
  await openLink(page, `entente://queries/${query.id}`);
  await expectAccessible(page, '1 contact');
  await expectAccessibleSheet(page, 'Export', 'Excel workbook');
  await expectAccessibleScreen(page, 'Edit', 'Add a condition');
  await openLink(page, 'entente://labels-and-letters');
  await expectAccessible(page, /skipped/);
  await openLink(page, 'entente://imports');
  await expectAccessible(page, 'Choose a file');
});

test('More, settings and administration are accessible', async ({ page, api }) => {
  await openApp(page, api);
  await selectTab(page, 'More');
  await expectAccessible(page, 'Test Workspace');
  await expectAccessibleScreen(page, /^Social/, 'News and posts are off');
  await expectAccessibleScreen(page, /^Word templates/, 'No Word templates yet');
  await expectAccessibleScreen(page, /^Integrations/, 'Calendar feed');
  await expectAccessibleScreen(page, /^Settings/, 'Devices');
  await expectAccessibleScreen(page, /^Trash/, 'The Trash is empty');
  await expectAccessibleScreen(page, /^Duplicates/, 'No duplicates found');
  await press(page, /^Templates/);
  await expectAccessibleScreen(page, 'New template', 'Subject');
  await press(page, 'Back');
  await press(page, /^Admin/);
  await expectAccessible(page, 'Company details and logo');
  await expectAccessibleScreen(page, /^Privacy and data/, 'Export workspace');
  await press(page, /^Users/);
  await expectAccessibleScreen(page, 'Invite a colleague', 'Role');
});

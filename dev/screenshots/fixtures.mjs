import path from 'node:path';
import { expect, test as e2eTest } from '../../e2e/support/fixtures.mjs';
import { createUserClient, signIn } from '../client/accounts.mjs';
import { EMPTY_WORKSPACE, USERS } from '../seed/logins.mjs';
import { COLOR_SCHEMES, getCaptureOptions } from './options.mjs';

export { expect, goOffline, goOnline } from '../../e2e/support/fixtures.mjs';

const LOGINS = { ...USERS, sales: USERS.sanne, empty: EMPTY_WORKSPACE.admin };
// Animations run in JavaScript, where Playwright cannot observe them. The longest takes 320 ms.
const ANIMATION_TIMEOUT_MS = 500;
const FIRST_PULL_TIMEOUT_MS = 120_000;
// Icons keep their size, as on a phone.
const LARGE_TEXT_STYLE = `
  body { text-size-adjust: 130%; }
  [style*='MaterialDesignIcons'] { text-size-adjust: 100%; }`;

/** Runs in the page before the app does. */
function simulatePhone(styleText) {
  if (window === window.top) {
    // The name for which dev/preview/phoneFrame.js adds the system bars and safe-area insets.
    window.name = 'phone';
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(styleText);
    document.adoptedStyleSheets.push(styleSheet);
  }
}

/** Starts the app and waits until the first pull has brought in the whole workspace. */
export async function startApp(page) {
  await page.goto('/');
  const options = { timeout: FIRST_PULL_TIMEOUT_MS };
  // The card appears only once the pull has begun; a count on Home shows that it has.
  await expect(page.getByRole('button', { name: /\d Overdue/ })).toBeVisible(options);
  await expect(page.getByText('Getting your workspace')).toBeHidden(options);
}

/** The end-to-end fixtures, on the seeded workspace. Roles add 'daan' and 'empty'. */
export const test = e2eTest.extend({
  role: ['sales', { option: true }],

  workspace: ({ settings }, use) =>
    use({
      getLogin: (role) => LOGINS[role],
      getClient: async (role) => createUserClient(settings, await signIn(settings, LOGINS[role])),
    }),

  context: async ({ context }, use) => {
    const { hasLargeText } = getCaptureOptions();
    await context.addInitScript(simulatePhone, hasLargeText ? LARGE_TEXT_STYLE : '');
    await use(context);
  },

  /** Saves what the page shows, in light and in dark, under the given name. */
  capture: ({ page }, use, testInfo) =>
    use(async (name) => {
      const feature = path.basename(testInfo.file, '.mjs');
      const directory = path.join(getCaptureOptions().outputDirectory, feature);
      for (const colorScheme of COLOR_SCHEMES) {
        const filePath = path.join(directory, `${name}-${colorScheme}.png`);
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        await page.screenshot({ path: filePath });
        testInfo.annotations.push({ type: `screenshot-${colorScheme}`, description: filePath });
      }
      await page.emulateMedia({ colorScheme: 'light' });
    }),
});

import { test as baseTest, expect } from '@playwright/test';
import { signIn } from '../../dev/client/accounts.mjs';
import { createMailSinkClient } from '../../dev/client/createMailSinkClient.mjs';
import { getSettings } from '../../dev/stack/settings.mjs';
import { createTestWorkspace } from './createTestWorkspace.mjs';
import { createStorageState } from './createStorageState.mjs';

export { expect };

export const test = baseTest.extend({
  profile: ['e2e', { option: true }],

  /** The user of `api` and `page`. Set it with test.use({ role: 'sales' }). */
  role: ['admin', { option: true }],

  /** With false, `page` starts at the sign-in screen. */
  isSignedIn: [true, { option: true }],

  settings: ({ profile }, use) => use(getSettings(profile)),

  /** A tenant of this test's own: getClient(role), getLogin(role), and a unique mail domain. */
  workspace: async ({ settings }, use) => use(await createTestWorkspace(settings)),

  api: async ({ workspace, role }, use) => use(await workspace.getClient(role)),

  mailSink: ({ settings }, use) => use(createMailSinkClient(settings)),

  /** Returns the browser storage of a device on which the role's user has signed in. */
  signInDevice: ({ settings, workspace }, use) =>
    use(async (role) => {
      await workspace.getClient(role);
      return createStorageState(settings, await signIn(settings, workspace.getLogin(role)));
    }),

  storageState: async ({ signInDevice, role, isSignedIn }, use) =>
    use(isSignedIn ? await signInDevice(role) : undefined),

  /** Fails the test when a page throws an uncaught error. */
  pageErrors: async ({}, use) => {
    const errors = [];
    await use(errors);
    expect(errors, 'uncaught errors in the app').toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => {
    context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
    await use(context);
  },

  /** Opens the app on another device, with its own storage and session, and returns its page. */
  openDevice: async ({ browser, signInDevice, role: defaultRole, pageErrors }, use) => {
    const contexts = [];
    await use(async (role = defaultRole) => {
      const context = await browser.newContext({ storageState: await signInDevice(role) });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Cuts the device's network. The preview cannot be reloaded until goOnline. */
export function goOffline(page) {
  return page.context().setOffline(true);
}

export function goOnline(page) {
  return page.context().setOffline(false);
}

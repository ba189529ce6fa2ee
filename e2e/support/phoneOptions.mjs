import { findChromium } from '../../dev/stack/prerequisites.mjs';
import { getSettings } from '../../dev/stack/settings.mjs';

/** Returns the Playwright options that make the system's Chromium act as a phone. */
export function getPhoneOptions(profile) {
  return {
    profile,
    baseURL: getSettings(profile).previewUrl,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  };
}

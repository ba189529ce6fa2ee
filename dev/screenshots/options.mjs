import path from 'node:path';
import { ROOT_DIRECTORY } from '../stack/settings.mjs';

export const COLOR_SCHEMES = ['light', 'dark'];

export const VIEWPORTS = {
  small: { width: 360, height: 640 },
  medium: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

/** Reads the options that capture.mjs passes to Playwright's processes through the environment. */
export function getCaptureOptions() {
  const size = process.env.SCREENSHOT_SIZE ?? 'medium';
  const hasLargeText = process.env.SCREENSHOT_LARGE_TEXT === 'true';
  const variant = hasLargeText ? `${size}-large-text` : size;
  return {
    viewport: VIEWPORTS[size],
    hasLargeText,
    outputDirectory: path.join(ROOT_DIRECTORY, '.cache/screenshots', variant),
  };
}

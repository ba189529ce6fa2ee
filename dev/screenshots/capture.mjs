// Usage: npm run screenshots -- [file filter…] [--name TEXT] [--size small|large] [--large-text]
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ROOT_DIRECTORY } from '../stack/settings.mjs';
import { VIEWPORTS } from './options.mjs';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    name: { type: 'string' },
    size: { type: 'string', default: 'medium' },
    'large-text': { type: 'boolean', default: false },
  },
});

if (!(values.size in VIEWPORTS)) {
  console.error(`--size must be one of ${Object.keys(VIEWPORTS).join(', ')}.`);
  process.exit(1);
}

const { status } = spawnSync(
  path.join(ROOT_DIRECTORY, 'node_modules/.bin/playwright'),
  [
    'test',
    `--config=${path.join(import.meta.dirname, 'playwright.config.mjs')}`,
    ...(values.name ? [`--grep=${values.name}`] : []),
    ...positionals.map((fileFilter) => `scenarios/.*${fileFilter}`),
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_SIZE: values.size,
      SCREENSHOT_LARGE_TEXT: String(values['large-text']),
    },
  },
);
process.exitCode = status ?? 1;

// Usage: npm run dev -- [--no-metro] [--reset]
import { parseArgs } from 'node:util';
import { EMPTY_WORKSPACE, TEST_PASSWORD, USERS } from './seed/logins.mjs';
import { isSeeded, runSeed } from './seed/runSeed.mjs';
import { getSettings, PROFILES } from './stack/settings.mjs';
import { SetupError } from './stack/SetupError.mjs';
import { startStack } from './stack/startStack.mjs';

function parseOptions() {
  const { values } = parseArgs({
    options: {
      profile: { type: 'string', default: 'dev' },
      reset: { type: 'boolean', default: false },
      'no-metro': { type: 'boolean', default: false },
    },
  });
  if (!PROFILES.includes(values.profile)) {
    throw new SetupError(`--profile must be one of ${PROFILES.join(', ')}.`);
  }
  const isDevelopment = values.profile === 'dev';
  return {
    profile: values.profile,
    reset: values.reset || !isDevelopment,
    includeMetro: isDevelopment && !values['no-metro'],
    includeSeed: values.profile !== 'e2e',
  };
}

function printTable(title, rows) {
  const columnWidth = Math.max(...rows.map(([label]) => label.length)) + 2;
  console.log(`\n${title}`);
  rows.forEach(([label, value]) => console.log(`  ${label.padEnd(columnWidth)}${value}`));
}

function printSummary(settings, services, { includeMetro, includeSeed }) {
  printTable('Entente is running. Press Ctrl-C to stop.', [
    ['Preview', settings.previewUrl],
    ['Server', settings.publicUrl],
    ['Server log', settings.serverLogPath],
    ...(includeMetro ? [['Metro', `http://${settings.loopbackHost}:${settings.ports.metro}`]] : []),
    ...services.map((service) => [service.name, service.address]),
  ]);
  if (includeSeed) {
    printTable(`Test logins, all with the password ${TEST_PASSWORD}`, [
      ...Object.values(USERS).map((user) => [user.email, user.role]),
      [EMPTY_WORKSPACE.admin.email, 'admin of an empty workspace'],
    ]);
  }
}

function waitForStopSignal() {
  // The listeners stay registered, because npm forwards Ctrl-C and so delivers it a second time.
  return new Promise((resolve) => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve));
  });
}

async function rejectOnServerFailure(stack, settings) {
  const [exitCode] = await stack.serverExited;
  if (exitCode !== 0) {
    throw new SetupError(`The server exited; see ${settings.serverLogPath}.`);
  }
}

async function run() {
  const options = parseOptions();
  const settings = getSettings(options.profile);
  const stack = await startStack(settings, options);
  const stopSignal = waitForStopSignal();
  try {
    if (options.includeSeed && !(await isSeeded(settings))) {
      await runSeed(settings);
    }
    printSummary(settings, stack.services, options);
    await Promise.race([stopSignal, rejectOnServerFailure(stack, settings)]);
  } finally {
    await stack.stop();
  }
}

try {
  await run();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}

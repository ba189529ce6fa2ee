import { runSeed } from '../../dev/seed/runSeed.mjs';
import { buildPreview } from '../../dev/stack/preview.mjs';
import { isServerHealthy } from '../../dev/stack/server.mjs';
import { getSettings } from '../../dev/stack/settings.mjs';
import { startStack } from '../../dev/stack/startStack.mjs';

export default async function setUpStack(config) {
  const settings = getSettings(config.projects[0].use.profile);

  if (!process.env.CI && (await isServerHealthy(settings))) {
    console.log(
      `Reusing the server at ${settings.serverUrl}; restart it after a change to Go code.`,
    );
    await buildPreview(settings);
    return undefined;
  }

  const stack = await startStack(settings, { reset: true });
  if (settings.profile === 'screenshots') {
    await runSeed(settings);
  }
  return stack.stop;
}

import path from 'node:path';
import { signIn } from '../client/accounts.mjs';
import { importModules } from '../stack/importModules.mjs';
import { createRandom } from './createRandom.mjs';
import { createSeedContext } from './createSeedContext.mjs';
import { SEEDED_WORKSPACE } from './logins.mjs';

const RANDOM_SEED = 20_240_917;

export async function isSeeded(settings) {
  try {
    await signIn(settings, SEEDED_WORKSPACE.admin);
    return true;
  } catch (error) {
    if (error.status === 401) {
      return false;
    }
    throw error;
  }
}

/**
 * Runs the files in steps/ in name order, and returns the errors of those that failed. A failure is
 * printed and does not stop later steps, so that one feature's data does not block work on another.
 */
export async function runSeed(settings) {
  console.log('Seeding the test workspaces…');
  const context = createSeedContext(settings);
  const errors = [];
  for (const { seed } of await importModules(path.join(import.meta.dirname, 'steps'))) {
    try {
      // A generator per step keeps a change in one step from altering the data of the others.
      await seed(context, createRandom(RANDOM_SEED));
    } catch (error) {
      console.error('A seed step failed. Fix it, then start again with --reset.\n', error);
      errors.push(error);
    }
  }
  return errors;
}

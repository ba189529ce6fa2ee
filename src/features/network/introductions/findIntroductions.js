import { findColleagueSteps, findLinkedSteps } from './findSteps';
import { describeTeamContact, selectTeamContacts } from './teamContacts';

export const MAX_STEP_COUNT = 3;
const MAX_PATH_COUNT = 5;
const MAX_FRONTIER_SIZE = 500;

/**
 * @typedef {object} IntroductionPath
 * @property {{id: ?string, name: ?string}} user The colleague to ask; null when the contact's last
 *   activity names nobody.
 * @property {Array<import('../nodeTypes').NetworkNode & {sentence: string}>} steps From the person
 *   whom the team knows to the target. Each sentence leads to its step from the one before.
 */

function buildPath(firstStep, teamContact, currentUserId) {
  const steps = [];
  let sentence = describeTeamContact(teamContact, firstStep.name, currentUserId);
  for (let step = firstStep; step; step = step.next) {
    steps.push({ id: step.id, type: step.type, name: step.name, sentence });
    sentence = step.sentence;
  }
  return { user: { id: teamContact.userId, name: teamContact.userName }, steps };
}

/** Returns the steps at people whom the team knows, the most promising first. */
async function findKnownSteps(database, steps, search) {
  const peopleById = new Map(
    steps.filter(({ type }) => type === 'contact').map((step) => [step.id, step]),
  );
  const teamContacts = await selectTeamContacts(database, [...peopleById.keys()], search);
  const isOwn = ({ teamContact }) => Number(teamContact.userId === search.userId);
  const getTime = ({ teamContact }) => Date.parse(teamContact.inTouchAt) || 0;
  return teamContacts
    .map((teamContact) => ({ step: peopleById.get(teamContact.contactId), teamContact }))
    .sort(
      (left, right) =>
        left.step.penalty - right.step.penalty ||
        isOwn(right) - isOwn(left) ||
        getTime(right) - getTime(left),
    );
}

/** Returns one step per record that is next to `frontier` and not yet in `visitedIds`. */
async function expandFrontier(database, frontier, visitedIds, search) {
  const candidates = [
    ...(await findLinkedSteps(database, frontier, search)),
    ...(await findColleagueSteps(database, frontier, search)),
  ].sort((left, right) => left.penalty - right.penalty);
  const steps = [];
  for (const step of candidates) {
    if (!visitedIds.has(step.id)) {
      visitedIds.add(step.id);
      steps.push(step);
    }
  }
  return steps;
}

/**
 * Searches breadth-first from `target` for people whom the team knows, so shorter paths come first.
 *
 * @param {{target: import('../nodeTypes').NetworkNode, userId: string, today: string,
 *   inTouchSince: string, maxStepCount?: number}} search
 * @returns {Promise<IntroductionPath[]>}
 */
export async function findIntroductions(database, search) {
  const { target, userId, maxStepCount = MAX_STEP_COUNT } = search;
  const visitedIds = new Set([target.id]);
  let frontier = [{ ...target, next: null, penalty: 0 }];
  let matches = await findKnownSteps(database, frontier, search);

  for (let depth = 0; depth < maxStepCount && matches.length < MAX_PATH_COUNT; depth += 1) {
    const steps = await expandFrontier(database, frontier, visitedIds, search);
    const newMatches = await findKnownSteps(database, steps, search);
    const knownIds = new Set(newMatches.map(({ step }) => step.id));
    matches = [...matches, ...newMatches];
    // A path through someone whom the team knows is only a longer way to the same person.
    frontier = steps.filter(({ id }) => !knownIds.has(id)).slice(0, MAX_FRONTIER_SIZE);
  }
  return matches
    .slice(0, MAX_PATH_COUNT)
    .map(({ step, teamContact }) => buildPath(step, teamContact, userId));
}

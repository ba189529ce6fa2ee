import { groupBy } from '../../../utils/groupBy';
import { CONTACT_NAME_SQL, describeLink, selectFromLinks } from '../links';
import { describeOverlap, findOverlap } from '../overlap';

const MAX_ROW_COUNT = 10_000;

/**
 * A record on the way to the target.
 *
 * @typedef {import('../nodeTypes').NetworkNode & object} Step
 * @property {?Step} next The step nearer to the target; null for the target.
 * @property {string} sentence How this record relates to `next`.
 * @property {number} penalty Orders paths of one length: the sum of their weak steps.
 */

function createStep({ id, type, name }, next, sentence, penalty) {
  return { id, type, name, next, sentence, penalty: next.penalty + penalty };
}

/**
 * Follows connections and concerns, and goes from an organization to its staff. Former staff count
 * only at the target itself, and nobody introduces us to a competitor.
 */
export async function findLinkedSteps(database, frontier, { target, today }) {
  const stepsById = new Map(frontier.map((step) => [step.id, step]));
  const links = await selectFromLinks(
    database,
    { originIds: [...stepsById.keys()], today },
    `SELECT * FROM link
     WHERE CASE source
       WHEN 'employment' THEN NOT isReversed AND NOT isUpcoming AND (NOT isPast OR originId = ?)
       ELSE kind <> 'competitor' END
     ORDER BY isPast, lastActivityAt DESC LIMIT ${MAX_ROW_COUNT}`,
    [target.id],
  );
  return links.map((link) => {
    const next = stepsById.get(link.originId);
    const penalty = link.isPast ? 2 : Number(link.source === 'concern');
    return createStep(link, next, describeLink(link, next.name), penalty);
  });
}

/** Goes from people to those whose employment at the same organization overlapped with theirs. */
export async function findColleagueSteps(database, frontier, { today }) {
  const peopleById = new Map(
    frontier.filter(({ type }) => type === 'contact').map((step) => [step.id, step]),
  );
  const employments = await database.executeSql(
    `SELECT contact_id AS contactId, organization.id AS employerId, organization.name AS employerName,
       start_date AS startDate, end_date AS endDate
     FROM employments CROSS JOIN organizations AS organization ON organization.id = organization_id
     WHERE contact_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...peopleById.keys()])],
  );
  const employmentsByEmployerId = groupBy(employments, ({ employerId }) => employerId);
  // Each staff is read once and paired here: a self-join would be quadratic in its size.
  const staff = await database.executeSql(
    `SELECT contact.id, 'contact' AS type, ${CONTACT_NAME_SQL} AS name,
       organization_id AS employerId, start_date AS startDate, end_date AS endDate
     FROM employments CROSS JOIN contacts AS contact ON contact.id = contact_id
     WHERE organization_id IN (SELECT value FROM json_each(?))
     ORDER BY contact.last_activity_at DESC LIMIT ${MAX_ROW_COUNT}`,
    [JSON.stringify([...employmentsByEmployerId.keys()])],
  );

  return staff
    .filter((colleague) => !peopleById.has(colleague.id))
    .flatMap((colleague) => {
      const shared = employmentsByEmployerId
        .get(colleague.employerId)
        .find((employment) => findOverlap(colleague, employment, today));
      if (!shared) {
        return [];
      }
      const next = peopleById.get(shared.contactId);
      const overlap = findOverlap(colleague, shared, today);
      const sentence = `${colleague.name} ${describeOverlap(overlap, next.name, shared.employerName)}`;
      return [createStep(colleague, next, sentence, overlap.endDate ? 2 : 1)];
    });
}

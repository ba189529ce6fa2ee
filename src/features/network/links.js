import { capitalize, formatDate } from '../../utils/format';
import { describeConnection } from './kinds';

/**
 * A neighbour of a record, and why it is one.
 *
 * @typedef {import('./nodeTypes').NetworkNode & object} Link
 * @property {string} originId The record whose neighbour this is.
 * @property {'connection' | 'concern' | 'employment'} source
 * @property {string} linkId The connection, employment or subsidiary.
 * @property {string} kind The connection's kind or the employment's role.
 * @property {0 | 1} isReversed The neighbour is the `to` end, the employer or the parent.
 * @property {0 | 1} isPast
 * @property {0 | 1} isUpcoming The employment starts after today.
 * @property {?string} startDate
 * @property {?string} endDate
 */

export const LINK_ENTITIES = ['connections', 'employments', 'contacts', 'organizations'];

export const CONTACT_NAME_SQL = `trim(contact.first_name || ' ' || contact.last_name)`;

// Parameters: the origins' ids as JSON, then today's date twice. A deleted neighbour has no row to join.
const LINKS_SQL = `WITH origin (id) AS (SELECT value FROM json_each(?)),
  edge (originId, id, type, source, linkId, kind, isReversed, startDate, endDate) AS (
    SELECT to_id, from_id, from_type, 'connection', id, kind, 0, NULL, NULL
    FROM connections WHERE to_id IN origin
    UNION ALL SELECT from_id, to_id, to_type, 'connection', id, kind, 1, NULL, NULL
    FROM connections WHERE from_id IN origin
    UNION ALL SELECT parent_id, id, 'org', 'concern', id, '', 0, NULL, NULL
    FROM organizations WHERE parent_id IN origin
    UNION ALL SELECT id, parent_id, 'org', 'concern', id, '', 1, NULL, NULL
    FROM organizations WHERE id IN origin AND +parent_id IS NOT NULL
    UNION ALL SELECT organization_id, contact_id, 'contact', 'employment', id, role_title, 0, start_date, end_date
    FROM employments WHERE organization_id IN origin
    UNION ALL SELECT contact_id, organization_id, 'org', 'employment', id, role_title, 1, start_date, end_date
    FROM employments WHERE contact_id IN origin),
  link AS (
    SELECT edge.*, coalesce(edge.endDate <= ?, 0) AS isPast, coalesce(edge.startDate > ?, 0) AS isUpcoming,
      coalesce(organization.name, ${CONTACT_NAME_SQL}) AS name,
      coalesce(organization.sort_key, contact.sort_key) AS sortKey,
      contact.last_activity_at AS lastActivityAt
    FROM edge
    LEFT JOIN contacts AS contact ON edge.type = 'contact' AND contact.id = edge.id
    LEFT JOIN organizations AS organization ON edge.type = 'org' AND organization.id = edge.id
    WHERE coalesce(contact.id, organization.id) IS NOT NULL)`;

/**
 * Runs `sql`, which selects from `link`: one row per {@link Link} of the records in `originIds`.
 */
export function selectFromLinks(database, { originIds, today }, sql, parameters = []) {
  return database.executeSql(`${LINKS_SQL} ${sql}`, [
    JSON.stringify(originIds),
    today,
    today,
    ...parameters,
  ]);
}

/** Returns the condition on `link` for a filter of `{source, includesPast}`. */
export function buildLinkCondition({ source = null, includesPast = true }) {
  return {
    sql: 'source = coalesce(?, source) AND (? OR NOT (isPast OR isUpcoming))',
    parameters: [source, includesPast ? 1 : 0],
  };
}

export function formatYears(startDate, endDate) {
  const [startYear, endYear] = [startDate, endDate].map((date) => date?.slice(0, 4));
  if (!startYear) {
    return `until ${endYear}`;
  }
  return startYear === endYear ? endYear : `${startYear}–${endYear}`;
}

function describeEmployment(link, personName, employerName) {
  const { kind, isPast, isUpcoming, startDate, endDate } = link;
  const role = kind ? ` as ${kind}` : '';
  if (isUpcoming) {
    return `${personName} starts at ${employerName}${role} on ${formatDate(startDate)}`;
  }
  return isPast
    ? `${personName} worked at ${employerName}${role}, ${formatYears(startDate, endDate)}`
    : `${personName} works at ${employerName}${role}`;
}

/** Returns a sentence, without a full stop, on how `link` relates to its origin. */
export function describeLink(link, originName) {
  if (link.source === 'connection') {
    return describeConnection(link, link.name, originName);
  }
  if (link.source === 'concern') {
    return `${link.name} is ${link.isReversed ? 'the parent company of' : 'part of'} ${originName}`;
  }
  return link.isReversed
    ? describeEmployment(link, originName, link.name)
    : describeEmployment(link, link.name, originName);
}

/** Drops `name` from the start of `sentence`, for a caption under that name. */
export function omitSubject(sentence, name) {
  if (!sentence.startsWith(`${name} `)) {
    return sentence;
  }
  const predicate = sentence.slice(name.length + 1);
  return capitalize(predicate);
}

import { formatRelativeDay } from '../../../utils/format';

/**
 * Returns those of `contactIds` whom the team knows or has been in touch with since the instant
 * `inTouchSince`, each with the colleague to ask. The signed-in user comes before others.
 */
export function selectTeamContacts(database, contactIds, { userId, inTouchSince }) {
  return database.executeSql(
    `WITH search (user_id, since) AS (SELECT ?, ?),
       candidate AS (SELECT id, last_activity_at FROM contacts
         WHERE id IN (SELECT value FROM json_each(?))),
       recent AS MATERIALIZED (SELECT candidate.* FROM candidate, search WHERE last_activity_at >= since),
       evidence (contactId, userId, inTouchAt) AS (
         SELECT recent.id, activity.owner_id, activity.start_at
         FROM search CROSS JOIN recent
         CROSS JOIN activities AS activity INDEXED BY activities_contact ON activity.contact_id = recent.id
         WHERE activity.done AND activity.start_at BETWEEN search.since AND recent.last_activity_at
         UNION ALL SELECT contact_id, user_id, NULL
         FROM candidate CROSS JOIN acquaintances ON contact_id = candidate.id
         UNION ALL SELECT id, NULL, last_activity_at FROM recent)
     SELECT contactId, userId, userName, inTouchAt FROM (
       SELECT evidence.*, users.name AS userName, row_number() OVER (PARTITION BY contactId
         ORDER BY userId IS search.user_id DESC, userId IS NULL, inTouchAt DESC) AS preference
       FROM search CROSS JOIN evidence LEFT JOIN users ON users.id = evidence.userId
       WHERE userId IS NULL OR users.active)
     WHERE preference = 1`,
    [userId, inTouchSince, JSON.stringify(contactIds)],
  );
}

export function describeTeamContact(teamContact, contactName, currentUserId) {
  const { userId, userName, inTouchAt } = teamContact;
  const isCurrentUser = userId === currentUserId;
  if (!inTouchAt) {
    return `${isCurrentUser ? 'You know' : `${userName} knows`} ${contactName}`;
  }
  const subject = isCurrentUser ? 'You were' : `${userName ?? 'Your team'} was`;
  return `${subject} in touch with ${contactName} ${formatRelativeDay(inTouchAt)}`;
}

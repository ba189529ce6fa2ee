import { addBusinessDays } from 'date-fns';

import { formatDate } from '../../../utils/format';
import { RELATION_KINDS } from '../../../utils/recordKinds';
import { combineDayAndMinute } from '../../activities';

const MAX_SUMMARY_LENGTH = 80;
const FOLLOW_UP_MINUTE = 9 * 60;

function summarizePost({ title, text }) {
  const characters = [...(title || text.split('\n')[0])];
  return characters.length > MAX_SUMMARY_LENGTH
    ? `${characters
        .slice(0, MAX_SUMMARY_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : characters.join('');
}

// The notes quote the post, because the post itself expires.
function buildSharedValues(post) {
  const lines = [`Posted ${formatDate(post.publishedAt)}`, post.title, post.text, post.url];
  return {
    [RELATION_KINDS[post.relationEntity].idField]: post.relationId,
    notes: lines.filter(Boolean).join('\n'),
  };
}

/** Returns the activity editor's initial values for a record of `post`. */
export function buildLogValues(post, now = new Date()) {
  const subject = `Post: ${summarizePost(post)}`;
  return {
    ...buildSharedValues(post),
    type: 'task',
    subject,
    startAt: now.toISOString(),
    done: true,
  };
}

/** Returns the activity editor's initial values for a call on the next working day. */
export function buildFollowUpValues(post, now = new Date()) {
  return {
    ...buildSharedValues(post),
    type: 'call',
    subject: `Follow up: ${summarizePost(post)}`,
    startAt: combineDayAndMinute(addBusinessDays(now, 1), FOLLOW_UP_MINUTE).toISOString(),
  };
}

import { listFileAttachments } from '../formatMail';

const REPLY_PREFIX = /^(re|aw|antw|sv)\s*:/i;
const FORWARD_PREFIX = /^(fwd?|wg|tr)\s*:/i;

function listReplyRecipients(item) {
  if (item.direction === 'out') {
    return item.to;
  }
  return item.replyTo.length > 0 ? item.replyTo : [item.from].filter(Boolean);
}

function listOtherRecipients(item, user) {
  const excludedEmails = [user.email, ...listReplyRecipients(item)];
  const colleagueEmails = item.direction === 'out' && item.from ? [item.from] : [];
  const emails = new Set([...colleagueEmails, ...item.to, ...item.cc]);
  return [...emails].filter((email) => !excludedEmails.includes(email));
}

/** Returns the ways in which `user` can respond to an item, the usual one first. */
export function listResponseModes(item, user) {
  if (item.channel === 'letter') {
    return [];
  }
  const canReply = item.deliveryStatuses.length === 0 && listReplyRecipients(item).length > 0;
  return [
    canReply && { mode: 'reply', label: 'Reply', icon: 'reply-outline' },
    canReply &&
      listOtherRecipients(item, user).length > 0 && {
        mode: 'replyAll',
        label: 'Reply all',
        icon: 'reply-all-outline',
      },
    { mode: 'forward', label: 'Forward', icon: 'share-outline' },
  ].filter(Boolean);
}

function addPrefix(subject, prefix, existingPrefix) {
  return existingPrefix.test(subject) ? subject : `${prefix} ${subject}`.trim();
}

/** Returns the draft fields of a response. The server adds the quotation and thread headers. */
export function buildResponse(item, mode, user) {
  if (mode === 'forward') {
    return {
      parentId: item.id,
      isForward: true,
      subject: addPrefix(item.subject, 'Fwd:', FORWARD_PREFIX),
      attachments: listFileAttachments(item).map(({ documentId, name, mimeType, sizeBytes }) => ({
        id: documentId,
        isUpload: false,
        name,
        mimeType,
        sizeBytes,
      })),
    };
  }
  return {
    parentId: item.id,
    subject: addPrefix(item.subject, 'Re:', REPLY_PREFIX),
    to: listReplyRecipients(item),
    cc: mode === 'replyAll' ? listOtherRecipients(item, user) : [],
  };
}

import { formatCount, formatDay, formatNumber, joinParts } from '../../utils/format';

/** @typedef {import('../../api/schema').components['schemas']['Campaign']} Campaign */

export const CAMPAIGN_ICON = 'bullhorn-outline';

export const CAMPAIGN_STATUSES = {
  draft: { label: 'Draft', tone: 'neutral' },
  active: { label: 'Active', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

const RUNNING_MAILING_STATUSES = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  sending: { label: 'Sending', tone: 'primary' },
  paused: { label: 'Paused', tone: 'warning' },
};

export const MEMBER_STATUSES = {
  responded: { label: 'Responded', tone: 'success' },
  declined: { label: 'Declined', tone: 'warning' },
  sent: { label: 'Sent', tone: 'primary' },
  pending: { label: 'Waiting', tone: 'info' },
  failed: { label: 'Failed', tone: 'danger' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

export const REASONS = {
  opted_out: { label: 'Opted out', icon: 'email-off-outline' },
  no_email: { label: 'No e-mail address', icon: 'at' },
  address_bounced: { label: 'Address bounced before', icon: 'email-alert-outline' },
  contact_deleted: { label: 'Contact deleted', icon: 'trash-can-outline' },
  deferred: { label: 'Refused for now by their server' },
  address_refused: { label: 'Address refused' },
  message_refused: { label: 'E-mail refused' },
  bounced: { label: 'Bounced' },
  delivery_unknown: { label: 'Delivery unknown' },
};

const ZERO_COUNTS = {
  total: 0,
  pending: 0,
  sent: 0,
  failed: 0,
  skipped: 0,
  responded: 0,
  declined: 0,
  mailed: 0,
  unsubscribed: 0,
  awaitingFollowUp: 0,
};

/** A campaign that has not synced yet has no counts. */
export function getCounts(campaign) {
  return { ...ZERO_COUNTS, ...campaign.counts };
}

export function isMailingRunning(campaign) {
  return campaign.status === 'active' && campaign.mailingStatus in RUNNING_MAILING_STATUSES;
}

/** @param {Campaign} campaign */
export function getCampaignBadge(campaign) {
  return isMailingRunning(campaign)
    ? RUNNING_MAILING_STATUSES[campaign.mailingStatus]
    : CAMPAIGN_STATUSES[campaign.status];
}

export function getMemberBadge(member) {
  return MEMBER_STATUSES[member.status === 'sending' ? 'pending' : member.status];
}

export function canEditMembers(campaign) {
  return !campaign.launchedAt && campaign.status !== 'closed';
}

/** Responses as a share of those who were approached: by mail, or without a mailing all members. */
export function calculateResponseRate(campaign) {
  const { responded, mailed, total } = getCounts(campaign);
  const approachedCount = campaign.launchedAt ? mailed : total;
  // A skipped member can still respond, for example by phone.
  return approachedCount > 0 ? Math.min(1, responded / approachedCount) : 0;
}

export function calculateSendProgress(campaign) {
  const { total, skipped, pending } = getCounts(campaign);
  const recipientCount = total - skipped;
  const handledCount = recipientCount - pending;
  return {
    ratio: recipientCount > 0 ? handledCount / recipientCount : 0,
    label: `${formatNumber(handledCount)} of ${formatCount(recipientCount, 'e-mail')}`,
  };
}

export function describePeriod({ startDate, endDate }) {
  return endDate ? `${formatDay(startDate)} – ${formatDay(endDate)}` : formatDay(startDate);
}

/** Returns what happened to a member besides their status, or '' if nothing did. */
export function describeMemberOutcome(member) {
  return joinParts(
    member.respondedAt ? null : REASONS[member.statusReason]?.label,
    member.unsubscribedAt && 'Unsubscribed',
    member.followUpActivityId && 'Call planned',
  );
}

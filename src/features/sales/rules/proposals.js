import Big from 'big.js';

import { joinParts } from '../../../utils/format';
import { shiftDate } from './dates';
import { buildStageChange } from './stages';

export const VALIDITY_DAYS = 30;
const FOLLOW_UP_DAYS = 7;

export const STATUS_BADGES = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  superseded: { label: 'Replaced', tone: 'neutral' },
  accepted: { label: 'Accepted', tone: 'success' },
};

export function getProposalBadge({ status, validUntil }, today) {
  return status === 'sent' && validUntil < today
    ? { label: 'Expired', tone: 'warning' }
    : STATUS_BADGES[status];
}

/** Empty until the server has numbered the proposal. */
export function formatProposalNumber({ number, version }) {
  return joinParts(number, version > 1 && `v${version}`);
}

export function formatProposalTitle(proposal) {
  return proposal.number ? `Proposal ${formatProposalNumber(proposal)}` : 'New proposal';
}

/** Returns the dates with which the "Mark as sent" sheet opens. */
export function suggestSendDates(draft, today) {
  return {
    validUntil: draft.validUntil >= today ? draft.validUntil : shiftDate(today, VALIDITY_DAYS),
    followUpDate: shiftDate(today, FOLLOW_UP_DAYS),
  };
}

/**
 * Returns the fields that give a sale the amount of a proposal. The server copies them too, but
 * without a write of its own, the phone's later offline edits of the sale would conflict.
 */
export function buildAmountChange({ subtotal, currency }) {
  return { amount: Big(subtotal).toFixed(), currency };
}

const toEffect = (entity, { id }, fields) => ({ entity, id, type: 'update', fields });

/** Returns the outbox action that freezes `draft`, with what it shows until the server has run it. */
export function buildMarkSentAction({ draft, versions, sale, now, validUntil, followUpDate }) {
  const replacedVersions = versions.filter(
    ({ status }) => status === 'sent' || status === 'accepted',
  );
  return {
    title: `Mark the proposal for ${sale.title} as sent`,
    path: `/proposals/${draft.id}/mark-sent`,
    body: { sentAt: now, validUntil, followUpDate },
    effects: [
      toEffect('proposals', draft, { status: 'sent', sentAt: now, validUntil, documentId: null }),
      ...replacedVersions.map((version) =>
        toEffect('proposals', version, { status: 'superseded' }),
      ),
      toEffect('sales', sale, {
        ...(sale.stage === 'lead' && buildStageChange(sale, 'proposal', { now })),
        ...buildAmountChange(draft),
        proposalSentAt: now,
        validUntil,
        followUpDate,
      }),
    ],
  };
}

export function buildAcceptAction({ proposal, sale, now, closedAt }) {
  return {
    title: `Mark the proposal for ${sale.title} as accepted`,
    path: `/proposals/${proposal.id}/accept`,
    body: { closedAt },
    effects: [
      toEffect('proposals', proposal, { status: 'accepted' }),
      toEffect('sales', sale, {
        ...buildStageChange(sale, 'won', { now, closedAt }),
        ...buildAmountChange(proposal),
      }),
    ],
  };
}

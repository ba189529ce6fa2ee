import { selectRecords } from '../../database';
import { defineLocalQuery, defineServerPagedQuery, defineServerQuery } from '../../sync';

/** The server announces this name when members change. They are not synced. */
export const MEMBERS_ENTITY = 'campaign-members';
const MEMBER_PAGE_SIZE = 50;

/** Returns the campaigns with `status`, or all for null: open ones first, latest first. */
export const useCampaigns = defineLocalQuery({
  entities: ['campaigns'],
  run: (database, { status }) =>
    selectRecords(
      database,
      `SELECT data FROM campaigns WHERE status = coalesce(?, status)
       ORDER BY status = 'closed', start_date DESC, row_id DESC`,
      [status],
    ),
});

export const useMembers = defineServerPagedQuery({
  entities: [MEMBERS_ENTITY],
  request: ({ campaignId, status, search }, cursor) => ({
    url: `/campaigns/${campaignId}/members`,
    params: { status: status ?? undefined, search, cursor, limit: MEMBER_PAGE_SIZE },
  }),
});

export const useContactMemberships = defineServerQuery({
  entities: [MEMBERS_ENTITY],
  request: (contactId) => ({ url: `/contacts/${contactId}/campaigns` }),
  isStored: true,
});

export const useMailPreview = defineServerQuery({
  entities: ['campaigns', 'templates', 'contacts'],
  request: ({ campaignId, contactId }) => ({
    url: `/campaigns/${campaignId}/preview`,
    params: { contactId },
  }),
});

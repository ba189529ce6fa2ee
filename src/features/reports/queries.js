import { selectRecords } from '../../database';
import { defineLocalQuery, defineServerPagedQuery, defineServerQuery } from '../../sync';

/** @typedef {import('../../api/schema').components['schemas']['ReportSummary']} ReportSummary */

const PAGE_SIZE = 50;
const RELATION_ENTITIES = ['contacts', 'organizations', 'employments'];
const QUERY_ENTITIES = [...RELATION_ENTITIES, 'sales'];
const ENTITIES_BY_SUBJECT = {
  activities: ['activities'],
  newRelations: ['contacts', 'organizations'],
  employees: RELATION_ENTITIES,
  jobChanges: RELATION_ENTITIES,
  favours: ['favours'],
};

/** Takes `{subject, from, to, ownerId}`, and resolves to a ReportSummary. */
export const useReportSummary = defineServerQuery({
  entities: ({ subject }) => ENTITIES_BY_SUBJECT[subject],
  request: (params) => ({ url: '/reports/summary', params }),
  isStored: true,
});

/** Takes `{selection, field}`, and resolves to a ReportSummary. */
export const useQuerySummary = defineServerQuery({
  entities: QUERY_ENTITIES,
  request: (data) => ({ method: 'post', url: '/reports/query-summary', data }),
  isStored: true,
});

/** Takes the argument of either summary, narrowed by `group` or `series`. */
export const useReportRecords = defineServerPagedQuery({
  entities: ({ subject }) => ENTITIES_BY_SUBJECT[subject] ?? QUERY_ENTITIES,
  request(source, cursor) {
    const paging = { cursor, limit: PAGE_SIZE };
    return source.selection
      ? { method: 'post', url: '/reports/query-records', data: source, params: paging }
      : { url: '/reports/records', params: { ...source, ...paging } };
  },
});

/** Returns the campaigns that started in the period and are past their draft, latest first. */
export const useStartedCampaigns = defineLocalQuery({
  entities: ['campaigns'],
  run: (database, { from, to, ownerId = null }) =>
    selectRecords(
      database,
      `SELECT data FROM campaigns
       WHERE status <> 'draft' AND start_date BETWEEN ? AND ?
         AND (? IS NULL OR json_extract(data, '$.ownerId') = ?)
       ORDER BY start_date DESC, id`,
      [from, to, ownerId, ownerId],
    ),
});

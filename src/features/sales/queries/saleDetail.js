import { selectRecords } from '../../../database';
import { defineLocalQuery } from '../../../sync';
import { ACTIVITY_ENTITIES, selectActivities } from '../../activities';
import {
  buildEndDateSql,
  CONTACT_NAME_SQL,
  SALE_ROW_ENTITIES,
  selectSaleRowsByIds,
} from './saleRows';

const NEXT_ACTIVITY_COUNT = 3;

export function selectOpenActivities(database, saleIds) {
  return selectRecords(
    database,
    `SELECT data FROM activities INDEXED BY activities_sale
     WHERE sale_id IN (SELECT value FROM json_each(?)) AND done = 0 ORDER BY start_at`,
    [JSON.stringify(saleIds)],
  );
}

export const useNextActivities = defineLocalQuery({
  entities: ACTIVITY_ENTITIES,
  run: (database, saleId) =>
    selectActivities(database, {
      where: 'activity.sale_id = ? AND activity.done = 0',
      parameters: [saleId],
      limit: NEXT_ACTIVITY_COUNT,
    }),
});

export const useParticipants = defineLocalQuery({
  entities: ['sale-participants', 'sales', 'contacts', 'employments'],
  run: (database, saleId) =>
    selectRecords(
      database,
      `SELECT participant.data, ${CONTACT_NAME_SQL} AS contactName,
         ${buildEndDateSql('participant.contact_id')} AS endDate
       FROM sale_participants AS participant
       JOIN sales ON sales.id = participant.sale_id
       JOIN contacts ON contacts.id = participant.contact_id
       WHERE participant.sale_id = ? ORDER BY contacts.sort_key`,
      [saleId],
    ),
});

/** The versions for a sale, the latest first. One that has not synced has no version yet. */
export const useProposals = defineLocalQuery({
  entities: ['proposals'],
  run: (database, saleId) =>
    selectRecords(
      database,
      'SELECT data FROM proposals WHERE sale_id = ? ORDER BY version DESC NULLS FIRST, created_at DESC',
      [saleId],
    ),
});

/** The terms of the workspace's newest proposal, with which a new one starts. */
export const useLatestTerms = defineLocalQuery({
  entities: ['proposals'],
  async run(database) {
    const [row] = await database.executeSql(
      `SELECT data ->> 'terms' AS terms FROM proposals ORDER BY created_at DESC LIMIT 1`,
    );
    return row?.terms ?? '';
  },
});

export const useSaleRow = defineLocalQuery({
  entities: SALE_ROW_ENTITIES,
  run: async (database, id) => (await selectSaleRowsByIds(database, [id]))[0],
});

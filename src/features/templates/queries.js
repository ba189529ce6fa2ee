import { selectRecords } from '../../database';
import { defineLocalQuery, defineServerQuery } from '../../sync';

/** Lists the templates of one kind by name. */
export const useTemplates = defineLocalQuery({
  entities: ['templates'],
  run: (database, kind) =>
    selectRecords(
      database,
      `SELECT data FROM templates WHERE json_extract(data, '$.kind') = ?
       ORDER BY json_extract(data, '$.name') COLLATE NOCASE`,
      [kind],
    ),
});

/** Returns the contact who was in touch last, as the example for a preview. */
export const useExampleContactId = defineLocalQuery({
  entities: [],
  async run(database) {
    const [row] = await database.executeSql(
      'SELECT id FROM contacts ORDER BY last_activity_at DESC, id DESC LIMIT 1',
    );
    return row?.id;
  },
});

/** Returns the request that fills `template` for the contact, organization and sale in `links`. */
export function buildMergeRequest({ kind, subject, body }, links) {
  const ids = Object.fromEntries(Object.entries(links).filter(([, id]) => id));
  return { method: 'post', url: '/templates/merge', data: { kind, subject, body, ...ids } };
}

export const useMergedTemplate = defineServerQuery({
  entities: ['contacts'],
  request: ({ template, contactId }) => buildMergeRequest(template, { contactId }),
});

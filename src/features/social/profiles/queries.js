import { attachPositions } from '../../../components';
import { createWordQuery, selectRecords } from '../../../database';
import { defineLocalQuery } from '../../../sync';
import { RELATION_KINDS } from '../../../utils/recordKinds';

const MAX_MATCH_COUNT = 5;

/** Returns the records of `entity` that have the canonical `url` among their profiles. */
export function selectProfileHolders(database, entity, url) {
  const { noun } = RELATION_KINDS[entity];
  return selectRecords(
    database,
    `SELECT record.data FROM ${noun}_profiles AS profile
     CROSS JOIN ${entity} AS record ON record.id = profile.${noun}_id
     WHERE profile.url = ? LIMIT ${MAX_MATCH_COUNT}`,
    [url],
  );
}

async function selectNamesakes(database, entity, name) {
  const wordTable = `${RELATION_KINDS[entity].noun}_words`;
  const wordQuery = createWordQuery(name);
  return wordQuery
    ? selectRecords(
        database,
        `SELECT data FROM ${entity}
         WHERE row_id IN (SELECT rowid FROM ${wordTable} WHERE ${wordTable} MATCH ?)
         ORDER BY sort_key, id LIMIT ${MAX_MATCH_COUNT}`,
        [wordQuery],
      )
    : [];
}

async function selectRelations(database, selectFromEntity) {
  const contacts = await attachPositions(database, await selectFromEntity('contacts'));
  const organizations = await selectFromEntity('organizations');
  return [
    ...contacts.map((record) => ({ entity: 'contacts', record })),
    ...organizations.map((record) => ({ entity: 'organizations', record })),
  ];
}

/** For `{url, name}`, returns the `holders` of the link and `namesakes`, as `{entity, record}`. */
export const useLinkMatches = defineLocalQuery({
  entities: ['contacts', 'organizations', 'employments'],
  run: async (database, { url, name }) => ({
    holders: await selectRelations(database, (entity) =>
      selectProfileHolders(database, entity, url),
    ),
    namesakes: await selectRelations(database, (entity) => selectNamesakes(database, entity, name)),
  }),
});

/** For `{entity, record}`, returns what to search a network for: the name and the employer. */
export const useSearchText = defineLocalQuery({
  entities: ['employments', 'organizations'],
  async run(database, { entity, record }) {
    const [{ position }] = await attachPositions(database, [record]);
    return [RELATION_KINDS[entity].getName(record), position?.organizationName]
      .filter(Boolean)
      .join(' ');
  },
});

import { defineLocalQuery, defineServerQuery } from '../../sync';

export const MAX_LISTED_ERASURES = 100;

/** Takes a search text, and finds deleted contacts too. */
export const usePeopleSearch = defineServerQuery({
  entities: ['contacts', 'erasures'],
  request: (search) => ({ url: '/personal-data', params: { search } }),
});

/** Takes a contact id. `data` is a PersonalData. */
export const usePersonalData = defineServerQuery({
  entities: ['erasures'],
  request: (contactId) => ({ url: `/contacts/${contactId}/personal-data` }),
});

/** Lists the latest erasures, newest first. */
export const useErasures = defineLocalQuery({
  entities: ['erasures', 'users'],
  run: (database) =>
    database.executeSql(
      `SELECT erasures.id, erasures.data ->> 'createdAt' AS createdAt, users.name AS userName,
         erasures.data ->> 'hasOptOut' AS hasOptOut,
         (SELECT sum(json_array_length(value)) FROM json_each(erasures.data, '$.recordIds'))
           AS recordCount
       FROM erasures LEFT JOIN users ON users.id = erasures.data ->> 'createdBy'
       ORDER BY erasures.sync_timestamp DESC LIMIT ?`,
      [MAX_LISTED_ERASURES],
    ),
});

import { attachPositions } from '../../components';
import { selectMatchKeys, selectRecords } from '../../database';
import { defineLocalPagedQuery, defineLocalQuery, defineServerQuery } from '../../sync';
import { isLikelyPair, parseMatchKinds } from './matches';

// A key that more records share, such as a common name or a switchboard, yields no pairs.
const MAX_RECORDS_PER_KEY = 4;
const PAGE_SIZE = 40;
const MAX_CANDIDATE_COUNT = 20;
const MAX_SIMILAR_COUNT = 3;

const listEntityNames = (entity) => [entity, 'employments', 'organizations', 'distinct-pairs'];

function attachDetails(database, entity, records) {
  return entity === 'contacts' ? attachPositions(database, records) : records;
}

function selectPairRows(database, entity, cursor) {
  const keyTable = `${entity}_match_keys`;
  const hasSharedKey = (alias) => `${alias}.kind = shared.kind AND ${alias}.value = shared.value`;
  const [kind, value] = cursor ?? [0, ''];
  return database.executeSql(
    `SELECT shared.kind, shared.value, one.data AS firstData, other.data AS secondData,
       (SELECT group_concat(kind) FROM (${selectMatchKeys(entity, 'one.data')}
          INTERSECT ${selectMatchKeys(entity, 'other.data')})) AS kindList,
       EXISTS (SELECT 1 FROM distinct_pairs WHERE first_id = one.id AND second_id = other.id)
         OR EXISTS (SELECT 1 FROM distinct_pairs WHERE first_id = other.id AND second_id = one.id)
         AS isDistinct
     FROM (
       SELECT kind, value FROM ${entity}_shared_keys AS shared
       WHERE (kind, value) > (?, ?) AND NOT EXISTS (
         SELECT 1 FROM ${keyTable} AS entry WHERE ${hasSharedKey('entry')}
         LIMIT 1 OFFSET ${MAX_RECORDS_PER_KEY})
       ORDER BY kind, value LIMIT ${PAGE_SIZE}
     ) AS shared
     CROSS JOIN ${keyTable} AS one_key ON ${hasSharedKey('one_key')}
     CROSS JOIN ${keyTable} AS other_key
       ON ${hasSharedKey('other_key')} AND other_key.row_id > one_key.row_id
     CROSS JOIN ${entity} AS one ON one.row_id = one_key.row_id
     CROSS JOIN ${entity} AS other ON other.row_id = other_key.row_id
     ORDER BY shared.kind, shared.value`,
    [kind, value],
  );
}

/** `first` is the older record, which a merge keeps unless the user swaps them. */
function parsePair({ firstData, secondData, kindList }) {
  const [first, second] = [JSON.parse(firstData), JSON.parse(secondData)].sort(
    (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
  );
  return { id: `${first.id} ${second.id}`, first, second, kinds: parseMatchKinds(kindList) };
}

/**
 * Returns a page of likely pairs, strongest reason first. A pair with several reasons is listed
 * once for each.
 */
export async function selectDuplicatePairs(database, entity, cursor) {
  const pairs = [];
  let nextCursor = cursor;
  do {
    const rows = await selectPairRows(database, entity, nextCursor);
    nextCursor = rows.length > 0 ? [rows.at(-1).kind, rows.at(-1).value] : null;
    pairs.push(
      ...rows
        .filter((row) => !row.isDistinct)
        .map(parsePair)
        .filter(({ first, second, kinds }) => isLikelyPair(entity, first, second, kinds)),
    );
  } while (nextCursor && pairs.length < PAGE_SIZE);

  const records = await attachDetails(
    database,
    entity,
    pairs.flatMap(({ first, second }) => [first, second]),
  );
  const items = pairs.map((pair, index) => ({
    ...pair,
    first: records[2 * index],
    second: records[2 * index + 1],
  }));
  return { items, nextCursor };
}

export const useDuplicatePairs = defineLocalPagedQuery({
  entities: listEntityNames,
  run: selectDuplicatePairs,
});

/**
 * Returns the records that resemble `draft`, each with `matchKinds`. Keys that the `stored` version
 * of the draft already has are ignored, so that only what was just typed raises a warning.
 */
export async function selectSimilarRecords(database, { entity, draft, stored }) {
  const candidates = await selectRecords(
    database,
    `SELECT record.data, matched.kindList FROM (
       SELECT entry.row_id, group_concat(entry.kind) AS kindList
       FROM (${selectMatchKeys(entity, '?1')} EXCEPT ${selectMatchKeys(entity, '?2')}) AS typed
       CROSS JOIN ${entity}_match_keys AS entry
         ON entry.kind = typed.kind AND entry.value = typed.value
       GROUP BY entry.row_id ORDER BY count(*) DESC, min(entry.kind) LIMIT ${MAX_CANDIDATE_COUNT}
     ) AS matched
     CROSS JOIN ${entity} AS record ON record.row_id = matched.row_id`,
    [JSON.stringify(draft), JSON.stringify(stored ?? {})],
  );
  const similarRecords = candidates
    .map(({ kindList, ...record }) => ({ ...record, matchKinds: parseMatchKinds(kindList) }))
    .filter((record) => record.id !== draft.id)
    .filter((record) => isLikelyPair(entity, draft, record, record.matchKinds));
  return attachDetails(database, entity, similarRecords.slice(0, MAX_SIMILAR_COUNT));
}

export const useSimilarRecords = defineLocalQuery({
  entities: ({ entity }) => listEntityNames(entity),
  run: selectSimilarRecords,
});

/** `data` is a {@link import('../../api/schema').components['schemas']['MergePreview']}. */
export const useMergePreview = defineServerQuery({
  entities: ({ entity }) => [entity],
  request: ({ entity, keptId, mergedId }) => ({
    url: `/${entity}/${keptId}/merge-preview`,
    params: { mergedId },
  }),
});

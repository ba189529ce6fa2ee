import { selectKeptRecord } from '../../database';
import { defineLocalQuery, useRecord } from '../../sync';

const useKeptRecordQuery = defineLocalQuery({
  entities: ({ entity }) => [entity],
  run: (database, { entity, id }) => selectKeptRecord(database, entity, id),
});

/** Like `useRecord`, but for a record that has been merged it returns the one that was kept. */
export function useKeptRecord(entity, id) {
  const query = useRecord(entity, id);
  const isMissing = query.data === null;
  const keptQuery = useKeptRecordQuery({ entity, id }, { skip: !isMissing });
  const { currentData, error } = keptQuery;

  return isMissing
    ? { ...keptQuery, data: currentData, isLoading: currentData === undefined && !error }
    : query;
}

import { useSelector } from 'react-redux';

import { getTableName, selectRecord, selectRecords, selectRecordsByIds } from '../../database';
import { foldText } from '../../utils/foldText';
import { preferencesEntity } from '../entities/workspaceEntities';
import { defineLocalQuery } from './defineLocalQuery';

const NO_RECORDS = [];
const listEntityNames = ({ entity }) => [entity];

const useRecordQuery = defineLocalQuery({
  entities: listEntityNames,
  isShared: true,
  run: (database, { entity, id }) => selectRecord(database, entity, id),
});

const useRecordsByIdsQuery = defineLocalQuery({
  entities: listEntityNames,
  isShared: true,
  run: (database, { entity, ids }) => selectRecordsByIds(database, entity, ids),
});

const useAllRecordsQuery = defineLocalQuery({
  entities: listEntityNames,
  isShared: true,
  async run(database, { entity }) {
    const records = await selectRecords(database, `SELECT data FROM ${getTableName(entity)}`);
    const getSortKey = (record) => foldText(record.name ?? '');
    return records.sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
  },
});

/** Returns the query of one record. `data` is null when it does not exist or `id` is empty. */
export function useRecord(entity, id, { tracksReload } = {}) {
  const result = useRecordQuery({ entity, id }, { skip: !id, tracksReload });
  const isLoading = result.isFetching && result.currentData === undefined;
  return { ...result, data: id ? result.currentData : null, isLoading };
}

/** Returns the existing records of `ids`, in that order. */
export function useRecordsByIds(entity, ids) {
  return useRecordsByIdsQuery({ entity, ids }, { skip: !ids?.length }).data ?? NO_RECORDS;
}

/** Returns every record of a short list, such as users or labels, ordered by name. */
export function useAllRecords(entity) {
  return useAllRecordsQuery({ entity }).currentData ?? NO_RECORDS;
}

/** Returns the signed-in user, with the name and role that were pulled last. */
export function useCurrentUser() {
  const sessionUser = useSelector((state) => state.session.user);
  return useRecord('users', sessionUser?.id).data ?? sessionUser;
}

/** Returns the workspace, or undefined until it has been pulled. */
export function useWorkspace() {
  return useAllRecords('workspaces')[0];
}

/** Returns the user's preferences: the defaults, without an id, until they have been pulled. */
export function usePreferences() {
  return useAllRecords('preferences')[0] ?? preferencesEntity.defaults;
}

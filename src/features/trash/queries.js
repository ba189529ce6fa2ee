import { defineServerPagedQuery, defineServerQuery } from '../../sync';
import { TRASH_KINDS } from './kinds';

/** @typedef {import('../../api/schema').components['schemas']['TrashItem']} TrashItem */

const entities = Object.keys(TRASH_KINDS);

/** Pages TrashItems. The argument is `{entity, search}`; an undefined `entity` selects every kind. */
export const useTrashItems = defineServerPagedQuery({
  entities,
  request: (filter, cursor) => ({ url: '/trash', params: { ...filter, cursor } }),
});

const useTrashPage = defineServerQuery({
  entities,
  request: (params) => ({ url: '/trash', params }),
});

/** Returns the TrashItem of a record, or undefined if it is not in the Trash or not yet known. */
export function useTrashItem(entity, recordId) {
  const skip = !(entity in TRASH_KINDS);
  return useTrashPage({ entity, recordId }, { skip }).currentData?.items[0];
}

import { defineServerPagedQuery } from '../../sync';

/** @typedef {import('../../api/schema').components['schemas']['HistoryEntry']} HistoryEntry */

/** Pages the HistoryEntries of `{entity, recordId}`. */
export const useHistoryEntries = defineServerPagedQuery({
  entities: ({ entity }) => [entity, 'employments'],
  request: (record, cursor) => ({ url: '/history', params: { ...record, cursor } }),
});

import { defineServerQuery } from '../../sync';

/** Returns one list of records for each searchable entity. */
export const useGlobalSearch = defineServerQuery({
  entities: ['contacts', 'organizations'],
  request: (query) => ({ url: '/search', params: { query } }),
});

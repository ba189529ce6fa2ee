import { defineServerQuery } from '../../sync';

export const MATCHES_PER_ENTITY = 20;

/** Returns one list of records for each searchable entity. */
export const useGlobalSearch = defineServerQuery({
  entities: ['contacts', 'organizations'],
  request: (query) => ({ url: '/search', params: { query, limit: MATCHES_PER_ENTITY } }),
});

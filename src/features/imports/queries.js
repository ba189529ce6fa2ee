import { defineServerQuery } from '../../sync';

/** @typedef {import('../../api/schema').components['schemas']['ImportJob']} ImportJob */

export const useImports = defineServerQuery({
  entities: ['imports'],
  request: () => ({ url: '/imports' }),
});

export const useImport = defineServerQuery({
  entities: ['imports'],
  request: (id) => ({ url: `/imports/${id}` }),
});

/** Takes `{id, entity, mapping, options}`. Without `mapping`, the server suggests one. */
export const useImportPreview = defineServerQuery({
  request: ({ id, ...settings }) => ({
    method: 'post',
    url: `/imports/${id}/preview`,
    data: settings,
  }),
});

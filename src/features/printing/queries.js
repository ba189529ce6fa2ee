import { defineServerQuery } from '../../sync';

/**
 * Takes a PrintoutRequest, and resolves to
 * `import('../../api/schema').components['schemas']['PrintoutCheck']`.
 */
export const usePrintoutCheck = defineServerQuery({
  entities: ['contacts', 'organizations', 'employments', 'sales', 'templates', 'workspaces'],
  request: (data) => ({ method: 'post', url: '/printouts/check', data }),
});

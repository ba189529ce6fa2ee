import { defineServerPagedQuery, defineServerQuery } from '../../../sync';

const REPORT_ENTITIES = ['sales', 'exchange-rates', 'workspaces'];

/** Resolves to `import('../../../api/schema').components['schemas']['SalesCockpit']`. */
export const useSalesCockpit = defineServerQuery({
  entities: [...REPORT_ENTITIES, 'sales-targets'],
  request: (params) => ({ url: '/reports/sales-cockpit', params }),
  isStored: true,
});

export const useSalesMovement = defineServerQuery({
  entities: REPORT_ENTITIES,
  request: (params) => ({ url: '/reports/sales-movement', params }),
  isStored: true,
});

/** Resolves to `import('../../../api/schema').components['schemas']['SalesStatistics']`. */
export const useSalesStatistics = defineServerQuery({
  entities: REPORT_ENTITIES,
  request: (params) => ({ url: '/reports/sales-statistics', params }),
  isStored: true,
});

export const useSalesBreakdown = defineServerPagedQuery({
  entities: REPORT_ENTITIES,
  request: (params, cursor) => ({
    url: '/reports/sales-breakdown',
    params: { ...params, cursor, limit: 50 },
  }),
});

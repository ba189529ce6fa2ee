/**
 * The entities in the Trash, in the order of their chips. `summaryFields` tell records with one
 * title apart, and `route` opens a restored record.
 */
export const TRASH_KINDS = {
  contacts: { label: 'Contacts', summaryFields: ['email'], route: 'ContactDetail' },
  organizations: { label: 'Organizations', summaryFields: ['city'], route: 'OrganizationDetail' },
  employments: { label: 'Employments', summaryFields: ['contactId', 'organizationId'] },
  activities: { label: 'Activities', summaryFields: ['contactId'], route: 'ActivityDetail' },
  sales: { label: 'Sales', summaryFields: ['amount', 'organizationId'], route: 'SaleDetail' },
  proposals: { label: 'Proposals', summaryFields: ['saleId'], route: 'ProposalDetail' },
  'sale-participants': { label: 'People involved', summaryFields: ['contactId', 'saleId'] },
  correspondence: { label: 'Mail', summaryFields: ['contactIds'] },
  documents: { label: 'Documents', summaryFields: ['linkedId'], route: 'DocumentDetail' },
  connections: { label: 'Connections', summaryFields: ['fromId', 'toId'] },
  favours: { label: 'Favours', summaryFields: ['contactId'] },
  acquaintances: { label: 'Acquaintances', summaryFields: ['userId', 'contactId'] },
  feeds: { label: 'Feeds', summaryFields: ['contactId', 'organizationId'] },
  campaigns: { label: 'Campaigns', summaryFields: ['startDate'], route: 'CampaignDetail' },
  queries: { label: 'Queries', summaryFields: ['criteria'] },
  templates: { label: 'Templates', summaryFields: ['subject'] },
  'word-templates': { label: 'Word templates', summaryFields: [] },
  products: { label: 'Products', summaryFields: [] },
  labels: { label: 'Labels', summaryFields: [] },
  'activity-types': { label: 'Activity types', summaryFields: [] },
  'lost-reasons': { label: 'Lost reasons', summaryFields: [] },
  'exchange-rates': { label: 'Exchange rates', summaryFields: ['rate'] },
  'sales-targets': { label: 'Targets', summaryFields: ['userId'] },
  'external-links': { label: 'Links', summaryFields: ['appliesTo'] },
};

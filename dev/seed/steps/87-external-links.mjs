import { getBackOfficeUrl } from '../../services/backOffice.mjs';

const LINKS = [
  ['Invoices', 'org', '/invoices?customer={{name}}&number={{regNo}}'],
  ['Service tickets', 'org', '/tickets?customer={{name}}'],
  ['Support history', 'contact', '/tickets?from={{email}}'],
  ['Order in the back office', 'sale', '/orders?reference={{id}}&customer={{organization}}'],
];

export async function seed(context) {
  const baseUrl = getBackOfficeUrl(context.settings);
  await context.createRecords(
    'external-links',
    LINKS.map(([name, appliesTo, path]) => ({ name, appliesTo, urlTemplate: baseUrl + path })),
  );
}

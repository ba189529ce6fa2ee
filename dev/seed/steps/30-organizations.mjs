import { CITIES } from '../data/cities.mjs';
import { ORGANIZATIONS } from '../data/organizations.mjs';
import { createPhoneNumber, getDomain } from '../text.mjs';

const KEY_ACCOUNTS = ['Halden Marine', 'Novara Foods', 'Brightwell'];
// The first organizations employ the featured contacts, and all belong to Sanne.
const FEATURED_ORGANIZATION_COUNT = 15;

function buildOrganization(context, random, [name, city, labelName], index) {
  const { sanne, daan, manager } = context.clients;
  const { country, postcode, streets } = CITIES[city];
  const owner =
    index < FEATURED_ORGANIZATION_COUNT
      ? sanne
      : random.pickItem([sanne, sanne, daan, daan, daan, manager]);
  const labelNames = KEY_ACCOUNTS.includes(name) ? [labelName, 'Key account'] : [labelName];

  return {
    name,
    regNo: String(random.getInteger(10_000_000, 89_999_999)),
    address: `${random.pickItem(streets)} ${random.getInteger(2, 140)}`,
    postcode,
    city,
    country,
    email: `info@${getDomain(name)}`,
    phone: createPhoneNumber(city, random),
    website: `https://www.${getDomain(name)}`,
    labels: labelNames.map((label) => context.findLabel(label).id),
    ownerId: owner.user.id,
  };
}

export async function seed(context, random) {
  context.organizations = [];
  for (const [index, definition] of ORGANIZATIONS.entries()) {
    const [, , , parentName] = definition;
    const fields = buildOrganization(context, random, definition, index);
    // Only an admin may set the concern structure.
    const client = parentName ? context.clients.admin : context.getClient(fields.ownerId);
    const parentId = parentName ? context.findOrganization(parentName).id : null;
    context.organizations.push(await client.createRecord('organizations', { ...fields, parentId }));
  }
}

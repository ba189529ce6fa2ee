import { getDate } from '../dates.mjs';

async function createAndDelete(client, entity, fields) {
  await client.deleteRecord(entity, await client.createRecord(entity, fields));
}

/** A sale whose organization is deleted too, so that its restore has a prerequisite. */
async function deleteFormerProspect(client) {
  const organization = await client.createRecord('organizations', {
    name: 'Zeewind Logistics',
    city: 'Vlissingen',
    country: 'NL',
  });
  await createAndDelete(client, 'sales', {
    title: 'Cold chain pilot',
    organizationId: organization.id,
    amount: '14500',
  });
  await client.deleteRecord('organizations', organization);
}

/** A contact whose e-mail address another contact has taken since. */
async function deleteDuplicate(client) {
  const fields = { firstName: 'Tess', email: 'tess@duinhof.example', city: 'Haarlem' };
  await createAndDelete(client, 'contacts', {
    ...fields,
    lastName: 'Hoekstra',
    mobilePhone: '+31 6 5550 0188',
  });
  await client.createRecord('contacts', { ...fields, lastName: 'Hoekstra-Vos' });
}

export async function seed(context) {
  const { sanne, daan } = context.clients;
  const contactId = context.findContact('Jonas Weber').id;

  await createAndDelete(daan, 'contacts', {
    firstName: 'Rutger',
    lastName: 'Blom',
    email: 'rutger@blomtechniek.example',
  });
  await deleteFormerProspect(sanne);
  await createAndDelete(sanne, 'activities', {
    type: 'meeting',
    subject: 'Site visit',
    startAt: `${getDate(6)}T09:00:00Z`,
    contactId,
  });
  await createAndDelete(sanne, 'employments', {
    contactId,
    organizationId: context.findOrganization('Halden Marine').id,
    roleTitle: 'Consultant',
    startDate: getDate(-900),
    endDate: getDate(-700),
  });
  await deleteDuplicate(sanne);
}

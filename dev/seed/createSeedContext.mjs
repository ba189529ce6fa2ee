import { createMailSinkClient } from '../client/createMailSinkClient.mjs';

const CONCURRENT_REQUESTS = 8;

function findRecord(records, description, predicate) {
  const record = records.find(predicate);
  if (!record) {
    throw new Error(`The seed has no ${description}`);
  }
  return record;
}

/** What the seed steps share. Each step adds the records that it creates, under the entity name. */
export function createSeedContext(settings) {
  const context = {
    settings,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    mailSink: createMailSinkClient(settings),
    /** API clients, with the keys of USERS in logins.mjs. */
    clients: {},

    /** Returns the client of the user with userId, or the admin's. */
    getClient: (userId) =>
      Object.values(context.clients).find((client) => client.user.id === userId) ??
      context.clients.admin,

    /** Creates each record as the user in its ownerId, or else as the admin. Keeps the order. */
    async createRecords(entity, fieldSets) {
      const records = [];
      for (let index = 0; index < fieldSets.length; index += CONCURRENT_REQUESTS) {
        const requests = fieldSets
          .slice(index, index + CONCURRENT_REQUESTS)
          .map((fields) => context.getClient(fields.ownerId).createRecord(entity, fields));
        records.push(...(await Promise.all(requests)));
      }
      return records;
    },

    findLabel: (name) =>
      findRecord(context.labels, `label ${name}`, (label) => label.name === name),

    findOrganization: (name) =>
      findRecord(
        context.organizations,
        `organization ${name}`,
        (organization) => organization.name === name,
      ),

    findContact: (fullName) =>
      findRecord(
        context.contacts,
        `contact ${fullName}`,
        (contact) => `${contact.firstName} ${contact.lastName}` === fullName,
      ),

    /** Returns the id of the organization where the contact has a primary employment, or null. */
    findEmployerId: (contact) =>
      context.employments.find(({ contactId, isPrimary }) => contactId === contact.id && isPrimary)
        ?.organizationId ?? null,
  };
  return context;
}

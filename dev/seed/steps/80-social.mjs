import { getFeedsUrl } from '../../services/feeds.mjs';
import { REMOVED_FEED_PATH, SAMPLE_SITE } from '../data/feeds.mjs';
import { getProfileUrl } from '../data/linkedIn.mjs';
import { getDate } from '../dates.mjs';

const RANDOM_CONNECTION_COUNT = 30;

/** The featured contacts whom each colleague knows. */
const CONNECTIONS = {
  sanne: ['Mira Okafor', 'Jonas Weber', 'Anouk Bakker', 'Lotte de Wit', 'Wei Chen'],
  daan: ['Mira Okafor', 'Priya Banerjee', 'Maja Brandt', 'Tomás Blanco'],
  manager: ['Maja Brandt', 'Wei Chen', 'Jonas Weber'],
};

const CHANGED_JOBS = {
  'Lotte de Wit': { company: 'Bluefin Offshore', position: 'Head of Assets' },
  'Anouk Bakker': { company: 'Novara Foods', position: 'Head of Procurement' },
  'Wei Chen': { company: 'Northgate Ventures', position: 'Investment manager' },
};

async function importConnections(context, random, userKey) {
  const featured = CONNECTIONS[userKey].map(context.findContact);
  const others = Array.from({ length: RANDOM_CONNECTION_COUNT }, () =>
    random.pickItem(context.contacts.slice(20)),
  );
  const choices = [...featured, ...others].map(({ id, firstName, lastName }) => ({
    contactId: id,
    connection: {
      firstName,
      lastName,
      profileUrl: getProfileUrl({ firstName, lastName }),
      email: '',
      company: '',
      position: '',
      connectedOn: getDate(-random.getInteger(60, 2500)),
      ...CHANGED_JOBS[`${firstName} ${lastName}`],
    },
  }));
  await context.clients[userKey].post('/linkedin/import', {
    choices,
    emailUse: 'none',
    createsOrganizations: false,
  });
}

async function addProfiles({ clients: { admin } }, entity, record, socialUrls) {
  const stored = await admin.getRecord(entity, record.id);
  Object.assign(
    record,
    await admin.updateRecord(entity, stored, {
      socialUrls: { ...stored.socialUrls, ...socialUrls },
    }),
  );
}

async function followFeeds(context) {
  const { admin, sanne } = context.clients;
  const [workspace] = await admin.listRecords('workspaces');
  await admin.updateRecord('workspaces', workspace, { feedsEnabled: true });

  const feeds = [
    [{ contactId: context.findContact('Mira Okafor').id }, '/@mira'],
    [{ contactId: context.findContact('Jonas Weber').id }, '/@jonas'],
    [{ organizationId: context.findOrganization('Halden Marine').id }, SAMPLE_SITE.path],
    [{ organizationId: context.findOrganization('Brightwell').id }, '/brightwell/blog.atom'],
    [{ organizationId: context.findOrganization('Novara Foods').id }, '/novara-foods/press.xml'],
    [{ organizationId: context.findOrganization('Tessel Energy').id }, REMOVED_FEED_PATH],
  ];
  for (const [relation, path] of feeds) {
    await sanne.createRecord('feeds', { ...relation, url: getFeedsUrl(context.settings) + path });
  }
}

export async function seed(context, random) {
  await followFeeds(context);
  for (const userKey of Object.keys(CONNECTIONS)) {
    await importConnections(context, random, userKey);
  }
  // The import has added profiles, and later steps need each contact's current updatedAt.
  for (const stored of await context.clients.admin.listRecords('contacts')) {
    Object.assign(context.contacts.find(({ id }) => id === stored.id) ?? {}, stored);
  }

  await addProfiles(context, 'contacts', context.findContact('Mira Okafor'), {
    mastodon: '@mira@harbour.example',
    bluesky: 'mira.halden.example',
  });
  await addProfiles(context, 'organizations', context.findOrganization('Halden Marine'), {
    linkedin: 'linkedin.com/company/halden-marine-000000',
    x: '@halden_000000',
  });
}

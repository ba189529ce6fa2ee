import { waitUntil } from '../../stack/processes.mjs';
import { getDate, getInstant } from '../dates.mjs';

const TEMPLATES = [
  {
    name: 'Demo day invitation',
    subject: 'Join our demo day at the harbour',
    body: [
      'Dear {{firstName|reader}},',
      'We are opening our workshop for a morning of <strong>live demonstrations</strong>. See how the new sensors report wear before it causes downtime, and meet the engineers who build them.',
      'We have kept two seats for {{organization|you}}. Reply to this e-mail to confirm them.',
      'Kind regards,<br>{{senderName}}',
    ],
  },
  {
    name: 'Product news',
    subject: 'What is new at {{workspace}}',
    body: [
      'Hello {{firstName|there}},',
      'Battery life is up to five years, and the dashboard now compares vessels side by side. Would you like a short tour? Just reply.',
      'Best wishes,<br>{{senderName}}',
    ],
  },
];

async function sendMailing(client, campaign) {
  await client.post(`/campaigns/${campaign.id}/launch`, {});
  await waitUntil(
    async () => (await client.getRecord('campaigns', campaign.id)).mailingStatus === 'finished',
    { description: `the mailing of ${campaign.name}` },
  );
}

/** Gives `responses`, repeated, to the members with `status`; null leaves a member as they are. */
async function recordResponses(client, campaign, status, responses) {
  const path = `/campaigns/${campaign.id}/members`;
  const { items: members } = await client.get(`${path}?status=${status}`);
  for (const [index, { contactId }] of members.entries()) {
    const response = responses[index % responses.length];
    if (response) {
      await client.put(`${path}/${contactId}/response`, { response });
    }
  }
}

export async function seed(context) {
  const { marketing } = context.clients;
  const readersQuery = context.queries.find(({ name }) => name === 'Newsletter readers');
  const createCampaign = (fields) => marketing.createRecord('campaigns', fields);
  const addMembers = (campaign, contacts) =>
    marketing.post(`/campaigns/${campaign.id}/members`, {
      entity: 'contact',
      ids: contacts.map(({ id }) => id),
    });
  const unreachableContacts = [
    ...context.contacts.filter(({ optOut }) => optOut).slice(0, 3),
    ...context.contacts.filter(({ email }) => !email).slice(0, 2),
  ];
  const [invitation, news] = await Promise.all(
    TEMPLATES.map(({ body, ...template }) =>
      marketing.createRecord('templates', {
        ...template,
        body: body.map((paragraph) => `<p>${paragraph}</p>`).join('<p><br></p>'),
      }),
    ),
  );

  const demoDay = await createCampaign({
    name: 'Demo day',
    description: 'Fill twenty seats with people who run a fleet or a terminal.',
    startDate: getDate(0),
    endDate: getDate(21),
    queryId: readersQuery.id,
    templateId: invitation.id,
  });
  await addMembers(demoDay, [context.findContact('Mira Okafor'), ...unreachableContacts]);
  await sendMailing(marketing, demoDay);
  await recordResponses(marketing, demoDay, 'sent', [
    'responded',
    null,
    null,
    'declined',
    null,
    'responded',
    null,
  ]);

  const productNews = await createCampaign({
    name: 'Product news',
    startDate: getDate(5),
    queryId: readersQuery.id,
    templateId: news.id,
  });
  await marketing.post(`/campaigns/${productNews.id}/launch`, { sendAt: getInstant(5, '09:00') });

  const prospectsQuery = await marketing.createRecord('queries', {
    name: 'All prospects',
    entity: 'org',
    shared: true,
    criteria: [{ field: 'labels', op: 'in', value: [context.findLabel('Prospect').id] }],
  });
  const prospects = await createCampaign({
    name: 'Spring introductions',
    description: 'Introduce the new sensors before the spring fairs.',
    startDate: getDate(14),
    endDate: getDate(45),
    queryId: prospectsQuery.id,
    templateId: news.id,
  });
  await addMembers(prospects, unreachableContacts);

  const callingRound = await createCampaign({
    name: 'Customer calling round',
    status: 'closed',
    startDate: getDate(-70),
    endDate: getDate(-40),
    queryId: readersQuery.id,
  });
  await recordResponses(marketing, callingRound, 'pending', ['responded', 'declined', 'responded']);
}

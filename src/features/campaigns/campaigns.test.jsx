import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../../testing/interactions';
import { buildRecord } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { campaignSchema, launchSchema } from './schema';
import { calculateResponseRate, calculateSendProgress } from './statuses';

const LAUNCHED_AT = '2026-03-02T09:00:00.000Z';

function buildCampaign(fields) {
  return buildRecord('campaigns', {
    name: 'Spring',
    description: '',
    startDate: '2026-03-02',
    endDate: null,
    status: 'draft',
    queryId: null,
    templateId: 'template',
    mailingStatus: 'none',
    pauseReason: '',
    launchedAt: null,
    counts: { total: 3, pending: 1, skipped: 2 },
    skipCounts: { opted_out: 1, no_email: 1 },
    ...fields,
  });
}

function buildLaunchedCampaign(fields) {
  const launch = { status: 'active', launchedAt: LAUNCHED_AT, sendAt: LAUNCHED_AT };
  return buildCampaign({ ...launch, mailingStatus: 'finished', ...fields });
}

/** Every action below the campaign answers with the unchanged campaign. */
async function renderCampaign(campaign, routeName, { members = [], ...options } = {}) {
  const path = `/campaigns/${campaign.id}`;
  const app = await renderApp({
    records: { campaigns: [campaign] },
    role: 'marketing',
    ...options,
  });
  for (const action of ['refresh-members', 'retry', 'resume']) {
    app.network.respondTo('POST', `${path}/${action}`, { status: 200, body: campaign });
  }
  const page = { items: members, nextCursor: null };
  app.network.respondTo('GET', `${path}/members`, { status: 200, body: page });
  await app.navigate(routeName, { id: campaign.id });
  return { ...app, listActions: (action) => app.network.listRequests('POST', `${path}/${action}`) };
}

test('measures the response rate of a mailing against those who were mailed', () => {
  const counts = { total: 10, mailed: 8, responded: 2 };

  expect(calculateResponseRate(buildLaunchedCampaign({ counts }))).toBe(0.25);
});

test('leaves skipped members out of the progress', () => {
  const counts = { total: 250, skipped: 50, pending: 150 };

  expect(calculateSendProgress({ counts })).toEqual({ ratio: 0.25, label: '50 of 200 e-mails' });
});

test('refuses an end date before the start date', async () => {
  const values = { startDate: '2026-03-02', endDate: '2026-03-01' };

  await expect(campaignSchema.validateAt('endDate', values)).rejects.toThrow('before the start');
});

test('refuses a set time in the past', () => {
  expect(launchSchema.isValidSync({ timing: 'later', sendAt: LAUNCHED_AT })).toBe(false);
});

test('shows who will be skipped and why', async () => {
  await renderCampaign(buildCampaign(), 'CampaignDetail');

  expect(await screen.findByRole('button', { name: /Opted out.*1/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /No e-mail address.*1/ })).toBeOnTheScreen();
});

test('hides editing and launching from an account manager', async () => {
  await renderCampaign(buildCampaign(), 'CampaignDetail', { role: 'sales' });
  await screen.findByText('Audience');

  expect(screen.queryByRole('button', { name: 'Edit campaign' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Review and launch' })).toBeNull();
});

test('disables launching offline', async () => {
  const { setOnline } = await renderCampaign(buildCampaign(), 'CampaignDetail');

  await setOnline(false);

  expect(await screen.findByRole('button', { name: 'Review and launch' })).toBeDisabled();
});

test('keeps a campaign that was added offline and explains its missing members', async () => {
  await renderApp({ role: 'marketing', isOnline: false, route: ['CampaignEditor'] });
  await userEvent.paste(await screen.findByLabelText('Name'), 'Autumn');

  await pressButton('Save');

  expect(await screen.findByText(/once this campaign has synced/)).toBeOnTheScreen();
});

test('explains an outage and offers to resume', async () => {
  const campaign = buildLaunchedCampaign({ mailingStatus: 'paused', pauseReason: 'outage' });
  const { listActions } = await renderCampaign(campaign, 'CampaignDetail');

  await pressButton('Resume');

  expect(screen.getByText(/mail server can’t be reached/)).toBeOnTheScreen();
  await waitFor(() => expect(listActions('resume')).toHaveLength(1));
});

test('asks before resending a mail whose delivery is unknown', async () => {
  const member = { id: 'member', contactId: 'contact', name: 'Bo Smit', email: 'bo@kade.example' };
  const members = [{ ...member, status: 'failed', statusReason: 'delivery_unknown' }];
  const { listActions } = await renderCampaign(buildLaunchedCampaign(), 'CampaignMembers', {
    members,
  });
  await pressButton(/Bo Smit/);

  await pressButton(/Send again/);

  expect(await screen.findByText(/may already have this e-mail/)).toBeOnTheScreen();
  expect(listActions('retry')).toEqual([]);
});

describe('the editor', () => {
  const openEditor = () => renderApp({ role: 'marketing', route: ['CampaignEditor'] });

  test('selects a query that was built from it', async () => {
    await openEditor();

    await pressButton(/Build a query/);
    await screen.findByRole('heading', { name: 'New query' });
    await fillField('Name', 'Readers');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Query, Readers' })).toBeOnTheScreen();
  });

  test('selects a template that was written from it', async () => {
    await openEditor();

    await pressButton(/^E-mail template/);
    await pressButton(/New template/);
    await screen.findByRole('heading', { name: /^New .*template/ });
    await fillField('Name', 'News');
    await fillField('Text', 'Our news');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'E-mail template, News' })).toBeOnTheScreen();
  });
});

import { openLink, receiveFile } from './support/device.js';
import { expect, test } from './support/fixtures.mjs';

test.use({ role: 'marketing' });

const press = (page, name) => page.getByRole('button', { name }).last().click();

async function createAudience(api, domain) {
  const reader = await api.createRecord('contacts', { lastName: 'Berg', email: `berg@${domain}` });
  await api.createRecord('contacts', { lastName: 'Smit', email: `smit@${domain}`, optOut: true });
  await api.createRecord('contacts', { lastName: 'Vos' });
  const query = await api.createRecord('queries', { name: 'Everyone', entity: 'contact' });
  const template = await api.createRecord('templates', {
    name: 'Spring news',
    subject: 'News for {{lastName}}',
    body: '<p>Hello</p>',
  });
  return { reader, fields: { name: 'Spring', queryId: query.id, templateId: template.id } };
}

async function launchCampaign(api, domain) {
  const { reader, fields } = await createAudience(api, domain);
  const campaign = await api.createRecord('campaigns', fields);
  await api.post(`/campaigns/${campaign.id}/launch`, {});
  await expect
    .poll(() => api.getRecord('campaigns', campaign.id))
    .toMatchObject({ mailingStatus: 'finished' });
  return { reader, campaign };
}

async function openAppLink(page, path) {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await openLink(page, `entente://${path}`);
}

async function swipeRight(page, row) {
  // Hovering waits until the screen has stopped sliding in.
  await row.hover();
  const { x, y, height } = await row.boundingBox();
  await page.mouse.move(x + 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 260, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('a mailing to three contacts sends one and skips two', async ({
  page,
  api,
  workspace,
  mailSink,
}) => {
  const { reader } = await createAudience(api, workspace.domain);
  await openAppLink(page, 'campaigns');
  await press(page, 'New campaign');
  await page.getByLabel('Name', { exact: true }).fill('Spring');
  await press(page, /^Query/);
  await page.getByRole('radio', { name: /Everyone/ }).click();
  await press(page, /^E-mail template/);
  await press(page, /Spring news/);
  await press(page, 'Save');

  await press(page, 'Review and launch');
  await press(page, 'Send 1 e-mail');

  await mailSink.waitForMessage({ to: reader.email, subject: /^News for Berg$/ });
  await expect(page.getByText('Sent, no answer yet')).toBeVisible();
  await press(page, /All members/);
  await expect(page.getByRole('button', { name: /Berg.*Sent/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Smit.*Opted out.*Skipped/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Vos.*No e-mail address.*Skipped/ })).toBeVisible();
});

test('a response recorded with a swipe leads to a follow-up call', async ({
  page,
  api,
  workspace,
}) => {
  const { reader, campaign } = await launchCampaign(api, workspace.domain);
  await openAppLink(page, `campaigns/${campaign.id}`);
  await press(page, /All members/);

  await swipeRight(page, page.getByRole('button', { name: /Berg.*Sent/ }));
  await press(page, /^Responded$/);
  await expect(page.getByRole('button', { name: /Berg.*Responded/ })).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Plan 1 follow-up call');
  await press(page, 'Plan 1 call');

  await expect(page.getByText('1 call planned')).toBeVisible();
  expect(await api.listRecords('activities')).toMatchObject([
    { type: 'call', subject: 'Follow up on Spring', contactId: reader.id },
  ]);
});

test('the unsubscribe page opts out, and the contact shows how', async ({
  page,
  context,
  api,
  workspace,
  mailSink,
}) => {
  const { reader } = await launchCampaign(api, workspace.domain);
  const { text } = await mailSink.waitForMessage({ to: reader.email });
  const recipientPage = await context.newPage();

  await recipientPage.goto(text.match(/Unsubscribe: (\S+)/)[1]);
  await press(recipientPage, 'Unsubscribe');

  await expect(recipientPage.getByText('You are unsubscribed')).toBeVisible();
  await openAppLink(page, `contacts/${reader.id}`);
  await expect(page.getByText(/^Used the unsubscribe link/)).toBeVisible();
});

test('a contact that is added to a draft is in its export', async ({ page, api }) => {
  const contact = await api.createRecord('contacts', { lastName: 'Berg' });
  const campaign = await api.createRecord('campaigns', { name: 'Spring' });
  await openAppLink(page, `contacts/${contact.id}`);
  await press(page, 'More actions');
  await press(page, 'Add to campaign');
  await page.getByRole('radio', { name: /Spring/ }).click();
  await expect(page.getByText('Spring now has 1 member')).toBeVisible();

  await openLink(page, `entente://campaigns/${campaign.id}`);
  await expect(page.getByText('Audience')).toBeVisible();
  await press(page, 'More actions');
  await press(page, /^Export members/);
  await press(page, /^CSV/);

  const file = await receiveFile(page, page.getByRole('button', { name: 'Share' }));
  expect(file.buffer.toString()).toContain('Berg,,Waiting');
});

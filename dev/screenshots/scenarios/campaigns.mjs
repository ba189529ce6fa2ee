import { expect, startApp, test } from '../fixtures.mjs';

const press = (page, name) => page.getByRole('button', { name }).last().click();

async function openCampaigns(page) {
  await startApp(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await press(page, /^Campaigns/);
}

test.describe('as a marketer', () => {
  test.use({ role: 'marketing' });

  test('campaigns', async ({ page, capture }) => {
    await openCampaigns(page);
    await expect(page.getByText('Demo day')).toBeVisible();
    await capture('list');

    await press(page, /Spring introductions/);
    await expect(page.getByText('All prospects')).toBeVisible();
    await capture('draft');
    await press(page, 'Edit campaign');
    await expect(page.getByLabel('Goal')).toBeVisible();
    await capture('editor');
    await press(page, 'Back');
    await press(page, 'Review and launch');
    await page.getByRole('radio', { name: 'At a set time' }).click();
    await capture('launch');
    await press(page, /Preview and test/);
    await expect(page.getByText(/^What is new at/)).toBeVisible();
    await capture('preview');
    await press(page, 'Back');
    await page.getByRole('radio', { name: 'Now' }).click();
    await press(page, 'Back');
    await press(page, 'Back');

    await press(page, /Product news/);
    await expect(page.getByText('The mailing starts by itself.')).toBeVisible();
    await capture('scheduled');
    await press(page, 'Back');

    await press(page, /Demo day/);
    await expect(page.getByText('Results', { exact: true })).toBeVisible();
    await capture('results');
    await press(page, /follow-up calls/);
    await expect(page.getByLabel('Subject')).toBeVisible();
    await capture('follow-up');
    await press(page, 'Back');
    await press(page, /All members/);
    await expect(page.getByRole('button', { name: /@.*Sent/ }).first()).toBeVisible();
    await capture('members');
    await press(page, /^Skipped · /);
    await press(page, /Opted out.*Skipped/);
    await capture('member-menu');
    await press(page, 'Open contact');
    await page.getByRole('tab', { name: 'Campaigns' }).click();
    await expect(page.getByText('Recorded by hand').last()).toBeVisible();
    await capture('contact');
  });

  for (const [mailingStatus, pauseReason, title] of [
    ['sending', '', 'Sending e-mails'],
    ['paused', 'outage', 'Mailing paused'],
  ]) {
    test(`a mailing that is ${mailingStatus}`, async ({ page, capture }) => {
      // The mail sink takes a whole mailing in a moment, so the pull shows one halfway instead.
      await page.route('**/campaigns?*', async (route) => {
        const response = await route.fetch();
        const json = await response.json();
        const counts = { total: 1250, skipped: 50, pending: 420, sent: 780, mailed: 780 };
        json.items = json.items.map((campaign) =>
          campaign.name === 'Demo day'
            ? { ...campaign, mailingStatus, pauseReason, counts }
            : campaign,
        );
        await route.fulfill({ response, json });
      });
      await openCampaigns(page);
      await press(page, /Demo day/);
      await expect(page.getByText(title)).toBeVisible();
      await capture(mailingStatus);
    });
  }

  test('the unsubscribe page', async ({ page, api, mailSink, capture }) => {
    const { items } = await api.get('/contacts?search=Mira%20Okafor');
    const { text } = await mailSink.waitForMessage({ to: items[0].email, subject: /demo day/ });
    const [, url] = text.match(/Unsubscribe: (\S+)/);
    await page.goto(url);
    await capture('unsubscribe');
    await page.goto(url.slice(0, -4));
    await capture('unsubscribe-invalid');
  });
});

test.describe('in a new workspace', () => {
  test.use({ role: 'empty' });

  test('no campaigns', async ({ page, capture }) => {
    await openCampaigns(page);
    await expect(page.getByText('No campaigns yet')).toBeVisible();
    await capture('empty');
  });
});

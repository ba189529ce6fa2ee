import { expect, test } from '../fixtures.mjs';

const press = (page, name) => page.getByRole('button', { name }).last().click();

async function openCampaigns(page) {
  await page.goto('/');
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
});

test.describe('in a new workspace', () => {
  test.use({ role: 'empty' });

  test('no campaigns', async ({ page, capture }) => {
    await openCampaigns(page);
    await expect(page.getByText('No campaigns yet')).toBeVisible();
    await capture('empty');
  });
});

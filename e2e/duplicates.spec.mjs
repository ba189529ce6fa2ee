import { openLink } from './support/device.js';
import { expect, goOffline, goOnline, test } from './support/fixtures.mjs';

async function createPair(api) {
  const kept = await api.createRecord('contacts', {
    firstName: 'Zoë',
    lastName: 'Berg',
    email: 'zoe@kade.example',
  });
  const merged = await api.createRecord('contacts', {
    firstName: 'Zoe',
    lastName: 'Berg',
    email: 'zoe@molen.example',
  });
  return { kept, merged };
}

test('merges a pair from the list of duplicates', async ({ page, api }) => {
  const { kept, merged } = await createPair(api);
  const favour = { direction: 'given', description: 'Wine', date: '2026-01-01' };
  await api.createRecord('favours', { ...favour, contactId: merged.id });
  await page.goto('/');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Duplicates/ }).click();

  await page.getByRole('button', { name: 'Compare' }).click();
  await expect(page.getByText('1 favour')).toBeVisible();
  await page.getByRole('radio', { name: 'zoe@molen.example' }).click();
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await page.getByRole('button', { name: 'Merge contacts' }).click();

  await expect(page.getByText('No duplicates found')).toBeVisible();
  expect(await api.listRecords('contacts')).toMatchObject([
    { id: kept.id, email: 'zoe@molen.example', otherEmails: ['zoe@kade.example'] },
  ]);
  expect(await api.listRecords('favours')).toMatchObject([{ contactId: kept.id }]);
});

test('applies an offline edit of a contact that was merged meanwhile', async ({ page, api }) => {
  const { kept, merged } = await createPair(api);
  await page.goto('/');
  await expect(page.getByText('Zoe Berg')).toBeVisible();
  await openLink(page, `entente://contacts/${merged.id}`);
  await goOffline(page);
  await page.getByRole('button', { name: 'Edit contact' }).click();
  await page.getByLabel('Mobile').fill('06 1234 5678');
  await page.getByRole('button', { name: 'Save' }).click();
  await api.post(`/contacts/${kept.id}/merge`, {
    mergedId: merged.id,
    keptUpdatedAt: kept.updatedAt,
    mergedUpdatedAt: merged.updatedAt,
  });

  await goOnline(page);
  await page.getByRole('button', { name: 'Keep mine' }).click();

  await expect(page.getByRole('heading', { name: 'Zoë Berg' }).first()).toBeVisible();
  await expect
    .poll(() => api.listRecords('contacts'))
    .toMatchObject([{ id: kept.id, mobilePhone: '06 1234 5678' }]);
});

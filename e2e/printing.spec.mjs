import { receiveFile } from './support/device.js';
import { expect, test } from './support/fixtures.mjs';

test('prints labels, and names the contact who lacks an address', async ({ page, api }) => {
  await api.createRecord('contacts', { lastName: 'Berg', address: 'Laan 2', city: 'Delft' });
  await api.createRecord('contacts', { lastName: 'Smit' });
  await page.goto('/');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Labels and letters/ }).click();

  await page.getByRole('button', { name: 'Make 1 label' }).click();
  await expect(page.getByText(/1 label on 1 sheet, 1 skipped/)).toBeVisible();
  const file = await receiveFile(page, page.getByRole('button', { name: 'Share' }));
  expect([file.name, file.buffer.toString('latin1', 0, 5)]).toEqual([
    'Address labels.pdf',
    '%PDF-',
  ]);

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^1 skipped/ }).click();
  await expect(page.getByRole('button', { name: /Smit.*No complete address/ })).toBeVisible();
});

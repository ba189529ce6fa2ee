import { subDays } from 'date-fns';
import { expect, test } from './support/fixtures.mjs';

async function createContactLastTouched(api, lastName, dayCount) {
  const contact = await api.createRecord('contacts', { firstName: 'Lotte', lastName });
  const startAt = subDays(new Date(), dayCount).toISOString();
  await api.createRecord('activities', {
    type: 'call',
    subject: 'Catch up',
    startAt,
    done: true,
    doneAt: startAt,
    contactId: contact.id,
  });
}

test('lists a contact last touched 100 days ago under a 90-day threshold', async ({
  page,
  api,
}) => {
  await createContactLastTouched(api, 'Lapsed', 100);
  await createContactLastTouched(api, 'Recent', 80);

  await page.goto('/');

  await expect(page.getByRole('button', { name: /Lotte Lapsed/ })).toContainText(
    'Last contact 100 days ago',
  );
  await expect(page.getByText('Lotte Recent')).toBeHidden();
});

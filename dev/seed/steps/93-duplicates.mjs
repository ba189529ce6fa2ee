import { getDate } from '../dates.mjs';

/** Enters two contacts and an organization a second time, as a colleague in a hurry would. */
export async function seed(context) {
  const priya = context.findContact('Priya Banerjee');
  const anouk = context.findContact('Anouk Bakker');
  const [secondPriya] = await context.createRecords('contacts', [
    {
      firstName: 'Pria',
      lastName: 'Banerjee',
      email: 'pria.banerjee@mail.example',
      mobilePhone: priya.mobilePhone || priya.phone,
      labels: [context.findLabel('Newsletter').id],
      notes: 'Met at the maritime trade fair. Prefers a call to an e-mail.',
    },
    { firstName: 'A.', lastName: 'Bakker', otherEmails: [anouk.email], city: anouk.city },
  ]);
  await context.createRecords('favours', [
    {
      contactId: secondPriya.id,
      direction: 'given',
      description: 'Guest pass for the trade fair',
      date: getDate(-70),
    },
  ]);

  const { name, website, city, country } = context.organizations.at(-1);
  await context.createRecords('organizations', [{ name: `${name} B.V.`, website, city, country }]);
}

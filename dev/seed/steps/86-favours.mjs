import { getDate } from '../dates.mjs';

// Contact, direction, description, days ago, value.
const FAVOURS = [
  ['Mira Okafor', 'received', 'Introduced us to the port authority', 9],
  ['Mira Okafor', 'given', 'Two tickets for the maritime trade fair', 64, '180'],
  ['Mira Okafor', 'given', 'Lent a sensor kit for their open day', 210],
  ['Jonas Weber', 'given', 'Lunch after the pilot review', 5, '74.50'],
  ['Jonas Weber', 'received', 'Spoke at our customer day', 120],
  ['Anouk Bakker', 'received', 'Reference call with a prospect', 3],
  ['Anouk Bakker', 'given', 'Flowers for her ten years at the company', 45, '35'],
  ['Priya Banerjee', 'received', 'Box of chocolates for the team', 24, '28'],
];

export async function seed(context) {
  context.favours = await context.createRecords(
    'favours',
    FAVOURS.map(([name, direction, description, dayCount, value = null]) => ({
      contactId: context.findContact(name).id,
      direction,
      description,
      date: getDate(-dayCount),
      value,
    })),
  );
}

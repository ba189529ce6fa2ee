import {
  FIELDS_BY_ENTITY,
  OPERATORS_BY_TYPE,
  PERIOD_OPTIONS,
} from '../src/features/queries/catalogue.js';
import { openLink, pickFile, receiveFile, shareFileToApp } from './support/device.js';
import { expect, test } from './support/fixtures.mjs';

const getButton = (page, name) => page.getByRole('button', { name }).last();
const createFile = (name, mimeType, text) => ({ name, mimeType, buffer: Buffer.from(text) });

async function openApp(page, link) {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  if (link) {
    await openLink(page, link);
  }
}

test('importing a known and a new e-mail address reads 1 created, 1 updated', async ({
  page,
  api,
}) => {
  await api.createRecord('contacts', { lastName: 'Berg', email: 'ana@kade.example' });
  const csv = 'E-mail;Last name;Woonplaats\nANA@kade.example;Berg;Delft\nbo@kade.example;Vos;Ede';

  await openApp(page, 'entente://imports');
  await pickFile(page, getButton(page, 'Choose a file'), createFile('people.csv', 'text/csv', csv));
  await getButton(page, 'Check 2 rows').click();
  await getButton(page, 'Import 2 contacts').click();

  await expect(page.getByRole('status').getByText('1 created, 1 updated')).toBeVisible();
  await getButton(page, 'Show contacts').click();
  await expect(getButton(page, /Vos/)).toBeVisible();
});

test('a saved query counts its matches and exports them', async ({ page, api }) => {
  await api.createRecord('contacts', { lastName: 'Berg', city: 'Delft' });
  await api.createRecord('contacts', { lastName: 'Vos', city: 'Gouda' });

  await openApp(page, 'entente://queries');
  await getButton(page, 'New query').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Delft');
  await getButton(page, 'Add a condition').click();
  await page.getByRole('radio', { name: 'City', exact: true }).click();
  await page.getByRole('textbox', { name: 'Text' }).fill('delft');
  await expect(getButton(page, 'Show 1 contact')).toBeVisible();
  await getButton(page, 'Save').click();
  await getButton(page, 'Export').click();
  await getButton(page, /^CSV/).click();
  const file = await receiveFile(page, getButton(page, /^Share$/));

  expect(file.name).toBe('Delft.csv');
  expect(file.buffer.toString()).toContain(',Berg,');
  expect(file.buffer.toString()).not.toContain(',Vos,');
});

test('the server accepts every condition that the builder offers', async ({ api }) => {
  const valuesByInput = {
    none: null,
    text: 'a',
    textList: ['a', 'b'],
    choices: [api.user.id],
    organizations: [api.user.id],
    number: '1.5',
    numberRange: ['1', '2'],
    days: 30,
    boolean: false,
    date: '2027-03-04',
    dateRange: ['2027-03-04', '2027-04-03'],
  };
  const listValues = (input) =>
    input === 'period' ? PERIOD_OPTIONS.map(({ value }) => value) : [valuesByInput[input]];

  for (const [entity, fields] of Object.entries(FIELDS_BY_ENTITY)) {
    for (const [field, { type }] of Object.entries(fields)) {
      const criteria = OPERATORS_BY_TYPE[type].flatMap(({ op, input }) =>
        listValues(input).map((value) => ({ field, op, value })),
      );
      const page = await api.post('/queries/preview', { entity, criteria });
      expect(page.totalCount, `${entity}.${field}`).toBe(0);
    }
  }
});

test('a starter letter is merged for a contact and kept under Documents', async ({ page, api }) => {
  const contact = await api.createRecord('contacts', { firstName: 'Ana', lastName: 'Berg' });

  await openApp(page, `entente://contacts/${contact.id}`);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Make a Word document').click();
  await getButton(page, 'Choose one').click();
  await getButton(page, /^Starter letter/).click();
  await getButton(page, 'Make document').click();
  const file = await receiveFile(page, getButton(page, /^Share$/));
  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'Documents' }).click();

  expect(file.name).toBe('Letter - Ana Berg.docx');
  await expect(getButton(page, /^Letter - Ana Berg/)).toBeVisible();
});

test('a shared calendar file becomes a meeting whose attendee can be invited', async ({
  page,
  api,
  workspace,
  mailSink,
}) => {
  const email = `ana@${workspace.domain}`;
  await api.createRecord('contacts', { lastName: 'Berg', email });
  const calendar = [
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    'UID:1',
    'SUMMARY:Pilot review',
    'DTSTART;TZID=W. Europe Standard Time:20360325T090000',
    'DURATION:PT45M',
    `ATTENDEE:mailto:${email}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\r\n');

  await openApp(page);
  await shareFileToApp(page, createFile('invite.ics', 'text/calendar', calendar));
  await getButton(page, 'Add to planner').click();
  await getButton(page, 'Save').click();
  await expect.poll(() => api.listRecords('activities')).toHaveLength(1);
  const [meeting] = await api.listRecords('activities');
  await openLink(page, `entente://activities/${meeting.id}`);
  await getButton(page, 'More actions').click();
  await getButton(page, /^Calendar invitation/).click();
  await getButton(page, 'Send invitation').click();

  expect(meeting).toMatchObject({ startAt: '2036-03-25T08:00:00.000Z', durationMin: 45 });
  await mailSink.waitForMessage({ to: email, subject: /^Invitation: Pilot review$/ });
});

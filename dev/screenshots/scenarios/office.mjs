import { openLink, pickFile, shareFileToApp } from '../../../e2e/support/device.js';
import { expect, goOffline, startApp, test } from '../fixtures.mjs';

const CONTACTS = `Voornaam;Achternaam;E-mailadres;Bedrijf;Functie;Plaats;Land;Stand
Zoë;van der Meer;zoe@voorbeeld.example;Voorbeeld & Zn.;Directeur;Amsterdam;Nederland;B12
Jürgen;Weiß;juergen@beispiel.example;Beispiel GmbH;Einkauf;Dresden;Duitsland;B12
Ingrid;Solheim;ingrid.solheim@fjordkraft.example;Fjord Kraftverk;Director;Bergen;Noorwegn;C4
Sam;;sam@voorbeeld.example;Voorbeeld & Zn.;;Utrecht;Nederland;C4`;

const SALES = `Deal Name,Company,Amount,Deal Stage,Close Date
Tank sensors,Halden Marine,"12,500",Proposal,03/04/2028
Service plan,Novara Foods,900,Negotiation,05/06/2028`;

const INVITATION = `BEGIN:VCALENDAR
BEGIN:VEVENT
UID:1
SUMMARY:Pilot review with the harbour team
DTSTART;TZID=W. Europe Standard Time:20280321T100000
DURATION:PT1H30M
RRULE:FREQ=MONTHLY
LOCATION:Waalhaven 12\\, Rotterdam
DESCRIPTION:Results of the first month\\, and the plan for the rest of the fleet.
ATTENDEE;CN=Ingrid Solheim:mailto:ingrid.solheim@fjordkraft.example
ATTENDEE;CN=Joost Kramer:mailto:joost@haven.example
END:VEVENT
END:VCALENDAR`;

const getButton = (page, name) => page.getByRole('button', { name }).last();
const createFile = (name, text, encoding) => ({
  name,
  mimeType: '',
  buffer: Buffer.from(text, encoding),
});

async function openApp(page, link) {
  await startApp(page);
  await openLink(page, link);
}

async function scrollDown(page) {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 560);
}

test('import', async ({ page, capture }) => {
  await openApp(page, 'entente://imports');
  await expect(page.getByText('Trade fair visitors.csv')).toBeVisible();
  await capture('import-start');
  await pickFile(
    page,
    getButton(page, 'Choose a file'),
    createFile('Beurs.csv', CONTACTS, 'latin1'),
  );
  await expect(getButton(page, 'Check 4 rows')).toBeVisible();
  await capture('import-columns');
  await getButton(page, 'Check 4 rows').click();
  await expect(getButton(page, 'Import 3 contacts')).toBeVisible();
  await capture('import-preview');
  await scrollDown(page);
  await capture('import-preview-rows');

  await openLink(page, 'entente://imports');
  await getButton(page, /^Trade fair visitors/).click();
  await expect(page.getByText('Import finished')).toBeVisible();
  await capture('import-summary');
  await shareFileToApp(page, createFile('Deals.csv', SALES));
  await getButton(page, 'Check 2 rows').click();
  await expect(page.getByText('Answer the question above first.')).toBeVisible();
  await capture('import-questions');
  await shareFileToApp(page, createFile('Everyone.csv', `Last name\n${'Berg\n'.repeat(10001)}`));
  await expect(page.getByText('This file can’t be used')).toBeVisible();
  await capture('import-refused');
});

test('queries', async ({ page, capture }) => {
  await openApp(page, 'entente://queries');
  await expect(page.getByText('From colleagues')).toBeVisible();
  await capture('queries');
  await getButton(page, /^Quiet contacts at customers/).click();
  await expect(page.getByText(/^\d+ contacts$/)).toBeVisible();
  await capture('query-results');
  await getButton(page, 'Use for…').click();
  await capture('query-actions');
  await getButton(page, /^A live link/).click();
  await expect(getButton(page, 'Turn on')).toBeVisible();
  await capture('live-link-off');
  await getButton(page, 'Turn on').click();
  await expect(getButton(page, 'Copy')).toBeVisible();
  await capture('live-link-on');
  await getButton(page, 'Back').click();

  await getButton(page, 'Export').click();
  await capture('export-formats');
  await getButton(page, /^Excel workbook/).click();
  await expect(getButton(page, /^Share$/)).toBeVisible();
  await capture('export-done');
  await page.mouse.click(180, 100);
  await getButton(page, 'Edit').click();
  await expect(getButton(page, /^Show \d+/)).toBeVisible();
  await capture('query-editor');
  await getButton(page, 'Add a condition').click();
  await capture('query-fields');
  await page.getByRole('radio', { name: 'City', exact: true }).click();
  await getButton(page, 'Save').click();
  await scrollDown(page);
  await capture('query-editor-error');
});

test.describe('as marketing', () => {
  test.use({ role: 'marketing' });

  test('Word', async ({ page, capture }) => {
    await openApp(page, 'entente://word-templates');
    await expect(getButton(page, /^Proposal/)).toBeVisible();
    await capture('word-templates');
    await getButton(page, 'Fields you can use').click();
    await expect(page.getByText('{{lastName}}')).toBeVisible();
    await capture('word-fields');
    await getButton(page, 'Back').click();
    await getButton(page, /^Proposal/).click();
    await expect(page.getByText('Sale title')).toBeVisible();
    await capture('word-template');

    await openLink(page, 'entente://queries');
    await getButton(page, /^Newsletter readers/).click();
    await getButton(page, 'Use for…').click();
    await getButton(page, /^Word documents/).click();
    await expect(getButton(page, /^Make \d+ documents/)).toBeVisible();
    await capture('word-merge');
    await getButton(page, 'Preview the first').click();
    await expect(getButton(page, /^Share$/)).toBeVisible();
    await capture('word-preview');
  });
});

test('integrations', async ({ page, api, capture }) => {
  await openApp(page, 'entente://integrations');
  await expect(page.getByText('Off', { exact: true }).first()).toBeVisible();
  await capture('integrations');
  await pickFile(
    page,
    getButton(page, /^Open an invitation/),
    createFile('invite.ics', INVITATION),
  );
  await expect(getButton(page, 'Add to planner')).toBeVisible();
  await capture('calendar-file');

  const activities = await api.listRecords('activities');
  const meeting = activities.findLast(
    ({ type, done, contactId }) => type === 'meeting' && !done && contactId,
  );
  await openLink(page, `entente://activities/${meeting.id}`);
  await getButton(page, 'More actions').click();
  await getButton(page, /^Calendar invitation/).click();
  await expect(getButton(page, 'Send invitation')).toBeVisible();
  await capture('meeting-invitation');

  await goOffline(page);
  await openLink(page, 'entente://imports');
  await expect(getButton(page, 'Choose a file')).toBeDisabled();
  await capture('import-offline');
});

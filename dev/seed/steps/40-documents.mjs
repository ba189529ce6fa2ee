import { createPdfFile } from '../files.mjs';

const AGREEMENT_LINES = [
  '1. The supplier delivers and maintains the sensors listed in the annex.',
  '2. Every sensor is calibrated once a year.',
  '3. Faults are attended to within two working days.',
  '4. The agreement runs for three years and renews yearly.',
];

const PRICE_LIST = [
  'Product,Unit price,Quantity',
  'Hull stress sensor,1450,24',
  'Fuel flow meter,890,12',
  'Gateway,2100,6',
].join('\n');

const MEETING_NOTES = [
  'Wants a pilot on two vessels before committing the fleet.',
  'Budget is decided in March; the finance director signs.',
  'Next: send a reference from another shipping customer.',
].join('\n');

export async function seed(context) {
  const { sanne, daan, manager } = context.clients;
  const linkToOrganization = (name) => ({
    linkedType: 'org',
    linkedId: context.findOrganization(name).id,
  });
  const haldenLink = linkToOrganization('Halden Marine');
  const miraLink = { linkedType: 'contact', linkedId: context.findContact('Mira Okafor').id };

  context.documents = [];
  async function upload(client, link, title, category, file) {
    const uploaded = await client.uploadFile('/documents', { title, category, ...link }, file);
    context.documents.push(uploaded);
    return uploaded;
  }
  const uploadPdf = (client, link, title, category, lines) =>
    upload(client, link, title, category, createPdfFile(`${title}.pdf`, title, lines));

  await uploadPdf(daan, linkToOrganization('Brightwell'), 'Warehouse survey', 'Report', [
    'Four cold rooms and two loading bays need coverage.',
  ]);
  await uploadPdf(
    sanne,
    linkToOrganization('Novara Foods'),
    'Support agreement',
    'Contract',
    AGREEMENT_LINES,
  );
  await uploadPdf(manager, haldenLink, 'Non-disclosure agreement', 'Contract', [
    'Both parties keep the results of the pilot confidential for five years.',
  ]);
  const notesFile = new File([MEETING_NOTES], 'Kick-off notes.txt', { type: 'text/plain' });
  await upload(sanne, miraLink, 'Kick-off notes', 'Report', notesFile);
  const priceFile = new File([PRICE_LIST], 'Fleet pricing.csv', { type: 'text/csv' });
  await upload(sanne, haldenLink, 'Fleet pricing', 'Proposal', priceFile);

  const title = 'Framework agreement';
  const agreement = await uploadPdf(
    sanne,
    haldenLink,
    title,
    'Contract',
    AGREEMENT_LINES.slice(0, 3),
  );
  const finalFile = createPdfFile(`${title} final.pdf`, title, AGREEMENT_LINES);
  await manager.uploadFile(`/documents/${agreement.id}/versions`, {}, finalFile);
}

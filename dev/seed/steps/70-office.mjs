const FAIR_VISITORS = `First Name,Last Name,E-mail Address,Company,Job Title,City,Country
Ingrid,Solheim,ingrid.solheim@fjordkraft.example,Fjord Kraftverk,Head of Maintenance,Bergen,Norway
Matteo,Ferri,matteo.ferri@portodiluna.example,Porto di Luna,Harbour Master,Genoa,Italy
Amara,Diallo,amara.diallo@portodiluna.example,Porto di Luna,Buyer,Genoa,Italy
Piet,,piet@fjordkraft.example,Fjord Kraftverk,,Bergen,Norway
Henrik,Dahl,henrik.dahl@,Fjord Kraftverk,Engineer,Bergen,Norway
`;

function listQueries(context) {
  const { marketing, manager, sanne } = context.clients;
  const getLabelIds = (name) => [context.findLabel(name).id];

  return [
    {
      name: 'Newsletter readers',
      entity: 'contact',
      ownerId: marketing.user.id,
      shared: true,
      criteria: [
        { field: 'labels', op: 'in', value: getLabelIds('Newsletter') },
        { field: 'email', op: 'isNotEmpty' },
      ],
    },
    {
      name: 'Quiet contacts at customers',
      entity: 'contact',
      ownerId: sanne.user.id,
      shared: true,
      criteria: [
        { field: 'organizationLabels', op: 'in', value: getLabelIds('Customer') },
        { field: 'lastActivityAt', op: 'notInLastDays', value: 60 },
      ],
    },
    {
      name: 'Dutch prospects',
      entity: 'org',
      ownerId: sanne.user.id,
      criteria: [
        { field: 'labels', op: 'in', value: getLabelIds('Prospect') },
        { field: 'country', op: 'in', value: ['NL'] },
      ],
    },
    {
      name: 'Large open sales',
      entity: 'sale',
      ownerId: manager.user.id,
      shared: true,
      criteria: [
        { field: 'stage', op: 'notIn', value: ['won', 'lost'] },
        { field: 'amount', op: 'atLeast', value: '25000' },
      ],
    },
  ];
}

export async function seed(context) {
  const { marketing, sanne } = context.clients;
  context.queries = await context.createRecords('queries', listQueries(context));

  for (const kind of ['letter', 'proposal']) {
    await marketing.post('/word-templates/starter', { kind });
  }

  const file = new File([FAIR_VISITORS], 'Trade fair visitors.csv', { type: 'text/csv' });
  const { id, mapping } = await sanne.uploadFile('/imports', { entity: 'contact' }, file);
  await sanne.post(`/imports/${id}/run`, { mapping });
}

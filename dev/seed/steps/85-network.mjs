// From, kind, to and note. Each end is an organization's name or a contact's.
const CONNECTIONS = [
  ['Tomás Blanco', 'acquaintance', 'Mira Okafor', 'Met at the Barcelona boat show'],
  ['Mira Okafor', 'mentor', 'Amir Rahimi'],
  ['Wei Chen', 'friend', 'Maja Brandt', 'Studied together in Hamburg'],
  ['Anouk Bakker', 'acquaintance', 'Lotte de Wit'],
  ['Chloé Brun', 'introducer', 'Elena Costa'],
  ['Priya Banerjee', 'manager', 'Jonas Weber'],
  ['Jonas Weber', 'advisor', 'Tessel Energy', 'On their data platform, one day a month'],
  ['Deltaflow Pumps', 'supplier', 'Halden Marine', 'Ballast pumps for the whole fleet'],
  ['Halden Marine', 'member', 'Port Alliance'],
  ['Halden Marine', 'competitor', 'Fjordlys Ferries'],
  ['Maasoever Terminals', 'member', 'Port Alliance'],
  ['Elbwerk Cranes', 'supplier', 'Halden Ports'],
  ['Orbis Packaging', 'supplier', 'Novara Foods'],
  ['Aldervoort Logistics', 'partner', 'Novara Cold Chain'],
  ['Meridian Capital', 'investor', 'Corvane Robotics', 'Minority stake'],
];

export async function seed(context) {
  function findEnd(name) {
    const organization = context.organizations.find((candidate) => candidate.name === name);
    return organization ? ['org', organization.id] : ['contact', context.findContact(name).id];
  }

  context.connections = await context.createRecords(
    'connections',
    CONNECTIONS.map(([fromName, kind, toName, note = '']) => {
      const [fromType, fromId] = findEnd(fromName);
      const [toType, toId] = findEnd(toName);
      return { fromType, fromId, toType, toId, kind, note };
    }),
  );
}

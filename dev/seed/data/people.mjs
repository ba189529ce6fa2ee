function splitNames(text) {
  return text.trim().split(/,\s+/);
}

export const FIRST_NAMES = splitNames(`
  Aisha, Anders, Astrid, Bas, Beatriz, Bram, Camille, Carmen, Casper, Diego, Eline, Emeka, Emma,
  Erik, Fatima, Felix, Finn, Floor, Freya, Giulia, Hanna, Hassan, Hugo, Ilse, Inês, Iris, Jasper,
  Joost, Julia, Kai, Kasia, Koen, Lars, Laura, Leila, Liam, Lucas, Maarten, Marek, Marit, Mateo, Mei,
  Milan, Nadia, Niels, Nina, Olivier, Omar, Pieter, Rafael, Ravi, Renée, Roos, Ruben, Samira, Sofia,
  Sven, Tess, Thijs, Tobias, Vera, Willem, Yara, Zoë`);

export const LAST_NAMES = splitNames(`
  Aalders, Åberg, Adeyemi, Almeida, Andersen, Arslan, Bergström, Bos, Bouwman, Carvalho, Claes,
  Dahl, de Groot, de Vries, Dekker, Dubois, El Amrani, Engel, Eriksen, Ferreira, Fischer, Fontaine,
  García, Gerritsen, Haddad, Hartmann, Hendriks, Hoekstra, Ibrahim, Iversen, Jacobs, Janssens, Kaya,
  Keller, Koster, Kowalski, Kuiper, Lambert, Larsen, Lindqvist, Maes, Meijer, Moreau, Müller, Nakamura,
  Nguyen, Nowak, O'Brien, Oosterhuis, Patel, Peeters, Postma, Quist, Ramos, Richter, Rossi, Santos,
  Schouten, Singh, Smit, Timmermans, Torres, Uçar, van den Berg, van Dijk, van Leeuwen, Verhoeven,
  Vos, Wagner, Willems, Wójcik, Xu, Yilmaz, Young, Zeeman, Zimmermann`);

export const SENIOR_ROLES = ['Managing director', 'Head of Operations', 'Director', 'CTO', 'Owner'];

export const OTHER_ROLES = splitNames(`
  Buyer, Plant manager, Project manager, Maintenance lead, Quality manager, Controller, IT manager,
  Logistics planner, Process engineer, Office manager, Sustainability lead, Legal counsel`);

/**
 * The people whom screenshots and later steps refer to by name. A job is [organization, role, start,
 * end], in days from today; the first is the primary one. daysSinceContact is null for "never".
 */
export const FEATURED_CONTACTS = [
  {
    firstName: 'Mira',
    lastName: 'Okafor',
    daysSinceContact: 6,
    notes: 'Prefers a call before 10:00. Sails on the Grevelingen most weekends.',
    jobs: [
      ['Halden Marine', 'Head of Operations', -675],
      ['Port Alliance', 'Board member', -1465],
      ['Brightwell', 'Logistics manager', -3140, -690],
    ],
  },
  {
    firstName: 'Jonas',
    lastName: 'Weber',
    daysSinceContact: 12,
    notes: 'Runs the pilot. Wants results in a one-page summary for his board.',
    jobs: [
      ['Brightwell', 'Product director', -980],
      ['Corvane Robotics', 'Project manager', -2600, -1000],
    ],
  },
  ...[
    ['Anouk', 'Bakker', 3, 'Novara Foods', 'Buyer'],
    ['Priya', 'Banerjee', 14, 'Brightwell', 'CTO'],
    ['Tomás', 'Blanco', 35, 'Blanco & Roig', 'Partner'],
    ['Maja', 'Brandt', 124, 'Halden Ports', 'Director'],
    ['Chloé', 'Brun', 8, 'Atelier Nord', 'Marketing lead'],
    ['Wei', 'Chen', 21, 'Meridian Capital', 'Analyst'],
    ['Elena', 'Costa', 47, 'Costa Design', 'Owner'],
    ['Lotte', 'de Wit', 104, 'Tessel Energy', 'Asset manager'],
    ['Amir', 'Rahimi', null, 'Halden Marine', 'Fleet engineer'],
  ].map(([firstName, lastName, daysSinceContact, organizationName, roleTitle], index) => ({
    firstName,
    lastName,
    daysSinceContact,
    jobs: [[organizationName, roleTitle, -400 - index * 170]],
  })),
];

const toHtml = (...lines) => lines.map((line) => `<p>${line || '<br>'}</p>`).join('');

export const SIGNATURE = toHtml(
  'Kind regards,',
  '<b>Sanne Visser</b>',
  'Kompas Sensing · +31 6 5550 0110',
);

/** Each message is [direction, days ago, time, text]. `user` is a key of USERS. */
export const THREADS = [
  {
    contact: 'Mira Okafor',
    user: 'sanne',
    sale: 'Fleet sensors',
    subject: 'Sensors for the northern fleet',
    messages: [
      [
        'out',
        12,
        '09:12',
        'Dear Mira,\n\nAs promised, here is how we would equip the twelve vessels. Installation takes one day per ship.\n\nKind regards,\nSanne',
      ],
      [
        'in',
        10,
        '15:40',
        'Hi Sanne,\n\nThis looks good. Can you also cover the two tugs? They dock in March.\n\nMira',
      ],
      [
        'out',
        9,
        '08:55',
        'Dear Mira,\n\nYes, both tugs fit in the same week. I have added them to the proposal.\n\nSanne',
      ],
      [
        'in',
        6,
        '11:05',
        'Hi Sanne,\n\nThank you. The board meets on Thursday, and I expect a yes. The docking dates are attached, and the vessel list is on https://halden.example/fleet.\n\nBest,\nMira',
        'Docking dates.csv',
      ],
    ],
  },
  {
    contact: 'Jonas Weber',
    user: 'sanne',
    subject: 'Agenda for our call',
    messages: [
      [
        'out',
        2,
        '16:20',
        'Hello Jonas,\n\nIs there anything that you want to add to the agenda?\n\nSanne',
      ],
      [
        'in',
        1,
        '10:02',
        'Hello Sanne,\n\nPlease add battery life in the cold store. Our site manager will join.\n\nJonas',
      ],
    ],
  },
  {
    contact: 'Anouk Bakker',
    user: 'sanne',
    sale: 'Support renewal',
    subject: 'Renewal of your support contract',
    messages: [
      [
        'out',
        3,
        '13:30',
        'Dear Anouk,\n\nYour support contract ends next month. The price stays the same for another two years.\n\nSanne',
      ],
    ],
  },
  {
    contact: 'Chloé Brun',
    user: 'daan',
    subject: 'Photos of the showroom',
    messages: [
      [
        'in',
        9,
        '14:10',
        'Bonjour Daan,\n\nMay we use the sensor photos in our spring brochure?\n\nChloé',
      ],
      ['out', 8, '09:45', 'Of course, Chloé. I will send the large files today.\n\nDaan'],
    ],
  },
  {
    contact: 'Tomás Blanco',
    user: 'daan',
    subject: 'Data processing agreement',
    messages: [
      [
        'in',
        36,
        '17:25',
        'Dear Daan,\n\nWe have two remarks on clause 7. Shall we discuss them by phone?\n\nTomás',
      ],
    ],
  },
];

export const FORMATTED_MAIL = `<table width="100%" cellpadding="20" style="background-color: #0b3a53; color: #ffffff">
<tr><td><h2 style="margin: 0">Pilot results</h2>Week 6 of 8</td></tr></table>
<p><br></p><p>Hi Sanne,</p><p><br></p><p>The numbers are <b>better than we hoped</b>:</p>
<ul><li>Three failures found early</li><li>No false alarms since week 2</li></ul>
<p>Priya</p><img src="https://brightwell.example/logo.png" alt="" width="120">`;

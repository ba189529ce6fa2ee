/** As [name, unit, unitPrice, taxRate, description]. */
export const PRODUCTS = [
  ['Hull sensor kit', 'kit', '2850', '21', 'Six sensors, gateway and cabling for one vessel'],
  ['Cold chain logger', '', '189', '21', 'Temperature and humidity, five-year battery'],
  ['Monitoring licence', 'year', '1500', '21', 'Dashboards, alerts and data export for one site'],
  ['Installation', 'hour', '95', '21', ''],
  ['Crew training', 'day', '1200', '9', 'On site, for up to twelve people'],
  ['Support contract', 'year', '6500', '21', 'Response within four working hours'],
];

export const TERMS =
  'Payment within 30 days of the invoice date. Delivery four weeks after acceptance. ' +
  'Our general terms and conditions apply.';

export const SALE_TITLES = [
  'Sensor roll-out',
  'Monitoring licences',
  'Support contract',
  'Site survey',
  'Gateway upgrade',
  'Energy dashboard',
  'Calibration service',
  'Second site',
  'Operator training',
  'Alerting add-on',
];

/**
 * Sanne's open sales. Numbers in `openedDay`, `closeDay`, `followUpDay` and `sentDay` are offsets
 * from today; `lines` are [product, quantity, discountPercent].
 */
export const FEATURED_SALES = [
  {
    title: 'Fleet sensors',
    contact: 'Mira Okafor',
    probability: 50,
    openedDay: -52,
    closeDay: 17,
    sentDay: -10,
    followUpDay: -3,
    notes: 'Twelve vessels in the first phase. The board decides at the end of the month.',
    lines: [
      ['Hull sensor kit', '12', '10'],
      ['Installation', '96', '0'],
      ['Monitoring licence', '3', '0'],
      ['Crew training', '3', '0'],
    ],
  },
  {
    title: 'Support renewal',
    contact: 'Anouk Bakker',
    probability: 75,
    openedDay: -40,
    closeDay: 9,
    sentDay: -26,
    followUpDay: 2,
    lines: [
      ['Support contract', '1', '0'],
      ['Monitoring licence', '4', '0'],
    ],
  },
  {
    title: 'Warehouse pilot',
    contact: 'Jonas Weber',
    probability: 40,
    openedDay: -33,
    closeDay: 28,
    sentDay: -7,
    followUpDay: 0,
    lines: [
      ['Cold chain logger', '100', '0'],
      ['Installation', '60', '0'],
      ['Monitoring licence', '2', '0'],
    ],
  },
  {
    title: 'Showroom climate',
    contact: 'Chloé Brun',
    stage: 'proposal',
    amount: '9800',
    probability: 50,
    openedDay: -21,
    closeDay: 35,
  },
  {
    title: 'Terminal monitoring',
    contact: 'Maja Brandt',
    stage: 'negotiation',
    amount: '61000',
    probability: 75,
    openedDay: -96,
    closeDay: -4,
    followUpDay: 1,
  },
  {
    title: 'Data audit',
    contact: 'Wei Chen',
    amount: '15500',
    currency: 'GBP',
    probability: 30,
    openedDay: -12,
    closeDay: 50,
    followUpDay: 6,
    lines: [['Installation', '160', '0']],
  },
];

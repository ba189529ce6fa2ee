/**
 * The fields and operators of the criteria builder. The server's selection package has the same
 * names; an end-to-end test sends it every combination.
 *
 * @typedef {object} QueryField
 * @property {string} label
 * @property {string} icon
 * @property {keyof OPERATORS_BY_TYPE} type
 * @property {string} [source] Where a choice takes its options from.
 * @property {string} [description]
 */

const EMPTINESS = [
  { op: 'isEmpty', label: 'is empty', input: 'none' },
  { op: 'isNotEmpty', label: 'is not empty', input: 'none' },
];

/** `input` names the control that edits the value. */
export const OPERATORS_BY_TYPE = {
  text: [
    { op: 'contains', label: 'contains', input: 'text' },
    { op: 'equals', label: 'is', input: 'text' },
    { op: 'in', label: 'is one of', input: 'textList' },
    { op: 'startsWith', label: 'starts with', input: 'text' },
    { op: 'notEquals', label: 'is not', input: 'text' },
    { op: 'notContains', label: 'does not contain', input: 'text' },
    ...EMPTINESS,
  ],
  choice: [
    { op: 'in', label: 'is one of', input: 'choices' },
    { op: 'notIn', label: 'is none of', input: 'choices' },
    ...EMPTINESS,
  ],
  labels: [
    { op: 'in', label: 'include any of', input: 'choices' },
    { op: 'containsAll', label: 'include all of', input: 'choices' },
    { op: 'notIn', label: 'include none of', input: 'choices' },
    { op: 'isEmpty', label: 'are empty', input: 'none' },
    { op: 'isNotEmpty', label: 'are not empty', input: 'none' },
  ],
  organization: [
    { op: 'in', label: 'is one of', input: 'organizations' },
    { op: 'notIn', label: 'is none of', input: 'organizations' },
    ...EMPTINESS,
  ],
  concern: [
    { op: 'in', label: 'is one of', input: 'organizations' },
    { op: 'notIn', label: 'is none of', input: 'organizations' },
  ],
  number: [
    { op: 'atLeast', label: 'is at least', input: 'number' },
    { op: 'atMost', label: 'is at most', input: 'number' },
    { op: 'between', label: 'is between', input: 'numberRange' },
    { op: 'equals', label: 'is', input: 'number' },
    { op: 'greaterThan', label: 'is more than', input: 'number' },
    { op: 'lessThan', label: 'is less than', input: 'number' },
  ],
  boolean: [{ op: 'equals', label: 'is', input: 'boolean' }],
  date: [
    { op: 'inPeriod', label: 'is', input: 'period' },
    { op: 'inLastDays', label: 'is in the last', input: 'days' },
    { op: 'notInLastDays', label: 'is not in the last', input: 'days' },
    { op: 'inNextDays', label: 'is in the next', input: 'days' },
    { op: 'before', label: 'is before', input: 'date' },
    { op: 'after', label: 'is after', input: 'date' },
    { op: 'between', label: 'is between', input: 'dateRange' },
    { op: 'equals', label: 'is on', input: 'date' },
    ...EMPTINESS,
  ],
  employmentDate: [
    { op: 'equals', label: 'on', input: 'date' },
    { op: 'between', label: 'at any time between', input: 'dateRange' },
  ],
};

export const PERIOD_OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'past', label: 'In the past' },
  ...['Week', 'Month', 'Quarter', 'Year'].flatMap((unit) =>
    ['This', 'Last', 'Next'].map((position) => ({
      value: position.toLowerCase() + unit,
      label: `${position} ${unit.toLowerCase()}`,
    })),
  ),
];

const defineField = (label, icon, type, details) => ({ label, icon, type, ...details });

const OWNER = defineField('Owner', 'account-check-outline', 'choice', { source: 'users' });
const CREATED = defineField('Added', 'calendar-plus', 'date');
const LAST_ACTIVITY = defineField('Last activity', 'history', 'date');
const OPEN_SALE = defineField('Has an open sale', 'chart-timeline-variant', 'boolean');
const CONCERN = defineField('Concern', 'sitemap-outline', 'concern', {
  description: 'An organization and all those under it',
});

const COMMON_RELATION_FIELDS = {
  labels: defineField('Labels', 'tag-outline', 'labels', { source: 'labels' }),
  city: defineField('City', 'city-variant-outline', 'text'),
  postcode: defineField('Postcode', 'mailbox-outline', 'text'),
  country: defineField('Country', 'earth', 'choice', { source: 'countries' }),
  ownerId: OWNER,
  lastActivityAt: LAST_ACTIVITY,
};

const OTHER_RELATION_FIELDS = {
  hasOpenSale: OPEN_SALE,
  email: defineField('E-mail', 'email-outline', 'text'),
  phone: defineField('Phone', 'phone-outline', 'text'),
  address: defineField('Street', 'map-marker-outline', 'text'),
  region: defineField('Region', 'map-outline', 'text'),
  notes: defineField('Notes', 'text', 'text'),
  createdAt: CREATED,
};

const defineOrganizationFields = (noun) => ({
  organizationId: defineField(noun, 'domain', 'organization'),
  organizationLabels: defineField(`${noun}’s labels`, 'tag-outline', 'labels', {
    source: 'labels',
  }),
  organizationCity: defineField(`${noun}’s city`, 'city-variant-outline', 'text'),
  organizationCountry: defineField(`${noun}’s country`, 'earth', 'choice', { source: 'countries' }),
  organizationName: defineField(`${noun}’s name`, 'domain', 'text'),
  concernId: CONCERN,
});

const EMPLOYED_DESCRIPTION = 'Looks at the employments of that time instead of today’s';

/** @type {Object<string, Object<string, QueryField>>} */
export const FIELDS_BY_ENTITY = {
  contact: {
    ...COMMON_RELATION_FIELDS,
    roleTitle: defineField('Role', 'briefcase-outline', 'text'),
    ...defineOrganizationFields('Employer'),
    employedOn: defineField('Employed', 'briefcase-clock-outline', 'employmentDate', {
      description: EMPLOYED_DESCRIPTION,
    }),
    employmentStartDate: defineField('Start of employment', 'briefcase-plus-outline', 'date'),
    optOut: defineField('Opted out', 'email-off-outline', 'boolean'),
    name: defineField('Full name', 'account-outline', 'text'),
    firstName: defineField('First name', 'account-outline', 'text'),
    lastName: defineField('Last name', 'account-outline', 'text'),
    mobilePhone: defineField('Mobile phone', 'cellphone', 'text'),
    ...OTHER_RELATION_FIELDS,
  },
  org: {
    ...COMMON_RELATION_FIELDS,
    name: defineField('Name', 'domain', 'text'),
    concernId: CONCERN,
    parentId: defineField('Parent organization', 'file-tree-outline', 'organization'),
    roleTitle: defineField('Role of a contact', 'briefcase-outline', 'text'),
    employedOn: defineField('Had contacts', 'briefcase-clock-outline', 'employmentDate', {
      description: EMPLOYED_DESCRIPTION,
    }),
    lastWonAt: defineField('Last won sale', 'trophy-outline', 'date'),
    regNo: defineField('Registration number', 'identifier', 'text'),
    website: defineField('Website', 'web', 'text'),
    ...OTHER_RELATION_FIELDS,
  },
  sale: {
    stage: defineField('Stage', 'flag-outline', 'choice', { source: 'stages' }),
    amount: defineField('Amount', 'cash', 'number', { description: 'In the sale’s own currency' }),
    probability: defineField('Probability', 'percent-outline', 'number'),
    expectedClose: defineField('Expected close', 'calendar-check-outline', 'date'),
    followUpDate: defineField('Follow-up date', 'calendar-clock-outline', 'date'),
    ownerId: OWNER,
    ...defineOrganizationFields('Organization'),
    title: defineField('Title', 'format-title', 'text'),
    currency: defineField('Currency', 'currency-eur', 'choice', { source: 'currencies' }),
    proposalSentAt: defineField('Proposal sent', 'send-outline', 'date'),
    validUntil: defineField('Valid until', 'timer-sand', 'date'),
    closedAt: defineField('Closed', 'flag-checkered', 'date'),
    lostReason: defineField('Reason lost', 'close-circle-outline', 'text'),
    createdAt: CREATED,
  },
};

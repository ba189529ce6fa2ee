/** Starting points that the list of queries offers. */
export const SUGGESTED_QUERIES = [
  {
    name: 'Contacts we can e-mail',
    entity: 'contact',
    criteria: [
      { field: 'email', op: 'isNotEmpty', value: null },
      { field: 'optOut', op: 'equals', value: false },
    ],
  },
  {
    name: 'New in their job',
    entity: 'contact',
    criteria: [{ field: 'employmentStartDate', op: 'inLastDays', value: 90 }],
  },
  {
    name: 'Customers without an open sale',
    entity: 'org',
    criteria: [
      { field: 'lastWonAt', op: 'isNotEmpty', value: null },
      { field: 'hasOpenSale', op: 'equals', value: false },
    ],
  },
  {
    name: 'Closing this quarter',
    entity: 'sale',
    criteria: [
      { field: 'stage', op: 'notIn', value: ['won', 'lost'] },
      { field: 'expectedClose', op: 'inPeriod', value: 'thisQuarter' },
    ],
  },
];

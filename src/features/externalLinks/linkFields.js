const ORGANIZATION_FIELDS = { organization: 'Organization', regNo: 'Registration number' };

/** The tokens per value of `appliesTo`, with their labels. The server has the same names. */
export const RECORD_TYPES = {
  org: {
    label: 'Organizations',
    entity: 'organizations',
    icon: 'domain',
    fields: {
      name: 'Name',
      regNo: 'Registration number',
      email: 'E-mail',
      phone: 'Phone',
      website: 'Website',
      address: 'Street',
      postcode: 'Postcode',
      city: 'City',
      country: 'Country code',
      id: 'Entente number',
    },
  },
  contact: {
    label: 'Contacts',
    entity: 'contacts',
    icon: 'account-outline',
    fields: {
      firstName: 'First name',
      lastName: 'Last name',
      email: 'E-mail',
      phone: 'Phone',
      mobilePhone: 'Mobile',
      postcode: 'Postcode',
      city: 'City',
      ...ORGANIZATION_FIELDS,
      id: 'Entente number',
    },
  },
  sale: {
    label: 'Sales',
    entity: 'sales',
    icon: 'chart-timeline-variant',
    fields: { title: 'Title', amount: 'Amount', ...ORGANIZATION_FIELDS, id: 'Entente number' },
  },
};

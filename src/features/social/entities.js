const acquaintancesEntity = {
  name: 'acquaintances',
  noun: 'acquaintance',
  icon: 'account-check-outline',
  getTitle: () => 'Known by',
  defaults: { since: null, source: 'manual' },
  fields: {
    contactId: { label: 'Contact', entity: 'contacts' },
    userId: { label: 'Colleague', entity: 'users' },
    since: { label: 'Since', type: 'date' },
  },
};

export const socialEntities = [acquaintancesEntity];

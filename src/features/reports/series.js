/** The series of each monthly subject, in stacking order. `badge` marks a row of a mixed list. */
export const SERIES_BY_SUBJECT = {
  newRelations: [
    { key: 'contact', label: 'Contacts', icon: 'account-plus-outline', tone: 'primary' },
    { key: 'org', label: 'Organizations', icon: 'domain-plus', tone: 'info' },
  ],
  jobChanges: [
    {
      key: 'joined',
      label: 'Jobs started',
      badge: 'Joined',
      icon: 'briefcase-plus-outline',
      tone: 'success',
    },
    {
      key: 'left',
      label: 'Jobs ended',
      badge: 'Left',
      icon: 'briefcase-minus-outline',
      tone: 'warning',
    },
  ],
  favours: [
    { key: 'given', label: 'Given', badge: 'Given', icon: 'gift-outline', tone: 'primary' },
    {
      key: 'received',
      label: 'Received',
      badge: 'Received',
      icon: 'hand-heart-outline',
      tone: 'success',
    },
  ],
};

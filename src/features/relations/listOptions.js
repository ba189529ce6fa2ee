const NAME_SORT = { value: 'name', label: 'Name' };
const NEWEST_SORT = { value: 'newest', label: 'Recently added' };

/** What differs between the two lists of the Relations tab. */
export const RELATION_LISTS = {
  contacts: {
    title: 'Contacts',
    noun: 'contact',
    icon: 'account-multiple-outline',
    editorRoute: 'ContactEditor',
    emptyMessage: 'Add the people you work with, or bring them in from a spreadsheet.',
    sortOptions: [
      NAME_SORT,
      NEWEST_SORT,
      { value: 'recentActivity', label: 'Recently in touch' },
      { value: 'oldestActivity', label: 'Longest out of touch' },
    ],
  },
  organizations: {
    title: 'Organizations',
    noun: 'organization',
    icon: 'domain',
    editorRoute: 'OrganizationEditor',
    emptyMessage: 'Add the companies you work with, or bring them in from a spreadsheet.',
    sortOptions: [NAME_SORT, NEWEST_SORT],
  },
};

/** A record passes when it has any of `labelIds`, and matches the other criteria that are set. */
export const EMPTY_FILTER = { labelIds: [], ownerId: null, concernId: null };

export function countActiveCriteria({ labelIds, ownerId, concernId }) {
  return labelIds.length + (ownerId ? 1 : 0) + (concernId ? 1 : 0);
}

export function getIndexLetter({ sortKey }) {
  return /^[a-z]/.test(sortKey) ? sortKey[0].toUpperCase() : '#';
}

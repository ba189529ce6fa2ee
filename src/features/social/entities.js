import { parseLink } from './profiles/parseLink';

const acquaintancesEntity = {
  name: 'acquaintances',
  noun: 'acquaintance',
  icon: 'account-check-outline',
  editorRoute: 'AcquaintanceEditor',
  getTitle: () => 'Known by',
  defaults: { since: null, source: 'manual' },
  fields: {
    contactId: { label: 'Contact', entity: 'contacts' },
    userId: { label: 'Colleague', entity: 'users' },
    since: { label: 'Since', type: 'date' },
  },
};

const STATUS_LABELS = { open: 'Open', accepted: 'Accepted', dismissed: 'Dismissed' };

const jobSuggestionsEntity = {
  name: 'job-suggestions',
  noun: 'job change',
  icon: 'briefcase-arrow-left-right-outline',
  getTitle: (suggestion) => suggestion.company,
  fields: { status: { label: 'Status', format: (status) => STATUS_LABELS[status] } },
};

const feedsEntity = {
  name: 'feeds',
  noun: 'feed',
  icon: 'rss',
  getTitle: (feed) => feed.title || feed.url,
  defaults: {
    contactId: null,
    organizationId: null,
    title: '',
    status: 'pending',
    statusMessage: '',
    failingSince: null,
  },
  deriveFields: (feed) => ({ network: parseLink(feed.url)?.network ?? 'website' }),
  fields: {
    url: { label: 'Address' },
    contactId: { label: 'Contact', entity: 'contacts' },
    organizationId: { label: 'Organization', entity: 'organizations' },
  },
};

const postsEntity = {
  name: 'posts',
  noun: 'post',
  icon: 'newspaper-variant-outline',
  getTitle: (post) => post.title || post.text,
  fields: {},
};

export const socialEntities = [acquaintancesEntity, jobSuggestionsEntity, feedsEntity, postsEntity];

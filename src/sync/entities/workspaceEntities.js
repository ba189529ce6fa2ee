import { ADDRESS_FIELDS } from './addressFields';

const getName = (record) => record.name;

export const workspacesEntity = {
  name: 'workspaces',
  noun: 'workspace',
  icon: 'domain',
  getTitle: getName,
  fields: {
    name: { label: 'Name' },
    ...ADDRESS_FIELDS,
    currency: { label: 'Currency' },
    timeZone: { label: 'Time zone' },
    feedsEnabled: { label: 'News and posts' },
  },
};

export const usersEntity = {
  name: 'users',
  noun: 'user',
  icon: 'account-outline',
  getTitle: getName,
  fields: { name: { label: 'Name' }, email: { label: 'E-mail' }, role: { label: 'Role' } },
};

export const preferencesEntity = {
  name: 'preferences',
  noun: 'settings',
  icon: 'cog-outline',
  getTitle: () => 'Your settings',
  defaults: {
    attentionThresholdDays: 90,
    remindersEnabled: true,
    mutedNotificationKinds: [],
    digestEnabled: false,
  },
  fields: {
    attentionThresholdDays: { label: 'Out of touch after', format: (days) => `${days} days` },
    timeZone: { label: 'Time zone' },
    remindersEnabled: { label: 'Reminders' },
    mutedNotificationKinds: { label: 'Muted notifications', format: (kinds) => `${kinds.length}` },
    digestEnabled: { label: 'Morning digest' },
    digestHour: { label: 'Digest time', format: (hour) => `${hour}:00` },
  },
};

export const labelsEntity = {
  name: 'labels',
  noun: 'label',
  icon: 'tag-outline',
  getTitle: getName,
  defaults: { color: 'neutral' },
  fields: { name: { label: 'Name' } },
};

export const activityTypesEntity = {
  name: 'activity-types',
  noun: 'activity type',
  icon: 'shape-outline',
  getTitle: getName,
  fields: { name: { label: 'Name' } },
};

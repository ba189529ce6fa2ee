import { StyleSheet } from 'react-native';

import { Card, Icon, Inline, Stack, Text } from '../../../design-system';
import { formatNumber } from '../../../utils/format';

const ICONS_BY_CATEGORY = {
  contacts: 'card-account-details-outline',
  employments: 'briefcase-outline',
  activities: 'calendar-check-outline',
  sharedActivities: 'account-group-outline',
  invitations: 'calendar-arrow-right',
  mail: 'email-outline',
  sharedMail: 'email-multiple-outline',
  bounces: 'email-alert-outline',
  documents: 'file-document-outline',
  sales: 'chart-line',
  saleRoles: 'account-tie-outline',
  proposalFiles: 'file-pdf-box',
  proposals: 'file-sign',
  favours: 'gift-outline',
  connections: 'graph-outline',
  acquaintances: 'handshake-outline',
  jobSuggestions: 'briefcase-arrow-left-right-outline',
  feeds: 'rss',
  posts: 'post-outline',
  campaignMembers: 'bullhorn-outline',
  campaignExclusions: 'bullhorn-outline',
  changes: 'history',
};

/** A card with the number of records in each of `categories`, and `children` below them. */
export function CategoryCounts({ categories, color = 'textSecondary', children }) {
  return (
    <Card>
      <Stack gap="md">
        {categories.map(({ name, title, count }) => (
          <Inline key={name} gap="md" accessible aria-label={`${title}: ${formatNumber(count)}`}>
            <Icon name={ICONS_BY_CATEGORY[name] ?? 'database-outline'} color={color} />
            <Text style={styles.title}>{title}</Text>
            <Text variant="bodyStrong">{formatNumber(count)}</Text>
          </Inline>
        ))}
        {children}
      </Stack>
    </Card>
  );
}

/** A sentence below the counts. */
export function CategoryNote({ icon, color = 'textSecondary', children }) {
  return (
    <Inline gap="md" align="flex-start">
      <Icon name={icon} color={color} />
      <Text variant="caption" color="textSecondary" style={styles.title}>
        {children}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });

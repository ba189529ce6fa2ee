import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { UnsyncedMarker } from '../../../components';
import { Avatar, Badge, createThemedStyles, Icon, Inline, Text } from '../../../design-system';
import { useCurrentUser } from '../../../sync';
import { formatCount, getFirstName } from '../../../utils/format';
import {
  formatListDate,
  getCounterpartName,
  getKindBadge,
  getSubject,
  listFileAttachments,
} from '../formatMail';

function getSnippet(item, user) {
  if (item.direction === 'in' || !item.snippet) {
    return item.snippet;
  }
  const author = item.userId === user.id ? 'You' : getFirstName(item.userName ?? '');
  return author ? `${author}: ${item.snippet}` : item.snippet;
}

/** A thread, shown as its newest `item`. It opens the thread unless `onPress` is given. */
export function ThreadRow({ item, onPress }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const styles = useStyles();
  const name = getCounterpartName(item);
  const badge = getKindBadge(item);
  const date = formatListDate(item.sentAt);
  const snippet = getSnippet(item, user);
  const hasFiles = listFileAttachments(item).length > 0;
  const label = [
    getSubject(item),
    `${item.direction === 'in' ? 'from' : 'to'} ${name}`,
    date,
    item.messageCount > 1 && formatCount(item.messageCount, 'message'),
    hasFiles && 'with attachments',
    badge?.label,
  ];

  return (
    <Pressable
      role="button"
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress ?? (() => navigation.push('MailThread', { id: item.id }))}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Avatar
        id={item.contactId ?? item.organizationId ?? name}
        name={name}
        shape={!item.contactId && item.organizationId ? 'square' : 'circle'}
      />
      <View style={styles.lines}>
        <Inline gap="xs">
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color="textTertiary" style={styles.count}>
            {item.messageCount > 1 ? item.messageCount : ''}
          </Text>
          <UnsyncedMarker id={item.id} />
          {hasFiles ? <Icon name="paperclip" size={16} color="textTertiary" /> : null}
          <Text variant="caption" color="textTertiary">
            {date}
          </Text>
        </Inline>
        <Inline gap="xs">
          <Text variant="captionStrong" numberOfLines={1} style={styles.lines}>
            {getSubject(item)}
          </Text>
          {badge ? <Badge label={badge.label} tone={badge.tone} /> : null}
        </Inline>
        {snippet ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {snippet}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.neutralContainer },
  lines: { flex: 1 },
  name: { flexShrink: 1 },
  count: { flexGrow: 1 },
}));

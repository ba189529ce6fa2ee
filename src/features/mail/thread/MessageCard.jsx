import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { UnsyncedMarker } from '../../../components';
import {
  Avatar,
  Badge,
  Card,
  createThemedStyles,
  IconButton,
  Inline,
  Text,
  useDisclosure,
} from '../../../design-system';
import { formatDate, formatDateTime } from '../../../utils/format';
import { formatListDate, getCounterpartName, getKindBadge, getSenderName } from '../formatMail';
import { AttachmentList } from './AttachmentList';
import { MessageBody } from './MessageBody';
import { MessageMenu } from './MessageMenu';

function formatSentAt(item) {
  if (item.isDateMissing) {
    return `No date · archived ${formatDate(item.sentAt)}`;
  }
  return item.channel === 'letter' ? formatDate(item.sentAt) : formatDateTime(item.sentAt);
}

function listAddressLines(item) {
  const letterRecipients = item.direction === 'out' ? [getCounterpartName(item)] : [];
  return [
    ['From', item.channel === 'email' && item.from ? [item.from] : []],
    ['To', item.channel === 'letter' ? letterRecipients : item.to],
    ['Cc', item.cc],
  ].filter(([, addresses]) => addresses.length > 0);
}

/** One item of a thread. A tap on its header folds or unfolds it. */
export function MessageCard({ item, isInitiallyExpanded, onDeleted }) {
  const styles = useStyles();
  const menu = useDisclosure();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const name = getSenderName(item);
  const badge = getKindBadge(item);

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Pressable
          role="button"
          aria-label={`Message from ${name}, ${formatSentAt(item)}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={({ pressed }) => [styles.header, pressed && styles.pressed]}
        >
          <Avatar
            id={(item.direction === 'out' ? item.userId : item.contactId) ?? name}
            name={name}
          />
          <View style={styles.fill}>
            <Inline gap="xs">
              <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
                {name}
              </Text>
              <UnsyncedMarker id={item.id} />
              {isExpanded ? null : (
                <Text variant="caption" color="textTertiary">
                  {formatListDate(item.sentAt)}
                </Text>
              )}
            </Inline>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {isExpanded ? formatSentAt(item) : item.snippet || 'No text'}
            </Text>
          </View>
        </Pressable>
        {isExpanded ? (
          <IconButton
            variant="plain"
            icon="dots-horizontal"
            label="Message actions"
            onPress={menu.open}
          />
        ) : null}
      </View>
      {isExpanded ? (
        <View style={styles.body}>
          <View>
            {listAddressLines(item).map(([label, addresses]) => (
              <Text key={label} selectable variant="caption" color="textTertiary" numberOfLines={3}>
                {`${label}: ${addresses.join(', ')}`}
              </Text>
            ))}
          </View>
          {badge ? (
            <Inline>
              <Badge {...badge} />
            </Inline>
          ) : null}
          <MessageBody item={item} />
          <AttachmentList item={item} />
        </View>
      ) : null}
      <MessageMenu visible={menu.isOpen} item={item} onClose={menu.close} onDeleted={onDeleted} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { padding: 0, paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  top: { flexDirection: 'row', alignItems: 'center' },
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.neutralContainer },
  fill: { flex: 1 },
  body: { gap: spacing.md, paddingHorizontal: 14, paddingBottom: 14 },
}));

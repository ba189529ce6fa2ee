import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useOpenUrl } from '../../../components';
import {
  Avatar,
  Button,
  Card,
  createThemedStyles,
  Divider,
  ListRow,
  Text,
} from '../../../design-system';
import { formatRelativeTime } from '../../../utils/format';
import { RELATION_KINDS } from '../../../utils/recordKinds';
import { NETWORKS } from '../profiles/networks';
import { NetworkIcon, NetworkTile } from '../profiles/NetworkTile';
import { buildFollowUpValues, buildLogValues } from './postActivities';

const PREVIEW_LENGTH = 200;

/** A post from usePosts. On its relation's own screen, pass `showsRelation={false}`. */
export function PostCard({ post, showsRelation = true }) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const styles = useStyles();
  const { detailRoute, avatarShape } = RELATION_KINDS[post.relationEntity];
  const source = NETWORKS[post.network].label;
  const age = formatRelativeTime(post.publishedAt);
  const buttonProps = { size: 'small', variant: 'text', style: styles.button };

  function openActivityEditor(initialValues) {
    navigation.navigate('ActivityEditor', { initialValues });
  }

  return (
    <Card role="article" style={styles.card}>
      {showsRelation ? (
        <ListRow
          leading={<Avatar id={post.relationId} name={post.relationName} shape={avatarShape} />}
          title={post.relationName}
          subtitle={`${source} · ${age}`}
          trailing={<NetworkIcon network={post.network} size={22} />}
          onPress={() => navigation.push(detailRoute, { id: post.relationId })}
        />
      ) : (
        <View style={styles.source}>
          <NetworkTile network={post.network} size={26} />
          <Text variant="caption" color="textSecondary">{`${source} · ${age}`}</Text>
        </View>
      )}
      <PostBody post={post} />
      <Divider />
      <View style={styles.buttons}>
        {post.url ? (
          <Button
            {...buttonProps}
            icon="open-in-new"
            title="Open"
            onPress={() => openUrl(post.url)}
          />
        ) : null}
        <Button
          {...buttonProps}
          icon="note-edit-outline"
          title="Log"
          onPress={() => openActivityEditor(buildLogValues(post))}
        />
        <Button
          {...buttonProps}
          icon="calendar-plus-outline"
          title="Follow up"
          onPress={() => openActivityEditor(buildFollowUpValues(post))}
        />
      </View>
    </Card>
  );
}

function PostBody({ post: { title, text } }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const characters = [...text];
  const isLong = characters.length > PREVIEW_LENGTH;
  const preview = `${characters
    .slice(0, PREVIEW_LENGTH)
    .join('')
    .replace(/\s+\S*$/, '')}…`;

  const content = (
    <>
      {title ? <Text variant="bodyStrong">{title}</Text> : null}
      {text ? (
        <Text color={title ? 'textSecondary' : 'textPrimary'}>
          {isLong && !isExpanded ? preview : text}
        </Text>
      ) : null}
    </>
  );

  return isLong ? (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={({ pressed }) => [styles.body, pressed && styles.pressed]}
    >
      {content}
      <Text variant="captionStrong" color="primary">
        {isExpanded ? 'Show less' : 'Read more'}
      </Text>
    </Pressable>
  ) : (
    <View style={styles.body}>{content}</View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { padding: 0, overflow: 'hidden' },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  body: { gap: spacing.xs, paddingHorizontal: 14, paddingBottom: spacing.md },
  pressed: { opacity: 0.6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));

import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import {
  Avatar,
  Badge,
  Button,
  Card,
  createThemedStyles,
  IconTile,
  Inline,
  Text,
} from '../../../design-system';
import { useCurrentUser, useIsReadOnly } from '../../../sync';
import { formatCount } from '../../../utils/format';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { omitSubject } from '../links';
import { NodeAvatar } from './NodeAvatar';

const AVATAR_SIZE = 36;

/** @param {{path: import('../introductions/findIntroductions').IntroductionPath}} props */
export function PathCard({ path: { user, steps } }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const isReadOnly = useIsReadOnly();
  const isOwnPath = user.id === useCurrentUser().id;
  const [introducer] = steps;
  const isDirect = steps.length === 1;
  const needsColleague = Boolean(user.id) && !isOwnPath;

  function planRequest() {
    const targetName = steps.at(-1).name;
    const subject = needsColleague
      ? `Ask ${user.name} for an introduction to ${targetName}`
      : `Ask for an introduction to ${targetName}`;
    const notes = steps.map(({ sentence }) => `${sentence}.`).join('\n');
    // A task for a colleague is not linked: finishing it would count as contact with the person.
    const link = needsColleague ? { type: 'task' } : { type: 'call', contactId: introducer.id };
    navigation.push('ActivityEditor', { initialValues: { subject, notes, ...link } });
  }

  return (
    <Card style={styles.card}>
      <Inline>
        <Text role="heading" aria-level={2} variant="section" style={styles.fill}>
          {isDirect ? 'Already known' : `Through ${introducer.name}`}
        </Text>
        <Badge
          label={isDirect ? 'Direct' : formatCount(steps.length, 'step')}
          tone={steps.length <= 2 ? 'success' : 'neutral'}
        />
      </Inline>
      <View>
        <PathStep
          avatar={
            user.id ? (
              <Avatar id={user.id} name={user.name} size={AVATAR_SIZE} />
            ) : (
              <IconTile icon="account-group-outline" shape="circle" size={AVATAR_SIZE} />
            )
          }
          name={isOwnPath ? 'You' : (user.name ?? 'Your team')}
          sentence={introducer.sentence}
        />
        {steps.map((step, index) => (
          <PathStep
            key={step.id}
            avatar={<NodeAvatar node={step} size={AVATAR_SIZE} />}
            name={step.name}
            sentence={steps[index + 1]?.sentence}
            onPress={() => navigation.push(RECORD_KINDS[step.type].detailRoute, { id: step.id })}
          />
        ))}
      </View>
      {isReadOnly || (isDirect && !needsColleague) ? null : (
        <Button
          title={`Plan to ask ${needsColleague ? user.name : introducer.name}`}
          icon="calendar-plus-outline"
          variant="secondary"
          size="small"
          onPress={planRequest}
        />
      )}
    </Card>
  );
}

/** `sentence` leads to the next step; the last step has none. */
function PathStep({ avatar, name, sentence, onPress }) {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.rail}>
        {avatar}
        {sentence ? <View style={styles.line} /> : null}
      </View>
      <View style={[styles.fill, sentence ? styles.text : styles.lastText]}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        {sentence ? (
          <Text variant="caption" color="textSecondary">
            {omitSubject(sentence, name)}
          </Text>
        ) : null}
      </View>
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.step, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View style={styles.step}>{content}</View>
  );
}

const useStyles = createThemedStyles(({ colors, motion, sizes, spacing }) => ({
  card: { gap: spacing.sm },
  fill: { flex: 1 },
  step: { minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.md },
  pressed: { opacity: motion.disabledOpacity },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: spacing.xxs, backgroundColor: colors.border },
  text: { paddingBottom: spacing.lg },
  lastText: { paddingTop: 7 },
}));

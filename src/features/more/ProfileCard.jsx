import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { WorkspaceLogo } from '../../components';
import {
  Avatar,
  Badge,
  Card,
  createThemedStyles,
  Divider,
  Icon,
  Inline,
  Text,
} from '../../design-system';
import { useCurrentUser, useWorkspace } from '../../sync';
import { getRoleName } from '../../utils/roles';

export function ProfileCard() {
  const navigation = useNavigation();
  const styles = useStyles();
  const user = useCurrentUser();
  const workspace = useWorkspace();

  return (
    <Card
      aria-label={`Profile of ${user.name}`}
      onPress={() => navigation.navigate('Profile')}
      style={styles.card}
    >
      <Inline gap="md">
        <Avatar id={user.id} name={user.name} size={52} />
        <View style={styles.fill}>
          <Text variant="section" numberOfLines={1}>
            {user.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {user.email}
          </Text>
        </View>
        <Icon name="chevron-right" color="textTertiary" />
      </Inline>
      <Divider />
      <Inline gap="sm">
        {workspace ? <WorkspaceLogo workspace={workspace} size={32} /> : null}
        <Text variant="captionStrong" numberOfLines={2} style={styles.fill}>
          {workspace?.name}
        </Text>
        <View>
          <Badge label={getRoleName(user.role)} tone="primary" />
        </View>
      </Inline>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md, padding: 14 },
  fill: { flex: 1 },
}));

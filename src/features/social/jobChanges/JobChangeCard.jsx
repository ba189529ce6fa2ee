import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { getContactName, RecordPicker } from '../../../components';
import {
  ActionSheet,
  Avatar,
  Badge,
  Button,
  Card,
  createThemedStyles,
  Icon,
  Inline,
  ListRow,
  Text,
  useDisclosure,
} from '../../../design-system';
import { formatRelativeDay, joinParts } from '../../../utils/format';
import { useSuggestionActions } from './useSuggestionActions';

/** A suggestion from useJobSuggestions. On the contact's own screen, pass `showsContact={false}`. */
export function JobChangeCard({ suggestion, showsContact = true }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const employerSheet = useDisclosure();
  const employerPicker = useDisclosure();
  const actions = useSuggestionActions(suggestion, { onUnknownEmployer: employerSheet.open });
  const { contact, company, position, organizationId, createdAt } = suggestion;
  const name = getContactName(contact);
  const isNewRole = organizationId !== null && organizationId === contact.position?.organizationId;
  const source = `LinkedIn · ${formatRelativeDay(createdAt)}`;
  const badge = (
    <Badge tone={isNewRole ? 'success' : 'info'} label={isNewRole ? 'New role' : 'New job'} />
  );

  return (
    <Card style={styles.card}>
      {showsContact ? (
        <ListRow
          leading={<Avatar id={contact.id} name={name} />}
          title={name}
          subtitle={source}
          trailing={badge}
          onPress={() => navigation.push('ContactDetail', { id: contact.id })}
        />
      ) : (
        <ListRow
          icon="linkedin"
          tone="info"
          title="Changed jobs?"
          subtitle={source}
          trailing={badge}
        />
      )}
      <View style={styles.body}>
        <View style={styles.jobs}>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {joinParts(contact.position?.roleTitle, contact.position?.organizationName) ||
              'No current job'}
          </Text>
          <Inline gap="xs" align="flex-start">
            <Icon name="arrow-right-bottom" color="primary" />
            <Text variant="bodyStrong" numberOfLines={3} style={styles.fill}>
              {joinParts(position, company)}
            </Text>
          </Inline>
        </View>
        <Inline gap="sm">
          <Button
            size="small"
            variant="neutral"
            title="Dismiss"
            aria-label={`Dismiss the job change of ${name}`}
            onPress={actions.dismiss}
            style={styles.fill}
          />
          <Button
            size="small"
            variant="secondary"
            icon="check"
            title="Accept"
            aria-label={`Accept the job change of ${name}`}
            onPress={actions.accept}
            style={styles.fill}
          />
        </Inline>
      </View>
      <ActionSheet
        visible={employerSheet.isOpen}
        title={`${company} isn’t in Entente yet`}
        onClose={employerSheet.close}
        actions={[
          {
            label: 'Add this organization',
            icon: 'domain-plus',
            onPress: actions.acceptWithNewEmployer,
          },
          {
            label: 'Choose an existing one',
            description: 'It may have another name here',
            icon: 'magnify',
            onPress: employerPicker.open,
          },
        ]}
      />
      <RecordPicker
        visible={employerPicker.isOpen}
        entity="organizations"
        onSelect={actions.acceptWithEmployer}
        onClose={employerPicker.close}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { padding: 0, overflow: 'hidden' },
  body: { gap: spacing.sm, paddingHorizontal: 14, paddingBottom: spacing.md },
  jobs: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
}));

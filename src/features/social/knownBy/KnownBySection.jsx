import { useNavigation } from '@react-navigation/native';

import { showErrorToast, UnsyncedMarker } from '../../../components';
import { Avatar, ListRow, RowGroup, Section } from '../../../design-system';
import { useCurrentUser, useRecordWriter } from '../../../sync';
import { formatMonthYear, joinParts } from '../../../utils/format';
import { useAcquaintances } from './queries';

function canChangeAcquaintance(user, { userId, createdBy }) {
  return user.role === 'admin' || userId === user.id || createdBy === user.id;
}

export function KnownBySection({ contact }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { createRecord } = useRecordWriter();
  const { data: acquaintances } = useAcquaintances(contact.id);

  if (!acquaintances) {
    return null;
  }
  return (
    <Section
      title="Known by"
      actionLabel="Add"
      actionAccessibilityLabel="Add a colleague who knows them"
      onAction={() => navigation.navigate('AcquaintanceEditor', { contactId: contact.id })}
    >
      <RowGroup>
        {acquaintances.map((acquaintance) => (
          <ListRow
            key={acquaintance.id}
            leading={<Avatar id={acquaintance.userId} name={acquaintance.userName} />}
            title={acquaintance.userId === user.id ? 'You' : acquaintance.userName}
            subtitle={joinParts(
              acquaintance.since && `Since ${formatMonthYear(acquaintance.since)}`,
              acquaintance.source === 'linkedin' && 'LinkedIn',
            )}
            trailing={<UnsyncedMarker id={acquaintance.id} />}
            showChevron={canChangeAcquaintance(user, acquaintance)}
            onPress={
              canChangeAcquaintance(user, acquaintance)
                ? () => navigation.navigate('AcquaintanceEditor', { id: acquaintance.id })
                : undefined
            }
          />
        ))}
        {acquaintances.length === 0 ? (
          <ListRow
            icon="account-check-outline"
            tone="primary"
            title={`I know ${contact.firstName || contact.lastName}`}
            subtitle="Colleagues can then ask you for an introduction"
            subtitleLines={2}
            onPress={() =>
              createRecord('acquaintances', { contactId: contact.id, userId: user.id }).catch(
                showErrorToast,
              )
            }
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}

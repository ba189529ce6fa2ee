import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { UnsyncedMarker } from '../../../components';
import {
  ActionSheet,
  Avatar,
  Badge,
  ErrorState,
  Inline,
  ListRow,
  RowGroup,
  Section,
  SkeletonList,
} from '../../../design-system';
import { getToday } from '../../../utils/format';
import { describePeriod, getEmploymentStatus } from '../period';
import { useContactEmployments } from '../queries';

export function EmploymentSection({ contact }) {
  const navigation = useNavigation();
  const today = getToday();
  const query = useContactEmployments({ contactId: contact.id, today });
  const [menuEmployment, setMenuEmployment] = useState(null);
  const employments = query.data ?? [];

  function addEmployment() {
    const isPrimary = employments.every(
      (employment) => getEmploymentStatus(employment, today) === 'past',
    );
    navigation.push('EmploymentEditor', { initialValues: { contactId: contact.id, isPrimary } });
  }

  function renderContent() {
    if (query.error) {
      return <ErrorState compact message={query.error.message} onRetry={query.refetch} />;
    }
    if (query.isLoading) {
      return <SkeletonList rowCount={1} />;
    }
    return (
      <RowGroup>
        {employments.map((employment) => (
          <EmploymentRow
            key={employment.id}
            employment={employment}
            today={today}
            onPress={() => setMenuEmployment(employment)}
          />
        ))}
        {employments.length === 0 ? (
          <ListRow
            icon="briefcase-plus-outline"
            tone="primary"
            title="No employment yet"
            subtitle="Record where this person works"
            subtitleLines={2}
            onPress={addEmployment}
          />
        ) : null}
      </RowGroup>
    );
  }

  return (
    <Section
      title="Employment"
      actionLabel="Add"
      actionAccessibilityLabel="Add employment"
      onAction={addEmployment}
    >
      {renderContent()}
      {menuEmployment ? (
        <EmploymentMenu
          employment={menuEmployment}
          today={today}
          onClose={() => setMenuEmployment(null)}
        />
      ) : null}
    </Section>
  );
}

function getBadgeProps(employment, status) {
  if (status === 'past') {
    return { label: 'Ended', tone: 'neutral' };
  }
  if (status === 'upcoming') {
    return { label: 'Upcoming', tone: 'info' };
  }
  return employment.isPrimary ? { label: 'Primary', tone: 'primary' } : null;
}

function EmploymentRow({ employment, today, onPress }) {
  const { roleTitle, organizationId, organizationName } = employment;
  const status = getEmploymentStatus(employment, today);
  const badgeProps = getBadgeProps(employment, status);

  return (
    <ListRow
      title={roleTitle || organizationName}
      titleLines={2}
      subtitle={roleTitle ? organizationName : null}
      detail={describePeriod(employment, today)}
      muted={status === 'past'}
      leading={
        <Avatar
          id={organizationId}
          name={organizationName}
          shape="square"
          tone={status === 'past' ? 'neutral' : undefined}
          style={styles.top}
        />
      }
      trailing={
        <Inline gap="xs" style={styles.top}>
          <UnsyncedMarker id={employment.id} />
          {badgeProps ? <Badge {...badgeProps} /> : null}
        </Inline>
      }
      onPress={onPress}
    />
  );
}

function EmploymentMenu({ employment, today, onClose }) {
  const navigation = useNavigation();
  const { id, contactId, organizationId, organizationName } = employment;

  return (
    <ActionSheet
      visible
      title={employment.roleTitle || organizationName}
      subtitle={describePeriod(employment, today)}
      onClose={onClose}
      actions={[
        {
          icon: 'domain',
          label: `Open ${organizationName}`,
          onPress: () => navigation.push('OrganizationDetail', { id: organizationId }),
        },
        {
          icon: 'pencil-outline',
          label: 'Edit employment',
          onPress: () => navigation.push('EmploymentEditor', { id }),
        },
        getEmploymentStatus(employment, today) !== 'past' && {
          icon: 'briefcase-arrow-left-right-outline',
          label: 'Changed jobs',
          description: 'End this job and start the new one',
          onPress: () =>
            navigation.push('ChangeJob', { contactId, initialValues: { endedEmploymentId: id } }),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  top: { alignSelf: 'flex-start' },
});

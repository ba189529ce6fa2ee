import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ContactRow, DateField, DetailList, UnsyncedMarker } from '../../../components';
import {
  ActionSheet,
  EmptyState,
  SectionHeader,
  SegmentedControl,
  useDisclosure,
} from '../../../design-system';
import { formatCount, formatDate, getToday } from '../../../utils/format';
import { describePeriod } from '../period';
import { useOrganizationStaff, useStaffCount } from '../queries';

const PERIOD_OPTIONS = [
  { value: 'current', label: 'Current' },
  { value: 'former', label: 'Former' },
  { value: 'onDate', label: 'On a date' },
];

export function OrganizationContactsTab({ organization }) {
  const navigation = useNavigation();
  const addMenu = useDisclosure();
  const today = getToday();
  const [period, setPeriod] = useState('current');
  const [chosenDate, setChosenDate] = useState(today);
  const criteria = {
    organizationId: organization.id,
    period,
    date: period === 'onDate' ? chosenDate : today,
  };
  const query = useOrganizationStaff(criteria);
  const { data: contactCount } = useStaffCount(criteria);
  const initialValues = { organizationId: organization.id };

  function renderEmployment(employment) {
    return (
      <ContactRow
        contact={employment.contact}
        subtitle={employment.roleTitle}
        detail={describePeriod(employment, today)}
        muted={period === 'former'}
        trailing={<UnsyncedMarker id={employment.id} />}
        showChevron
        onPress={() => navigation.push('ContactDetail', { id: employment.contactId })}
      />
    );
  }

  return (
    <>
      <DetailList
        entity="employments"
        query={query}
        renderRow={renderEmployment}
        header={
          <>
            <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
            {period === 'onDate' ? (
              <DateField label="Worked here on" value={chosenDate} onChange={setChosenDate} />
            ) : null}
            {contactCount > 0 ? (
              <SectionHeader
                title={formatCount(contactCount, 'contact')}
                actionLabel="Add"
                actionAccessibilityLabel="Add contact"
                onAction={addMenu.open}
              />
            ) : null}
          </>
        }
        emptyState={<EmptyStaff period={period} date={chosenDate} onAdd={addMenu.open} />}
      />
      <ActionSheet
        visible={addMenu.isOpen}
        title={`Add someone to ${organization.name}`}
        onClose={addMenu.close}
        actions={[
          {
            icon: 'account-plus-outline',
            label: 'New contact',
            onPress: () => navigation.push('ContactEditor', { initialValues }),
          },
          {
            icon: 'account-search-outline',
            label: 'Existing contact',
            onPress: () => navigation.push('EmploymentEditor', { initialValues }),
          },
        ]}
      />
    </>
  );
}

function EmptyStaff({ period, date, onAdd }) {
  if (period === 'current') {
    return (
      <EmptyState
        compact
        icon="account-multiple-outline"
        title="No contacts here yet"
        message="Add the people you know at this organization."
        actionLabel="Add contact"
        actionIcon="plus"
        onAction={onAdd}
      />
    );
  }
  return (
    <EmptyState
      compact
      icon="history"
      tone="neutral"
      title={period === 'former' ? 'No former contacts' : `No one on ${formatDate(date)}`}
      message={
        period === 'former'
          ? 'People who leave stay listed here, with their dates.'
          : 'None of your contacts worked here then. Try another date.'
      }
    />
  );
}

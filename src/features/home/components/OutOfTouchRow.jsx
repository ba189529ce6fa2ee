import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns';

import { ContactRow, getContactName } from '../../../components';
import { IconButton } from '../../../design-system';
import { formatCount, formatRelativeDay, parseDate } from '../../../utils/format';
import { useActivityActions } from '../../activities';

const DAYS_PER_YEAR = 365;

function describeLastContact({ lastActivityAt }) {
  if (!lastActivityAt) {
    return 'No contact yet';
  }
  const dayCount = differenceInCalendarDays(new Date(), parseDate(lastActivityAt));
  return dayCount <= DAYS_PER_YEAR
    ? `Last contact ${formatCount(dayCount, 'day')} ago`
    : `Last contact ${formatRelativeDay(lastActivityAt)}`;
}

export function OutOfTouchRow({ contact }) {
  const navigation = useNavigation();
  const { startCall } = useActivityActions();
  const phoneNumber = contact.mobilePhone || contact.phone;

  return (
    <ContactRow
      contact={contact}
      subtitle={describeLastContact(contact)}
      action={
        phoneNumber ? (
          <IconButton
            variant="plain"
            icon="phone-outline"
            color="primary"
            label={`Call ${getContactName(contact)}`}
            onPress={() => startCall({ phoneNumber, contactId: contact.id })}
          />
        ) : null
      }
      onPress={() => navigation.navigate('ContactDetail', { id: contact.id })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { UnsyncedMarker } from '../../../components';
import { ListRow } from '../../../design-system';
import { useCurrentUser } from '../../../sync';
import { formatDateTime, getFirstName, joinParts } from '../../../utils/format';
import { getCounterpartName, getSubject } from '../formatMail';

function getIcon({ channel, direction }) {
  if (channel === 'letter') {
    return 'mailbox-outline';
  }
  return direction === 'in' ? 'email-arrow-left-outline' : 'email-arrow-right-outline';
}

function describeDirection(item, user, showsRelation) {
  if (item.direction === 'in') {
    return showsRelation ? `From ${getCounterpartName(item)}` : 'Received';
  }
  const colleagueName = item.userId !== user.id && getFirstName(item.userName);
  const action = colleagueName ? `Sent by ${colleagueName}` : 'Sent';
  return showsRelation ? `${action} to ${getCounterpartName(item)}` : action;
}

/**
 * @param {object} props
 * @param {object} props.item From selectMailByIds.
 * @param {boolean} props.showsRelation Pass false on the contact's own screen.
 */
export function TimelineMailRow({ item, showsRelation }) {
  const navigation = useNavigation();
  const user = useCurrentUser();

  return (
    <ListRow
      icon={getIcon(item)}
      tone="warning"
      title={getSubject(item)}
      titleLines={2}
      subtitle={joinParts(
        formatDateTime(item.sentAt),
        describeDirection(item, user, showsRelation),
      )}
      detail={item.snippet}
      trailing={<UnsyncedMarker id={item.id} />}
      showChevron
      onPress={() => navigation.push('MailThread', { id: item.id })}
    />
  );
}

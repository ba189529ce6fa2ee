import { Avatar, Badge, ListRow, SwipeRow } from '../../../design-system';
import { describeMemberOutcome, getMemberBadge } from '../statuses';

/** `changes` is the result of `listChanges` from useMemberActions. */
export function MemberRow({ member, changes, onPress }) {
  return (
    <SwipeRow
      rowKey={member.id}
      leftActions={[changes.responded].filter(Boolean)}
      rightActions={[changes.declined, changes.remove].filter(Boolean)}
    >
      <ListRow
        leading={<Avatar id={member.contactId} name={member.name} />}
        title={member.name}
        subtitle={describeMemberOutcome(member) || member.email}
        trailing={<Badge {...getMemberBadge(member)} />}
        onPress={onPress}
      />
    </SwipeRow>
  );
}

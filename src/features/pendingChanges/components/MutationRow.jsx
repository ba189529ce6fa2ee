import { Badge, ListRow } from '../../../design-system';
import { useAccount } from '../../../sync';
import { formatDateTime, joinParts } from '../../../utils/format';
import { describeMutationType, describeRejection } from '../describeMutation';

const STATES = {
  conflict: { label: 'Choose', tone: 'warning' },
  rejected: { label: 'Refused', tone: 'danger' },
  blocked: { label: 'On hold', tone: 'neutral' },
  queued: { label: 'Waiting', tone: 'neutral' },
};

function describeState(state, mutation) {
  switch (state) {
    case 'conflict':
      return 'This was also changed elsewhere.';
    case 'rejected':
      return describeRejection(mutation.error);
    case 'blocked':
      return 'Depends on a change that needs your attention.';
    default:
      return undefined;
  }
}

export function MutationRow({ mutation, isBlocked, onPress }) {
  const definition = useAccount().entities.get(mutation.entity);
  const state = isBlocked ? 'blocked' : mutation.status;
  const { label, tone } = STATES[state];

  return (
    <ListRow
      icon={definition.icon ?? 'pencil-outline'}
      tone={tone}
      title={mutation.title}
      subtitle={joinParts(
        describeMutationType(mutation, definition),
        formatDateTime(mutation.createdAt),
      )}
      detail={describeState(state, mutation)}
      trailing={<Badge label={label} tone={tone} />}
      onPress={onPress}
    />
  );
}

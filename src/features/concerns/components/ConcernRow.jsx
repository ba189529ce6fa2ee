import { useNavigation } from '@react-navigation/native';

import { UnsyncedMarker } from '../../../components';
import { Avatar, Icon, IconButton, Inline, ListRow } from '../../../design-system';
import { formatCount, joinParts } from '../../../utils/format';
import { isCoverageAtRisk } from '../concernTree';
import { formatAmounts } from '../formatAmounts';

const INDENT_WIDTH = 14;
// Deeper levels keep this indent, so that their names stay readable.
const MAX_INDENT_DEPTH = 5;

export function ConcernRow({ member, isCurrent, onOpenMenu }) {
  const navigation = useNavigation();
  const { id, name, depth, coverage } = member;
  const [open, won] = [member.open, member.won].map(formatAmounts);
  const marginLeft = Math.max(Math.min(depth, MAX_INDENT_DEPTH) - 1, 0) * INDENT_WIDTH;
  const warning = `Open sales, ${coverage.contactCount === 0 ? 'no' : 'only one'} contact`;

  return (
    <ListRow
      selected={isCurrent}
      leading={
        <Inline gap="xs" style={{ marginLeft }}>
          {depth > 0 ? (
            <Icon name="subdirectory-arrow-right" size={16} color="textTertiary" />
          ) : null}
          <Avatar id={id} name={name} shape="square" size={34} />
        </Inline>
      }
      title={name}
      titleLines={2}
      subtitle={joinParts(
        formatCount(member.contactCount, 'contact'),
        open && `${open} open`,
        won && `${won} won`,
      )}
      subtitleLines={2}
      detail={isCoverageAtRisk(coverage) ? warning : undefined}
      trailing={
        <>
          {isCoverageAtRisk(coverage) ? (
            <Icon name="account-alert-outline" color="warning" />
          ) : null}
          <UnsyncedMarker id={id} />
        </>
      }
      onPress={isCurrent ? undefined : () => navigation.push('OrganizationDetail', { id })}
      action={
        onOpenMenu ? (
          <IconButton
            variant="plain"
            icon="dots-vertical"
            label={`Arrange ${name}`}
            onPress={onOpenMenu}
          />
        ) : null
      }
    />
  );
}

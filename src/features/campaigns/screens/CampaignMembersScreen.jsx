import { useState } from 'react';

import {
  getContactName,
  NoResults,
  OfflineBanner,
  PagedList,
  RecordPicker,
} from '../../../components';
import {
  Chip,
  ChipRow,
  EmptyState,
  FloatingButton,
  Header,
  Screen,
  SearchField,
  Stack,
  useDisclosure,
} from '../../../design-system';
import { useIsOnline } from '../../../sync';
import { formatNumber, joinParts } from '../../../utils/format';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { CampaignLoader } from '../components/CampaignLoader';
import { MemberMenu } from '../components/MemberMenu';
import { MemberRow } from '../components/MemberRow';
import { useMembers } from '../queries';
import { canEditMembers, getCounts, MEMBER_STATUSES } from '../statuses';
import { useMemberActions } from '../useMemberActions';

/** Route parameters: the campaign's `id`, and optionally the members' `status`. */
export function CampaignMembersScreen({ route }) {
  const { id, status = null } = route.params;
  return (
    <CampaignLoader id={id} title="Members">
      {(campaign) => <MemberList campaign={campaign} initialStatus={status} />}
    </CampaignLoader>
  );
}

function MemberList({ campaign, initialStatus }) {
  const isOnline = useIsOnline();
  const [status, setStatus] = useState(initialStatus);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useMembers({ campaignId: campaign.id, status, search });
  const actions = useMemberActions(campaign);
  const [menuMember, setMenuMember] = useState(null);
  const menu = useDisclosure();
  const picker = useDisclosure();
  const canAdd = actions.canChange && canEditMembers(campaign);

  function openMenu(member) {
    setMenuMember(member);
    menu.open();
  }

  function clearFilters() {
    setStatus(null);
    setSearchText('');
  }

  return (
    <Screen>
      <Header title="Members" subtitle={campaign.name} />
      <Stack inset gap="sm">
        <OfflineBanner />
        <SearchField
          label="Search members"
          value={searchText}
          editable={isOnline}
          onChangeText={setSearchText}
        />
      </Stack>
      <StatusChips counts={getCounts(campaign)} status={status} onChange={setStatus} />
      <PagedList
        query={query}
        resetKey={`${status}:${search}`}
        hasFloatingButton={canAdd}
        renderRow={(member) => (
          <MemberRow
            member={member}
            changes={actions.listChanges(member)}
            onPress={() => openMenu(member)}
          />
        )}
        emptyState={
          status || search ? (
            <NoResults searchText={search} onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="account-multiple-outline"
              title="No members yet"
              message="Add contacts here, or select several in Relations and choose Add to campaign."
            />
          )
        }
      />
      {canAdd ? <FloatingButton label="Add member" onPress={picker.open} /> : null}
      <RecordPicker
        entity="contacts"
        title="Add member"
        visible={picker.isOpen}
        canCreate={false}
        onSelect={(contact) => actions.addMember(contact.id, getContactName(contact))}
        onClose={picker.close}
      />
      {menuMember ? (
        <MemberMenu
          campaign={campaign}
          member={menuMember}
          actions={actions}
          visible={menu.isOpen}
          onClose={menu.close}
        />
      ) : null}
    </Screen>
  );
}

function StatusChips({ counts, status, onChange }) {
  const statuses = Object.keys(MEMBER_STATUSES).filter(
    (each) => counts[each] > 0 || each === status,
  );
  return (
    <ChipRow>
      <Chip
        label={joinParts('All', formatNumber(counts.total))}
        selected={status === null}
        onPress={() => onChange(null)}
      />
      {statuses.map((each) => (
        <Chip
          key={each}
          label={joinParts(MEMBER_STATUSES[each].label, formatNumber(counts[each]))}
          selected={each === status}
          onPress={() => onChange(each)}
        />
      ))}
    </ChipRow>
  );
}

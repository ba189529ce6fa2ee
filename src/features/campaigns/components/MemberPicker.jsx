import { useState } from 'react';

import {
  Avatar,
  ErrorState,
  ListRow,
  RowGroup,
  SearchField,
  Sheet,
  SkeletonList,
  Text,
} from '../../../design-system';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { useMembers } from '../queries';

export function MemberPicker({ campaignId, visible, onSelect, onClose }) {
  function selectMember(member) {
    onClose();
    onSelect(member);
  }

  return (
    <Sheet visible={visible} title="Choose a member" tall onClose={onClose}>
      <MemberSearch campaignId={campaignId} onSelect={selectMember} />
    </Sheet>
  );
}

function MemberSearch({ campaignId, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const query = useMembers({ campaignId, search: useDebouncedValue(searchText.trim()) });

  return (
    <>
      <SearchField label="Search members" value={searchText} onChangeText={setSearchText} />
      <Matches query={query} onSelect={onSelect} />
    </>
  );
}

function Matches({ query, onSelect }) {
  if (query.error) {
    return <ErrorState compact message={query.error.message} onRetry={query.refetch} />;
  }
  if (!query.firstPage) {
    return <SkeletonList rowCount={4} />;
  }
  const { items: members, nextCursor } = query.firstPage;
  return (
    <>
      {members.length > 0 ? (
        <RowGroup>
          {members.map((member) => (
            <ListRow
              key={member.id}
              leading={<Avatar id={member.contactId} name={member.name} />}
              title={member.name}
              subtitle={member.email}
              onPress={() => onSelect(member)}
            />
          ))}
        </RowGroup>
      ) : null}
      {members.length === 0 || nextCursor ? (
        <Text variant="caption" color="textSecondary" align="center">
          {nextCursor ? 'Search to find the other members.' : 'No member matches this search.'}
        </Text>
      ) : null}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { NoResults, QueryErrorState } from '../../../components';
import { RowGroup, SearchField, SkeletonList, Stack, Text } from '../../../design-system';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { usePeopleSearch } from '../queries';
import { PersonRow } from './PersonRow';

/** Finds a contact on the server, which also knows the deleted ones. */
export function PeopleSearch() {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = usePeopleSearch(searchText, { skip: !searchText });
  const { data, error } = query;

  function renderResults() {
    if (!searchText) {
      return (
        <Text variant="caption" color="textSecondary">
          When someone asks what you hold about them, or asks to be forgotten, find them here.
          Deleted contacts are found too.
        </Text>
      );
    }
    if (error) {
      return <QueryErrorState compact query={query} />;
    }
    if (!data) {
      return <SkeletonList rowCount={2} />;
    }
    if (data.items.length === 0) {
      return (
        <NoResults
          compact
          searchText={searchText}
          actionLabel="Clear"
          onClear={() => setText('')}
        />
      );
    }
    return (
      <RowGroup>
        {data.items.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            showChevron
            onPress={() => navigation.navigate('PersonalData', { id: person.id })}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Stack gap="sm">
      <SearchField
        label="Find a person"
        placeholder="Name, e-mail or phone"
        value={text}
        onChangeText={setText}
      />
      {renderResults()}
    </Stack>
  );
}

import { useEffect, useState } from 'react';

import { NoResults, PagedList } from '../../../components';
import { RowGroup, Section } from '../../../design-system';
import { useItemsWithNames, useMailSearch } from '../queries';
import { ThreadRow } from './ThreadRow';

const SEARCH_DELAY_MS = 250;
const SERVER_RESULT_LIMIT = 100;
const SECTION_RESULT_LIMIT = 5;

/** Returns the server query, and its results with their cached names. */
export function useNamedSearch(parameters) {
  const query = useMailSearch(parameters);
  const foundItems = query.data?.items;
  const namedItems = useItemsWithNames(foundItems, { skip: !foundItems }).currentData;
  return { query, items: query.error ? [] : (namedItems ?? foundItems ?? []) };
}

export function SearchResults({ searchText, onClear }) {
  const [submittedText, setSubmittedText] = useState(searchText);
  const { query, items } = useNamedSearch({ query: submittedText });

  useEffect(() => {
    const timeout = setTimeout(() => setSubmittedText(searchText), SEARCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [searchText]);

  return (
    <PagedList
      query={query}
      items={items}
      resetKey={submittedText}
      hasFloatingButton
      getSectionTitle={() => (items.length < SERVER_RESULT_LIMIT ? 'Results' : 'Newest 100 results')}
      renderRow={(item) => <ThreadRow item={item} />}
      emptyState={<NoResults searchText={submittedText} onClear={onClear} />}
    />
  );
}

/** The mail results of the global search. */
export function MailSearchSection({ query: searchText }) {
  const { items } = useNamedSearch({ query: searchText });

  return items.length > 0 ? (
    <Section title="Mail">
      <RowGroup>
        {items.slice(0, SECTION_RESULT_LIMIT).map((item) => (
          <ThreadRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </Section>
  ) : null;
}

import { NoResults, PagedList } from '../../../components';
import { RowGroup, Section } from '../../../design-system';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { getPeriodTitle } from '../formatMail';
import { useItemsWithNames, useMailSearch } from '../queries';
import { ThreadRow } from './ThreadRow';

export function SearchResults({ searchText, onClear }) {
  const search = useDebouncedValue(searchText);
  const query = useMailSearch({ search });
  const items = useItemsWithNames(query.items);

  return (
    <PagedList
      query={query}
      items={items}
      resetKey={search}
      hasFloatingButton
      getSectionTitle={(item) => getPeriodTitle(item.sentAt)}
      renderRow={(item) => <ThreadRow item={item} />}
      emptyState={<NoResults searchText={search} onClear={onClear} />}
    />
  );
}

/** The mail results of the global search. */
export function MailSearchSection({ results }) {
  const items = useItemsWithNames(results.correspondence ?? []);

  return items.length > 0 ? (
    <Section title="Mail">
      <RowGroup>
        {items.map((item) => (
          <ThreadRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </Section>
  ) : null;
}

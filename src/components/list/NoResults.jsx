import { EmptyState } from '../../design-system';

/** The empty state of a list that a search or a filter has narrowed to nothing. */
export function NoResults({ searchText, onClear, ...props }) {
  return (
    <EmptyState
      icon={searchText ? 'magnify' : 'filter-outline'}
      tone="neutral"
      title="No results"
      message={
        searchText
          ? `Nothing matches “${searchText}”. Check the spelling or try fewer words.`
          : 'Nothing matches these filters.'
      }
      actionLabel={searchText ? 'Show all' : 'Clear filters'}
      onAction={onClear}
      {...props}
    />
  );
}

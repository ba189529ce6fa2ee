import { Card, ErrorState, RowGroup, SkeletonList } from '../../../design-system';

/** The rows of a Home section, from a query that resolves to `{items}`, in every state. */
export function SectionRows({ query, hasPulled, renderRow, emptyRow, footerRow }) {
  if (query.error) {
    return (
      <Card>
        <ErrorState compact onRetry={query.refetch} />
      </Card>
    );
  }
  if (!query.data || (query.data.items.length === 0 && !hasPulled)) {
    return <SkeletonList rowCount={2} />;
  }
  return (
    <RowGroup>
      {query.data.items.length > 0 ? query.data.items.map(renderRow) : emptyRow}
      {footerRow}
    </RowGroup>
  );
}

import { EmptyState } from '../../../design-system';

export function NoFavours({ onAdd, compact }) {
  return (
    <EmptyState
      compact={compact}
      icon="gift-outline"
      title="No favours yet"
      message="Note gifts, introductions and other help, so that you know where you stand."
      actionLabel={onAdd && 'Add favour'}
      actionIcon="plus"
      onAction={onAdd}
    />
  );
}

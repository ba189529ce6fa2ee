import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../design-system';
import { useSalesPermissions } from '../hooks/useSalesPermissions';

export function NoSalesState({ initialValues, ...props }) {
  const navigation = useNavigation();
  const { canCreate } = useSalesPermissions();

  return (
    <EmptyState
      icon="chart-timeline-variant"
      title="No sales yet"
      message={
        canCreate
          ? 'Add what you hope to sell, and follow it from lead to signed proposal.'
          : 'Sales appear here as soon as your colleagues add them.'
      }
      actionLabel={canCreate ? 'Add a sale' : undefined}
      actionIcon="plus"
      onAction={() => navigation.navigate('SaleEditor', { initialValues })}
      {...props}
    />
  );
}

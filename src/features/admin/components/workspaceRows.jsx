import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../design-system';
import { useAllRecords } from '../../../sync';
import { formatCount } from '../../../utils/format';

function NavigationRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow showChevron onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}

const listNames = (records) => records.map((record) => record.name).join(', ');

export function UsersRow() {
  const activeCount = useAllRecords('users').filter((user) => user.active).length;
  return (
    <NavigationRow
      routeName="Users"
      icon="account-multiple-outline"
      tone="primary"
      title="Users"
      subtitle={formatCount(activeCount, 'active user')}
    />
  );
}

export function LabelsRow() {
  return (
    <NavigationRow
      routeName="RecordLabels"
      icon="tag-outline"
      tone="success"
      title="Labels"
      subtitle={listNames(useAllRecords('labels')) || 'Group contacts and organizations'}
    />
  );
}

export function ActivityTypesRow() {
  return (
    <NavigationRow
      routeName="ActivityTypes"
      icon="shape-outline"
      tone="info"
      title="Activity types"
      subtitle={listNames(useAllRecords('activity-types')) || 'Add your own, such as Demo'}
    />
  );
}

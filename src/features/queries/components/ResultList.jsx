import { useNavigation } from '@react-navigation/native';

import {
  ContactRow,
  OrganizationRow,
  PagedList,
  useContactsWithPositions,
} from '../../../components';
import { EmptyState } from '../../../design-system';
import { useRecordsByIds } from '../../../sync';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { SaleRow } from '../../sales';

/** The pages of `results`, completed with names from the phone's database. */
export function ResultList({ entity, results, header }) {
  const navigation = useNavigation();
  const { icon, detailRoute, entity: pluralNoun } = RECORD_KINDS[entity];
  const positionedContacts = useContactsWithPositions(results.items, {
    skip: entity !== 'contact',
  }).data;
  const organizations = useRecordsByIds(
    'organizations',
    entity === 'sale' ? results.items.map((sale) => sale.organizationId) : [],
  );

  function renderRow(record, index) {
    const onPress = () => navigation.navigate(detailRoute, { id: record.id });
    if (entity === 'contact') {
      const positioned = positionedContacts?.[index];
      return (
        <ContactRow
          contact={positioned?.id === record.id ? positioned : record}
          onPress={onPress}
        />
      );
    }
    if (entity === 'org') {
      return <OrganizationRow organization={record} onPress={onPress} />;
    }
    return (
      <SaleRow
        sale={record}
        subtitle={organizations.find(({ id }) => id === record.organizationId)?.name}
      />
    );
  }

  return (
    <PagedList
      query={results}
      header={header}
      renderRow={renderRow}
      extraData={[positionedContacts, organizations]}
      emptyState={
        <EmptyState
          compact
          icon={icon}
          tone="neutral"
          title={`No ${pluralNoun} match`}
          message="Loosen or remove a condition to find more."
        />
      }
    />
  );
}

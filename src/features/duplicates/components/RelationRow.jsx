import { useNavigation } from '@react-navigation/native';

import { ContactRow, OrganizationRow } from '../../../components';
import { getRecordKind, RECORD_KINDS } from '../../../utils/recordKinds';

/** A row that opens the contact or organization `record`, unless that is deleted. */
export function RelationRow({ entity, record, ...props }) {
  const navigation = useNavigation();
  const { detailRoute } = RECORD_KINDS[getRecordKind(entity)];
  const rowProps = {
    onPress: record.deletedAt ? undefined : () => navigation.push(detailRoute, { id: record.id }),
    ...props,
  };

  return entity === 'contacts' ? (
    <ContactRow contact={record} {...rowProps} />
  ) : (
    <OrganizationRow organization={record} {...rowProps} />
  );
}

import { ContactRow } from '../../../components';
import { RowGroup } from '../../../design-system';
import { formatCount } from '../../../utils/format';

/** Says whose employment an editor is about. */
export function ContactCard({ contact, employmentCount }) {
  return (
    <RowGroup>
      <ContactRow
        contact={contact}
        subtitle={
          employmentCount > 0 ? formatCount(employmentCount, 'employment') : 'No employments yet'
        }
      />
    </RowGroup>
  );
}

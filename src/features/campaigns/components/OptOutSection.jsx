import { ListRow, RowGroup, Section } from '../../../design-system';
import { formatDate, joinParts } from '../../../utils/format';

const SOURCE_LABELS = {
  unsubscribe: 'Used the unsubscribe link',
  import: 'Came with an import',
  erasure: 'Kept when their earlier data was erased',
  manual: 'Recorded by hand',
};

/** Shows when and how a contact opted out. The server sets both when the edit syncs. */
export function OptOutSection({ contact }) {
  return contact.optOut ? (
    <Section title="Mailings">
      <RowGroup>
        <ListRow
          icon="email-off-outline"
          tone="danger"
          title="Opted out"
          subtitle={joinParts(
            SOURCE_LABELS[contact.optOutSource] ?? SOURCE_LABELS.manual,
            contact.optOutAt && formatDate(contact.optOutAt),
          )}
          subtitleLines={2}
        />
      </RowGroup>
    </Section>
  ) : null;
}

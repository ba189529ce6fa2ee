import { ListRow, RowGroup, Section, Card, showToast, Text } from '../../design-system';
import { usePlatform } from '../../platform';
import { useRecord } from '../../sync';
import { formatDate } from '../../utils/format';
import { showErrorToast } from '../showErrorToast';

// A longer e-mail address gets a zero-width space, so that it wraps before its domain.
const MAX_SINGLE_LINE_LENGTH = 28;

/** A value with its label. A long press copies it; it renders nothing without a value. */
export function ValueRow({ icon, label, value, onPress }) {
  const { clipboard } = usePlatform();

  function copyValue() {
    clipboard.setText(value).then(() => showToast({ message: `${label} copied` }), showErrorToast);
  }

  return value ? (
    <ListRow
      icon={icon}
      title={value.length > MAX_SINGLE_LINE_LENGTH ? value.replace('@', '\u200b@') : value}
      titleLines={4}
      subtitle={label}
      onPress={onPress ?? copyValue}
      onLongPress={copyValue}
    />
  ) : null;
}

export function NotesSection({ notes }) {
  return notes ? (
    <Section title="Notes">
      <Card>
        <Text selectable>{notes}</Text>
      </Card>
    </Section>
  ) : null;
}

/** The owner and the creation date of `record`, followed by further rows. */
export function OwnershipSection({ record, children }) {
  const { data: owner } = useRecord('users', record.ownerId);

  return (
    <Section title="Record">
      <RowGroup>
        {owner ? <ListRow icon="account-star-outline" title={owner.name} subtitle="Owner" /> : null}
        {children}
        <ListRow
          icon="calendar-plus-outline"
          title={formatDate(record.createdAt)}
          subtitle="Added"
        />
      </RowGroup>
    </Section>
  );
}

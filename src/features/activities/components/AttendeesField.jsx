import { useWatch } from 'react-hook-form';

import { getContactName, RecordPicker, useFormField } from '../../../components';
import { Chip, ChipGroup, Field, useDisclosure } from '../../../design-system';
import { useRecordsByIds } from '../../../sync';

export function AttendeesField() {
  const { value: attendeeIds, error, setValue } = useFormField('attendeeIds');
  const [contactId, organizationId] = useWatch({ name: ['contactId', 'organizationId'] });
  const attendees = useRecordsByIds('contacts', attendeeIds);
  const picker = useDisclosure();

  return (
    <Field label="Other attendees" error={error}>
      <ChipGroup>
        {attendees.map((attendee) => (
          <Chip
            key={attendee.id}
            label={getContactName(attendee)}
            aria-label={`Remove ${getContactName(attendee)}`}
            trailingIcon="close"
            selected
            onPress={() => setValue(attendeeIds.filter((id) => id !== attendee.id))}
          />
        ))}
        <Chip label="Add attendee" icon="plus" onPress={picker.open} />
      </ChipGroup>
      <RecordPicker
        visible={picker.isOpen}
        entity="contacts"
        organizationId={organizationId}
        excludedIds={[contactId, ...attendeeIds]}
        onSelect={(contact) => setValue([...attendeeIds, contact.id])}
        onClose={picker.close}
      />
    </Field>
  );
}

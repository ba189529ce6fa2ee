import { Chip, ChipGroup, Field, useDisclosure } from '../../design-system';
import { useRecordsByIds } from '../../sync';
import { useFormField } from '../form/useFormField';
import { getContactName } from './names';
import { RecordPicker } from './RecordPicker';

/** A list of contact ids, as chips. The picker offers the people of `organizationId` first. */
export function FormContactsField({ name, label, addLabel, organizationId, excludedIds = [] }) {
  const { value: contactIds, error, setValue } = useFormField(name);
  // The query keeps its previous result while it loads.
  const contacts = useRecordsByIds('contacts', contactIds).filter(({ id }) =>
    contactIds.includes(id),
  );
  const picker = useDisclosure();

  return (
    <Field label={label} error={error}>
      <ChipGroup>
        {contacts.map((contact) => (
          <Chip
            key={contact.id}
            label={getContactName(contact)}
            aria-label={`Remove ${getContactName(contact)}`}
            selected
            trailingIcon="close"
            onPress={() => setValue(contactIds.filter((id) => id !== contact.id))}
          />
        ))}
        <Chip label={addLabel} icon="plus" onPress={picker.open} />
      </ChipGroup>
      <RecordPicker
        visible={picker.isOpen}
        entity="contacts"
        organizationId={organizationId}
        excludedIds={[...excludedIds, ...contactIds]}
        onSelect={(contact) => setValue([...contactIds, contact.id])}
        onClose={picker.close}
      />
    </Field>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  getContactName,
  RecordPicker,
  showErrorToast,
  useDeleteRecord,
} from '../../../../components';
import {
  Avatar,
  Badge,
  Button,
  IconButton,
  ListRow,
  RowGroup,
  Section,
  SelectSheet,
  useDisclosure,
} from '../../../../design-system';
import { useRecordWriter } from '../../../../sync';
import { joinParts } from '../../../../utils/format';
import { useParticipants } from '../../queries/saleDetail';
import { getDepartureFlag } from '../../rules/attention';
import { PARTICIPANT_ROLE_LABELS, PARTICIPANT_ROLES } from '../../rules/participantRoles';

/** Lists the sale's contact first. A person without an id has no stored role yet. */
function listPeople(sale, participants) {
  const isMainContact = (person) => person.contactId === sale.contactId;
  const mainContact = participants.find(isMainContact) ?? {
    contactId: sale.contactId,
    contactName: sale.contactName,
    endDate: sale.contactEndDate,
  };
  const others = participants.filter((participant) => participant !== mainContact);
  return sale.contactName ? [mainContact, ...others] : others;
}

export function PeopleSection({ sale, today, isEditable }) {
  const picker = useDisclosure();
  const [editedPerson, setEditedPerson] = useState(null);
  const people = listPeople(sale, useParticipants(sale.id).data ?? []);

  if (people.length === 0 && !isEditable) {
    return null;
  }
  return (
    <Section
      title="People involved"
      actionLabel={isEditable ? 'Add' : undefined}
      actionAccessibilityLabel="Add a person"
      onAction={picker.open}
    >
      <RowGroup>
        {people.map((person) => (
          <PersonRow
            key={person.id ?? person.contactId}
            person={person}
            isMainContact={person.contactId === sale.contactId}
            today={today}
            onEdit={isEditable ? () => setEditedPerson(person) : undefined}
          />
        ))}
        {people.length === 0 ? (
          <ListRow
            icon="account-plus-outline"
            title="Who decides?"
            subtitle="Add the people with a say in this sale"
            onPress={picker.open}
          />
        ) : null}
      </RowGroup>
      <RecordPicker
        visible={picker.isOpen}
        entity="contacts"
        organizationId={sale.organizationId}
        excludedIds={people.map((person) => person.contactId)}
        onSelect={(contact) =>
          setEditedPerson({ contactId: contact.id, contactName: getContactName(contact) })
        }
        onClose={picker.close}
      />
      {editedPerson ? (
        <RoleSheet saleId={sale.id} person={editedPerson} onClose={() => setEditedPerson(null)} />
      ) : null}
    </Section>
  );
}

function PersonRow({ person, isMainContact, today, onEdit }) {
  const navigation = useNavigation();
  const isDeparting = getDepartureFlag(person, today) !== null;

  return (
    <ListRow
      leading={<Avatar id={person.contactId} name={person.contactName} />}
      title={person.contactName}
      subtitle={joinParts(PARTICIPANT_ROLE_LABELS[person.role], isMainContact && 'Main contact')}
      trailing={
        isDeparting ? (
          <Badge tone="danger" label={person.endDate <= today ? 'Has left' : 'Leaving'} />
        ) : null
      }
      action={
        onEdit ? (
          <IconButton
            variant="plain"
            icon="pencil-outline"
            label={`Role of ${person.contactName}`}
            onPress={onEdit}
          />
        ) : null
      }
      onPress={() => navigation.push('ContactDetail', { id: person.contactId })}
    />
  );
}

function RoleSheet({ saleId, person, onClose }) {
  const { createRecord, updateRecord } = useRecordWriter();
  const deleteWithUndo = useDeleteRecord('sale-participants');

  function saveRole(role) {
    const write = person.id
      ? updateRecord('sale-participants', person, { role })
      : createRecord('sale-participants', { saleId, contactId: person.contactId, role });
    write.catch(showErrorToast);
  }

  function removePerson() {
    onClose();
    deleteWithUndo(person, `${person.contactName} removed`);
  }

  return (
    <SelectSheet
      visible
      title={`Role of ${person.contactName}`}
      options={PARTICIPANT_ROLES}
      value={person.role}
      footer={
        person.id ? (
          <Button title="Remove" variant="dangerSecondary" onPress={removePerson} />
        ) : null
      }
      onChange={saveRole}
      onClose={onClose}
    />
  );
}

import { Avatar, Button, OptionRow, Sheet } from '../../../design-system';
import { useSession } from '../../../sync';
import { getFirstName } from '../../../utils/format';

const MAXIMUM_NAME_COUNT = 2;

/** "Your activities", "Whole team", "You and Daan" or "4 people" */
export function describePeople(ownerIds, users, userId) {
  if (ownerIds === null) {
    return 'Whole team';
  }
  if (ownerIds.length > MAXIMUM_NAME_COUNT) {
    return `${ownerIds.length} people`;
  }
  const names = users
    .filter(({ id }) => id !== userId && ownerIds.includes(id))
    .map(({ name }) => getFirstName(name));
  if (names.length === 0) {
    return 'Your activities';
  }
  return (ownerIds.includes(userId) ? ['You', ...names] : names).join(' and ');
}

/** Chooses whose activities the planner shows. `ownerIds` is null for the whole team. */
export function PeopleSheet({ visible, onClose, users, ownerIds, onChange }) {
  const { user: currentUser } = useSession();
  const people = [
    currentUser,
    ...users.filter(({ id, active }) => active && id !== currentUser.id),
  ];
  const checkedIds = ownerIds ?? people.map(({ id }) => id);

  function togglePerson(id) {
    const nextIds = checkedIds.includes(id)
      ? checkedIds.filter((checkedId) => checkedId !== id)
      : [...checkedIds, id];
    onChange(nextIds.length > 0 ? nextIds : [currentUser.id]);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Whose activities?"
      padded={false}
      footer={<Button title="Done" onPress={onClose} />}
    >
      <OptionRow
        role="checkbox"
        title="Whole team"
        icon="account-group-outline"
        tone="primary"
        checked={ownerIds === null}
        onPress={() => onChange(ownerIds === null ? [currentUser.id] : null)}
      />
      {people.map(({ id, name }) => (
        <OptionRow
          key={id}
          role="checkbox"
          title={id === currentUser.id ? `${name} (you)` : name}
          leading={<Avatar id={id} name={name} />}
          checked={checkedIds.includes(id)}
          onPress={() => togglePerson(id)}
        />
      ))}
    </Sheet>
  );
}

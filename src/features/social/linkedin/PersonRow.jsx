import {
  Avatar,
  Badge,
  Inline,
  ListRow,
  OptionRow,
  SelectionMark,
  Sheet,
} from '../../../design-system';
import { joinParts } from '../../../utils/format';
import { CREATE, SKIP } from './review';

const MATCH_REASONS = {
  profile: 'Same profile',
  email: 'Same e-mail',
  nameAndCompany: 'Same name and employer',
};

function describeJob({ position, company }) {
  return joinParts(position, company);
}

function describeCandidate({ roleTitle, organizationName }) {
  return joinParts(roleTitle, organizationName) || 'No current job';
}

function describeMatch({ name, match, candidates: [candidate] }) {
  if (candidate.name !== name) {
    return `${MATCH_REASONS[match]} as ${candidate.name}`;
  }
  return candidate.isKnown ? 'Already linked' : MATCH_REASONS[match];
}

function getChoiceBadge(choice) {
  if (choice === SKIP) {
    return { tone: 'warning', label: 'Choose' };
  }
  return choice === CREATE
    ? { tone: 'primary', icon: 'plus', label: 'Add' }
    : { tone: 'success', icon: 'check', label: 'Link' };
}

/** A matched or a new person is a checkbox. A possible match is a button that opens MatchSheet. */
export function PersonRow({ person, choice, onPress }) {
  const { name, group, connection, candidates } = person;
  const rowProps = {
    leading: <Avatar name={name} />,
    title: name,
    subtitle: describeJob(connection),
    subtitleLines: 2,
    onPress,
  };

  if (group === 'possible') {
    const detail =
      candidates.length === 1
        ? `In Entente: ${describeCandidate(candidates[0])}`
        : `${candidates.length} contacts have this name`;
    return (
      <ListRow {...rowProps} detail={detail} trailing={<Badge {...getChoiceBadge(choice)} />} />
    );
  }
  return (
    <OptionRow
      {...rowProps}
      role="checkbox"
      checked={choice !== SKIP}
      detail={group === 'matched' ? describeMatch(person) : undefined}
      trailing={
        <Inline gap="sm">
          {candidates[0]?.hasJobChange ? <Badge tone="info" label="New job" /> : null}
          <SelectionMark role="checkbox" checked={choice !== SKIP} />
        </Inline>
      }
    />
  );
}

/** Asks which contact, if any, a possible match is. */
export function MatchSheet({ person, choice, onChange, onClose }) {
  const options = [
    ...person.candidates.map((candidate) => ({
      value: candidate.contactId,
      leading: <Avatar id={candidate.contactId} name={candidate.name} />,
      title: `Link to ${candidate.name}`,
      subtitle: describeCandidate(candidate),
    })),
    {
      value: CREATE,
      icon: 'account-plus-outline',
      tone: 'primary',
      title: 'Someone else',
      subtitle: 'Add as a new contact',
    },
    { value: SKIP, icon: 'debug-step-over', title: 'Skip', subtitle: 'Nothing is saved' },
  ];

  return (
    <Sheet
      visible
      padded={false}
      title={`Who is ${person.name}?`}
      subtitle={`On LinkedIn: ${describeJob(person.connection) || 'no current job'}`}
      onClose={onClose}
    >
      {options.map(({ value, ...option }) => (
        <OptionRow
          key={String(value)}
          {...option}
          checked={value === choice}
          onPress={() => {
            onClose();
            onChange(value);
          }}
        />
      ))}
    </Sheet>
  );
}

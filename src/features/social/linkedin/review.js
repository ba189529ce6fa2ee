import { getContactName } from '../../../components';
import { foldText } from '../../../utils/foldText';

/** A choice is the id of the contact to link, CREATE, or SKIP. */
export const CREATE = 'create';
export const SKIP = null;

export const MAX_FILE_BYTES = 25 * 1024 * 1024;

const GROUPS_BY_MATCH = { name: 'possible', none: 'new' };

/** Returns whether a shared file is named like LinkedIn's archive or its list of connections. */
export function isLinkedInExport({ name }) {
  return /^connections( ?\(\d+\))?\.csv$|linkedindataexport.*\.zip$/i.test(name);
}

/**
 * Gives each person an `index`, a `name`, a `group` and a `searchText`.
 *
 * @param {import('../../../api/schema').components['schemas']['LinkedInPerson'][]} people
 */
export function preparePeople(people) {
  return people.map((person, index) => {
    const { company, position } = person.connection;
    const name = getContactName(person.connection);
    const group = GROUPS_BY_MATCH[person.match] ?? 'matched';
    return {
      ...person,
      index,
      name,
      group,
      searchText: foldText(`${name} ${company} ${position}`),
    };
  });
}

/** Returns the choice that a tick stands for. A possible match needs a single candidate. */
export function getTickChoice({ group, candidates }) {
  if (group === 'new') {
    return CREATE;
  }
  return candidates.length === 1 ? candidates[0].contactId : SKIP;
}

/** Only certain matches start ticked. The result is indexed like `people`. */
export function buildInitialChoices(people) {
  return people.map((person) => (person.group === 'matched' ? getTickChoice(person) : SKIP));
}

/** Returns `choices` with `getChoice(person)` for each of `people`. */
export function applyChoices(choices, people, getChoice) {
  const changedChoices = [...choices];
  for (const person of people) {
    changedChoices[person.index] = getChoice(person);
  }
  return changedChoices;
}

export function filterPeople(people, { group, searchText }) {
  const words = foldText(searchText).split(' ');
  return people.filter(
    (person) => person.group === group && words.every((word) => person.searchText.includes(word)),
  );
}

/** Returns the `choices` of POST /linkedin/import. */
export function buildRequestChoices(people, choices) {
  return people
    .filter(({ index }) => choices[index] !== SKIP)
    .map(({ index, connection }) =>
      choices[index] === CREATE ? { connection } : { connection, contactId: choices[index] },
    );
}

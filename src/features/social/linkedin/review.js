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

function countPeopleByContactId(people) {
  const counts = new Map();
  for (const { contactId } of people.flatMap((person) => person.candidates)) {
    counts.set(contactId, (counts.get(contactId) ?? 0) + 1);
  }
  return counts;
}

/**
 * Gives each person an `index`, a `name`, a `group`, a `searchText` and `isAmbiguous`, which is
 * true for a possible match with several candidates or with one that another person has too.
 *
 * @param {import('../../../api/schema').components['schemas']['LinkedInPerson'][]} people
 */
export function preparePeople(people) {
  const personCounts = countPeopleByContactId(people);
  return people.map((person, index) => {
    const { company, position } = person.connection;
    const name = getContactName(person.connection);
    const group = GROUPS_BY_MATCH[person.match] ?? 'matched';
    return {
      ...person,
      index,
      name,
      group,
      isAmbiguous:
        group === 'possible' &&
        (person.candidates.length > 1 || personCounts.get(person.candidates[0].contactId) > 1),
      searchText: foldText(`${name} ${company} ${position}`),
    };
  });
}

/** Returns the choice that a tick stands for. An ambiguous person keeps `currentChoice`. */
export function getTickChoice({ group, candidates, isAmbiguous }, currentChoice = SKIP) {
  if (group === 'new') {
    return CREATE;
  }
  return isAmbiguous ? currentChoice : candidates[0].contactId;
}

/** Only certain matches start ticked. The result is indexed like `people`. */
export function buildInitialChoices(people) {
  return people.map((person) => (person.group === 'matched' ? getTickChoice(person) : SKIP));
}

/** Returns `choices` with `getChoice(person, currentChoice)` for each of `people`. */
export function applyChoices(choices, people, getChoice) {
  const changedChoices = [...choices];
  for (const person of people) {
    changedChoices[person.index] = getChoice(person, choices[person.index]);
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

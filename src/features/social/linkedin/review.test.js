import { applyChoices, getTickChoice, preparePeople, SKIP } from './review';

function buildPerson(match, contactIds) {
  return {
    match,
    connection: { firstName: 'Ana', lastName: 'Berg', company: '', position: '' },
    candidates: contactIds.map((contactId) => ({ contactId })),
  };
}

function linkAll(people, choices = people.map(() => SKIP)) {
  return applyChoices(choices, preparePeople(people), getTickChoice);
}

describe('Link all', () => {
  test('links a person to their only candidate', () => {
    expect(linkAll([buildPerson('name', ['a'])])).toEqual(['a']);
  });

  test('links neither of two namesakes to their one candidate', () => {
    expect(linkAll([buildPerson('name', ['a']), buildPerson('name', ['a'])])).toEqual([SKIP, SKIP]);
  });

  test('does not link a namesake to a contact whom another person matches', () => {
    const people = [buildPerson('name', ['a']), buildPerson('profile', ['a'])];

    expect(linkAll(people)).toEqual([SKIP, 'a']);
  });

  test('keeps the candidate that the user chose among several', () => {
    expect(linkAll([buildPerson('name', ['a', 'b'])], ['b'])).toEqual(['b']);
  });
});

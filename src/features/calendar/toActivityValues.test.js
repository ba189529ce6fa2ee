import { toActivityValues } from './toActivityValues';

const event = { subject: 'Review', notes: '', location: '', contactIds: [], unknownAttendees: [] };

test('makes the first known participant the contact and the others attendees', () => {
  expect(toActivityValues({ ...event, contactIds: ['a', 'b'] })).toMatchObject({
    contactId: 'a',
    attendeeIds: ['b'],
  });
});

test('keeps the location and unknown participants in the notes', () => {
  const actual = toActivityValues({
    ...event,
    location: 'Delft',
    unknownAttendees: ['Bo Vos'],
    notes: 'Agenda',
  });
  expect(actual.notes).toBe('Location: Delft\nAlso invited: Bo Vos\n\nAgenda');
});

test('says in the notes that the event repeats', () => {
  const actual = toActivityValues({ ...event, isRecurring: true });
  expect(actual.notes).toBe('The first date of a repeating appointment.');
});

test('sets no reminder for an event without an alarm', () => {
  expect(toActivityValues(event).reminderMin).toBeNull();
});

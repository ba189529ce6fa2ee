const MAX_REMINDER_MINUTES = 44640;

/**
 * Returns the initial values of the activity editor for an event of a calendar file.
 *
 * @param {import('../../api/schema').components['schemas']['CalendarEvent']} event
 */
export function toActivityValues(event) {
  const [contactId = null, ...attendeeIds] = event.contactIds;
  const details = [
    event.location && `Location: ${event.location}`,
    event.unknownAttendees.length > 0 &&
      `Also invited: ${event.unknownAttendees.slice(0, 10).join(', ')}`,
    event.isRecurring && 'The first date of a repeating appointment.',
  ].filter(Boolean);

  return {
    type: 'meeting',
    subject: event.subject,
    startAt: event.startAt,
    durationMin: event.durationMin,
    reminderMin: event.reminderMin <= MAX_REMINDER_MINUTES ? event.reminderMin : null,
    contactId,
    attendeeIds,
    notes: [details.join('\n'), event.notes].filter(Boolean).join('\n\n'),
  };
}

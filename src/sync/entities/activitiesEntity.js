const TYPE_NAMES = {
  call: 'Call',
  meeting: 'Meeting',
  task: 'Task',
  email: 'E-mail',
  message: 'Message',
  letter: 'Letter',
};

export const activitiesEntity = {
  name: 'activities',
  noun: 'activity',
  icon: 'calendar-check-outline',
  editorRoute: 'ActivityEditor',
  getTitle: (activity) => activity.subject,
  defaults: {
    notes: '',
    customTypeId: null,
    contactId: null,
    organizationId: null,
    saleId: null,
    attendeeIds: [],
    durationMin: 30,
    reminderMin: null,
    done: false,
    doneAt: null,
  },
  fields: {
    subject: { label: 'Subject' },
    type: { label: 'Type', format: (type) => TYPE_NAMES[type] },
    customTypeId: { label: 'Kind', entity: 'activity-types' },
    startAt: { label: 'Starts', type: 'instant' },
    durationMin: { label: 'Duration', type: 'minutes' },
    reminderMin: { label: 'Reminder', type: 'minutes' },
    contactId: { label: 'Contact', entity: 'contacts' },
    attendeeIds: { label: 'Attendees', entity: 'contacts' },
    organizationId: { label: 'Organization', entity: 'organizations' },
    saleId: { label: 'Sale', entity: 'sales' },
    ownerId: { label: 'Owner', entity: 'users' },
    done: { label: 'Done' },
    notes: { label: 'Notes' },
  },
  listSideEffects: listLastActivityEffects,
};

/** A done activity counts as contact with everyone who took part. */
async function listLastActivityEffects(activity) {
  if (!activity.done) {
    return [];
  }
  // An activity that was done ahead of its planned time took place when it was done.
  const instants = [activity.startAt, activity.doneAt].filter(Boolean).map(Date.parse);
  const fields = { lastActivityAt: new Date(Math.min(...instants)).toISOString() };
  return [activity.contactId, ...activity.attendeeIds]
    .filter(Boolean)
    .map((id) => ({ entity: 'contacts', id, type: 'maximum', fields }));
}

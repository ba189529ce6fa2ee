import { array, boolean, number, object, string } from 'yup';

import { createTextSchema, pickFormValues } from '../../components';
import { ACTIVITY_TYPES } from './activityTypes';
import { getDefaultStart } from './schedule';

export const MAXIMUM_NOTES_LENGTH = 20_000;
export const MAXIMUM_SUBJECT_LENGTH = 300;
const MAXIMUM_ATTENDEE_COUNT = 200;

export const activitySchema = object({
  // An empty subject is refused on saving, unless the form has one to suggest.
  subject: createTextSchema(MAXIMUM_SUBJECT_LENGTH),
  notes: createTextSchema(MAXIMUM_NOTES_LENGTH),
  startAt: string().required(),
  durationMin: number().required(),
  attendeeIds: array().max(
    MAXIMUM_ATTENDEE_COUNT,
    `Add at most ${MAXIMUM_ATTENDEE_COUNT} attendees.`,
  ),
  done: boolean(),
});

/** Returns the form values for `source`: a stored activity, or the initial values of a new one. */
export function createFormValues(source, userId) {
  const type = source.type ?? 'call';
  const emptyValues = {
    type,
    customTypeId: null,
    subject: '',
    notes: '',
    startAt: (source.done ? new Date() : getDefaultStart()).toISOString(),
    durationMin: ACTIVITY_TYPES[type].durationMin,
    ownerId: userId,
    contactId: null,
    organizationId: null,
    saleId: null,
    attendeeIds: [],
    reminderMin: null,
    done: false,
  };
  return pickFormValues(emptyValues, source);
}

/** Returns the fields to store for the form's `values`. `activity` is null for a new one. */
export function createActivityFields(values, activity) {
  return {
    ...values,
    attendeeIds: values.attendeeIds.filter((id) => id !== values.contactId),
    doneAt: values.done ? (activity?.doneAt ?? new Date().toISOString()) : null,
  };
}

import { ACTIVITY_PATTERNS, PLANNED_ACTIVITIES } from '../data/activities.mjs';
import { FEATURED_CONTACTS } from '../data/people.mjs';
import { getInstant, skipWeekend } from '../dates.mjs';

const HISTORY_DAYS = 365;
const FUTURE_ACTIVITY_COUNT = 36;
const START_TIMES = [
  '08:30',
  '09:00',
  '10:00',
  '11:00',
  '11:30',
  '13:00',
  '14:00',
  '15:00',
  '16:30',
];

function getLinks(context, contact) {
  return { contactId: contact.id, organizationId: context.findEmployerId(contact) };
}

function buildRoutineActivity(context, random, contact, dayOffset) {
  const [type, subject, durationMin, notes] = random.pickItem(ACTIVITY_PATTERNS);
  const startAt = getInstant(skipWeekend(dayOffset), random.pickItem(START_TIMES));
  return {
    type,
    subject,
    startAt,
    durationMin,
    ownerId: contact.ownerId,
    ...getLinks(context, contact),
    ...(dayOffset < 0 && { done: true, doneAt: startAt, notes }),
  };
}

/** Returns null for a contact who has never been in touch. */
function getDaysSinceContact(random, contactIndex) {
  if (contactIndex < FEATURED_CONTACTS.length) {
    return FEATURED_CONTACTS[contactIndex].daysSinceContact;
  }
  // A few exceed the default attention threshold of 90 days.
  return random.getBoolean(0.05) ? random.getInteger(95, 220) : random.getInteger(1, 85);
}

function buildHistory(context, random, contact, contactIndex) {
  const maxIntervalDays = contactIndex < FEATURED_CONTACTS.length ? 60 : 220;
  const activities = [];
  let daysAgo = getDaysSinceContact(random, contactIndex) ?? Infinity;
  while (daysAgo <= HISTORY_DAYS) {
    activities.push(buildRoutineActivity(context, random, contact, -daysAgo));
    daysAgo += random.getInteger(14, maxIntervalDays);
  }
  return activities;
}

function buildPlannedActivity(context, definition) {
  const [ownerKey, dayOffset, time, durationMin, typeName, subject, contactName] = definition;
  const customType = context.activityTypes.find(({ name }) => name === typeName);
  return {
    type: customType ? 'meeting' : typeName,
    customTypeId: customType?.id ?? null,
    subject,
    startAt: getInstant(dayOffset, time),
    durationMin,
    reminderMin: dayOffset > 0 ? 15 : null,
    ownerId: context.clients[ownerKey].user.id,
    ...getLinks(context, context.findContact(contactName)),
  };
}

export async function seed(context, random) {
  const { contacts } = context;
  const futureActivities = Array.from({ length: FUTURE_ACTIVITY_COUNT }, (_, index) =>
    buildRoutineActivity(context, random, random.pickItem(contacts), 5 + index),
  );
  context.activities = await context.createRecords('activities', [
    ...contacts.flatMap((contact, index) => buildHistory(context, random, contact, index)),
    ...PLANNED_ACTIVITIES.map((definition) => buildPlannedActivity(context, definition)),
    ...futureActivities,
  ]);
}

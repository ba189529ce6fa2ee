import { attachPositions, getContactName } from '../../components';
import { selectRecord, selectRecords } from '../../database';
import { defineLocalPagedQuery, defineLocalQuery } from '../../sync';
import {
  ACTIVITY_ENTITIES,
  combineConditions,
  createLinkCondition,
  OPEN_CONDITION,
  selectActivities,
} from './selectActivities';
import { selectTimelinePage } from './selectTimelinePage';

const BRIEF_ROW_COUNT = 3;

function excludeActivity(id) {
  return { where: 'activity.id <> ?', parameters: [id] };
}

export const useActivity = defineLocalQuery({
  entities: ACTIVITY_ENTITIES,
  async run(database, id) {
    const [activity] = await selectActivities(database, {
      where: 'activity.id = ?',
      parameters: [id],
      limit: 1,
    });
    return activity;
  },
});

export const useTimeline = defineLocalPagedQuery({
  entities: [...ACTIVITY_ENTITIES, 'correspondence'],
  run: selectTimelinePage,
});

/** Tells whether something else is planned for the sale, contact or organization of `activity`. */
export async function hasNextStep(database, activity) {
  const activities = await selectActivities(database, {
    ...combineConditions(
      createLinkCondition(activity),
      excludeActivity(activity.id),
      OPEN_CONDITION,
      {
        where: 'activity.start_at > ?',
        parameters: [new Date().toISOString()],
      },
    ),
    limit: 1,
  });
  return activities.length > 0;
}

/** Returns the name of the contact, else of the organization, else null. */
export async function selectRelationName(database, { contactId, organizationId }) {
  const contact = contactId && (await selectRecord(database, 'contacts', contactId));
  if (contact) {
    return getContactName(contact);
  }
  const organization =
    organizationId && (await selectRecord(database, 'organizations', organizationId));
  return organization?.name ?? null;
}

export const useRelationName = defineLocalQuery({
  entities: ['contacts', 'organizations'],
  run: selectRelationName,
});

function selectEmployments(database, contactId) {
  return selectRecords(
    database,
    `SELECT employment.data, organization.name AS organizationName
     FROM employments AS employment
     JOIN organizations AS organization ON organization.id = employment.organization_id
     WHERE employment.contact_id = ?
     ORDER BY employment.is_primary DESC, employment.start_date DESC`,
    [contactId],
  );
}

/** Returns the id of the organization where a contact works now, or null. */
export async function selectEmployerId(database, contactId) {
  const [{ position }] = await attachPositions(database, [{ id: contactId }]);
  return position?.organizationId ?? null;
}

export const useEmployerId = defineLocalQuery({
  entities: ['employments', 'organizations'],
  run: selectEmployerId,
});

export const useEmployments = defineLocalQuery({
  entities: ['employments', 'organizations'],
  run: selectEmployments,
});

/** Returns the latest done activities and the other open ones with a contact or organization. */
export const useBriefActivities = defineLocalQuery({
  entities: ACTIVITY_ENTITIES,
  async run(database, { activityId, ...links }) {
    const related = combineConditions(createLinkCondition(links), excludeActivity(activityId));
    const [conversations, openActivities] = await Promise.all([
      selectActivities(database, {
        ...combineConditions(related, { where: `activity.done = 1 AND activity.type <> 'task'` }),
        orderBy: 'activity.start_at DESC',
        limit: BRIEF_ROW_COUNT,
      }),
      selectActivities(database, {
        ...combineConditions(related, OPEN_CONDITION),
        limit: BRIEF_ROW_COUNT,
      }),
    ]);
    return { conversations, openActivities };
  },
});

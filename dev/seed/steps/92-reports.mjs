import { getDate } from '../dates.mjs';

const SIDE_JOB_COUNT = 24;
const SIDE_JOB_ROLES = ['Board member', 'Advisor', 'Interim project lead'];

/** Every main job began over a year ago, so side jobs give the report of job changes its figures. */
export async function seed(context, random) {
  for (const contact of context.contacts.slice(-SIDE_JOB_COUNT)) {
    const employerId = context.findEmployerId(contact);
    const startOffset = -random.getInteger(5, 330);
    const endOffset = startOffset + random.getInteger(45, 240);
    await context.getClient(contact.ownerId).createRecord('employments', {
      contactId: contact.id,
      organizationId: random.pickItem(context.organizations.filter(({ id }) => id !== employerId))
        .id,
      roleTitle: random.pickItem(SIDE_JOB_ROLES),
      startDate: getDate(startOffset),
      endDate: endOffset < 0 ? getDate(endOffset) : null,
      isPrimary: false,
    });
  }
}

import { attachPositions } from '../../components';
import { selectRecord, selectRecords } from '../../database';
import { defineLocalQuery } from '../../sync';
import { RECORD_TYPES } from './linkFields';

export const useExternalLinks = defineLocalQuery({
  entities: ['external-links'],
  run: (database) =>
    selectRecords(
      database,
      `SELECT data FROM external_links ORDER BY data ->> 'appliesTo', lower(data ->> 'name')`,
    ),
});

/** Returns the record's fields, with those of a contact's employer or of a sale's customer. */
async function loadLinkValues(database, appliesTo, record) {
  if (appliesTo === 'org') {
    return record;
  }
  const organizationId =
    appliesTo === 'sale'
      ? record.organizationId
      : (await attachPositions(database, [record]))[0].position?.organizationId;
  const organization = await selectRecord(database, 'organizations', organizationId ?? '');
  return { ...record, organization: organization?.name, regNo: organization?.regNo };
}

/** Returns the token values of the record `id`, or without an id of the newest record, or null. */
export const useLinkValues = defineLocalQuery({
  entities: ({ appliesTo }) => [RECORD_TYPES[appliesTo].entity, 'employments', 'organizations'],
  async run(database, { appliesTo, id }) {
    const { entity } = RECORD_TYPES[appliesTo];
    const [record] = id
      ? [await selectRecord(database, entity, id)]
      : await selectRecords(database, `SELECT data FROM ${entity} ORDER BY row_id DESC LIMIT 1`);
    return record ? loadLinkValues(database, appliesTo, record) : null;
  },
});

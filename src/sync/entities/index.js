import { activitiesEntity } from './activitiesEntity';
import { erasuresEntity } from './erasuresEntity';
import { contactsEntity, employmentsEntity, organizationsEntity } from './relationEntities';
import {
  activityTypesEntity,
  labelsEntity,
  preferencesEntity,
  usersEntity,
  workspacesEntity,
} from './workspaceEntities';

/**
 * What the sync layer knows about a kind of record.
 *
 * @typedef {object} EntityDefinition
 * @property {string} name The URL segment. With underscores for hyphens, it is the table's name.
 * @property {string} noun What the user calls one record, such as "contact".
 * @property {string} [icon]
 * @property {(record: object) => string} getTitle
 * @property {Object<string, FieldDefinition>} fields The editable fields, for Pending changes and
 *   the conflict sheet.
 * @property {object} [defaults] The values that the server gives omitted fields.
 * @property {string} [editorRoute] The screen that edits the record with the parameter `id`.
 * @property {(record: object) => object} [deriveFields] Read-only fields of a pending record.
 * @property {(record: object, database: object) => Promise<import('../outbox/mutations').Effect[]>}
 *   [listSideEffects] What saving `record` does to other records, where that must show offline.
 */

/**
 * @typedef {object} FieldDefinition
 * @property {string} label
 * @property {'date' | 'instant' | 'minutes' | 'country'} [type] Text, numbers, booleans and lists
 *   of text need none.
 * @property {string} [entity] The value is an id, or a list of ids, of this entity.
 * @property {(value: *, record: object) => string} [format]
 * @property {import('react').ComponentType<{value: *}>} [Component] Renders the value as text.
 */

/** The entities that every feature builds on, in pull order. */
export const coreEntities = [
  workspacesEntity,
  usersEntity,
  preferencesEntity,
  labelsEntity,
  activityTypesEntity,
  organizationsEntity,
  contactsEntity,
  employmentsEntity,
  activitiesEntity,
  erasuresEntity,
];

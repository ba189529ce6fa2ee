import { UserError } from '../../api';
import { selectRecord } from '../../database';
import { resolveUpdatedAt } from '../../database/outboxStore';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { isSameRecord, requeueMutation } from './mutations';
import { combineEdits } from './resolutions';

/**
 * Creates the functions through which screens change records. Each resolves once the edit is in
 * SQLite; none waits for the network. `record` is the record as the user saw it.
 */
export function createRecordWriter({
  database,
  entities,
  localStore,
  userId,
  createUuid,
  isReadOnly,
  onEnqueue,
}) {
  async function changeOutbox(getNextOutbox) {
    if (isReadOnly) {
      throw new UserError('Your saved data is read-only. Sign in again to make changes.');
    }
    await localStore.commit(async (outbox) => ({ nextOutbox: await getNextOutbox(outbox) }));
    onEnqueue();
  }

  function buildMutation(outbox, properties) {
    const sequence = (outbox.at(-1)?.sequence ?? 0) + 1;
    const createdAt = new Date().toISOString();
    return requeueMutation({ ...properties, sequence, createdAt }, createUuid());
  }

  function buildNewRecord(entity, fields) {
    return {
      ...entities.get(entity).defaults,
      ownerId: userId,
      createdAt: new Date().toISOString(),
      updatedAt: null,
      ...fields,
    };
  }

  /** Appends a mutation of one record. `record` is the record once the mutation is applied. */
  async function appendRecordMutation(outbox, { type, entity, record, fields, effect }) {
    const definition = entities.get(entity);
    const sideEffects =
      type === 'delete' ? [] : ((await definition.listSideEffects?.(record, database)) ?? []);
    const mutation = buildMutation(outbox, {
      type,
      entity,
      recordId: record.id,
      title: definition.getTitle(record),
      fields,
      baseUpdatedAt: await resolveUpdatedAt(database, entity, record.id, record.updatedAt),
      effects: [
        { entity, id: record.id, ...effect },
        ...sideEffects.map((sideEffect) => ({ ...sideEffect, isSideEffect: true })),
      ],
    });
    // The new side effects follow from the record's latest state, so they replace earlier ones.
    const earlierMutations = outbox.map((earlier) =>
      isSameRecord(earlier, mutation) ? removeSideEffects(earlier) : earlier,
    );
    return [...earlierMutations, mutation];
  }

  return {
    /** Resolves to the new record. `fields` may hold its id. */
    async createRecord(entity, { id = createUuid(), ...fields }) {
      const record = buildNewRecord(entity, { ...fields, id });
      const effect = { type: 'create', fields: record };
      await changeOutbox((outbox) =>
        appendRecordMutation(outbox, { type: 'create', entity, record, fields, effect }),
      );
      return record;
    },

    /**
     * Sends those of `values` that differ from `record`, and resolves to the changed record. An
     * edit of a record with a rejected edit corrects that edit, and both are sent as one.
     */
    async updateRecord(entity, record, values) {
      const fields = pickChangedFields(record, values);
      if (Object.keys(fields).length === 0) {
        return record;
      }
      await changeOutbox(async (outbox) => {
        const storedRecord = await selectRecord(database, entity, record.id);
        const nextOutbox = await appendRecordMutation(outbox, {
          type: 'update',
          entity,
          record: { ...record, ...storedRecord, ...fields, updatedAt: record.updatedAt },
          fields,
          effect: { type: 'update', fields },
        });
        const rejectedEdit = nextOutbox.find(
          (mutation) =>
            isSameRecord(mutation, nextOutbox.at(-1)) &&
            mutation.status === 'rejected' &&
            mutation.fields,
        );
        return rejectedEdit ? combineEdits(nextOutbox, rejectedEdit, createUuid()) : nextOutbox;
      });
      return { ...record, ...fields };
    },

    deleteRecord(entity, record) {
      const effect = { type: 'delete' };
      return changeOutbox((outbox) =>
        appendRecordMutation(outbox, { type: 'delete', entity, record, effect }),
      );
    },

    /** Undoes a delete, whether or not it has been sent. */
    restoreRecord(entity, record) {
      return changeOutbox((outbox) => {
        const lastMutation = outbox.findLast((mutation) =>
          isSameRecord(mutation, { entity, recordId: record.id }),
        );
        const isUnappliedDelete =
          lastMutation?.type === 'delete' &&
          (!lastMutation.isSent || lastMutation.status !== 'queued');
        if (isUnappliedDelete) {
          return outbox.filter((mutation) => mutation !== lastMutation);
        }
        const effect = { type: 'create', fields: { ...record, deletedAt: null } };
        return appendRecordMutation(outbox, { type: 'restore', entity, record, effect });
      });
    },

    /**
     * Queues a POST that changes several records and answers a ChangeSet.
     *
     * @param {object} action
     * @param {string} action.title What Pending changes shows.
     * @param {string} action.path
     * @param {object} action.body
     * @param {import('./mutations').Effect[]} action.effects The first one is the main record's.
     * @param {{name: string, params: object}} [action.editor] The screen that corrects the action
     *   after a rejection. It also receives `replacesKey`, which it passes back here.
     * @param {string} [action.replacesKey]
     */
    runAction({ title, path, body, effects, editor, replacesKey }) {
      return changeOutbox((outbox) => [
        ...outbox.filter((mutation) => mutation.key !== replacesKey),
        buildMutation(outbox, {
          type: 'action',
          entity: effects[0].entity,
          recordId: effects[0].id,
          title,
          request: { path, body },
          editor,
          effects: effects.map((effect) =>
            effect.type === 'create'
              ? {
                  ...effect,
                  fields: buildNewRecord(effect.entity, { ...effect.fields, id: effect.id }),
                }
              : effect,
          ),
        }),
      ]);
    },
  };
}

function removeSideEffects(mutation) {
  const effects = mutation.effects.filter((effect) => !effect.isSideEffect);
  return effects.length === mutation.effects.length ? mutation : { ...mutation, effects };
}

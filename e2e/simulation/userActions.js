import { describeConflict } from '../../src/sync';

const CONTACT_FIELDS = ['firstName', 'city', 'notes'];

/**
 * What users do in the simulation. Every edit writes a value that no other edit has, and adds it to
 * `ledger.enteredValues`; a value that the user knowingly gives up goes to `ledger.abandonedValues`.
 */
export function createUserActions({ random, ledger }) {
  function enterValue() {
    const value = `value-${ledger.enteredValues.size}-end`;
    ledger.enteredValues.add(value);
    return value;
  }

  function abandonValues(mutations, keptFields = {}) {
    const keptValues = Object.values(keptFields);
    mutations
      .flatMap((mutation) => Object.values(mutation.fields ?? {}))
      .filter((value) => !keptValues.includes(value))
      .forEach((value) => ledger.abandonedValues.add(value));
  }

  async function pickContact(device) {
    const contacts = await device.listRecords('contacts');
    return contacts.length > 0 ? random.pickItem(contacts.slice(0, 5)) : null;
  }

  /** Notes that a later edit of a field replaces an earlier one that is still in the outbox. */
  function abandonOverwrittenValues(device, id, fieldName) {
    device
      .getOutbox()
      .filter((mutation) => mutation.recordId === id && mutation.fields?.[fieldName])
      .forEach((mutation) => ledger.abandonedValues.add(mutation.fields[fieldName]));
  }

  const getWriter = (device) => device.getAccount().recordWriter;

  return {
    createContact: (device) =>
      getWriter(device).createRecord('contacts', { lastName: enterValue() }),

    async editContact(device) {
      const contact = await pickContact(device);
      if (contact) {
        const fieldName = random.pickItem(CONTACT_FIELDS);
        abandonOverwrittenValues(device, contact.id, fieldName);
        await getWriter(device).updateRecord('contacts', contact, { [fieldName]: enterValue() });
      }
    },

    async logCall(device) {
      const contact = await pickContact(device);
      const now = new Date().toISOString();
      await getWriter(device).createRecord('activities', {
        type: 'call',
        subject: enterValue(),
        contactId: contact?.id ?? null,
        startAt: now,
        done: true,
        doneAt: now,
      });
    },

    async deleteContact(device) {
      const contact = await pickContact(device);
      if (contact) {
        await getWriter(device).deleteRecord('contacts', contact);
        if (random.getBoolean(0.5)) {
          await device.getAccount().synchronize();
          await getWriter(device).restoreRecord('contacts', contact);
        }
      }
    },

    async resolveConflict(device) {
      const outbox = device.getOutbox();
      const conflict = outbox.find(({ status }) => status === 'conflict');
      if (!conflict) {
        return;
      }
      ledger.conflictCount += 1;
      const { outboxResolver } = device.getAccount();
      const recordMutations = outbox.filter(({ recordId }) => recordId === conflict.recordId);
      if (random.getBoolean(0.7)) {
        abandonValues(recordMutations, describeConflict(outbox, conflict).fields);
        await outboxResolver.keepLocalVersion(conflict.key);
      } else {
        abandonValues(recordMutations);
        await outboxResolver.keepServerVersion(conflict.key);
      }
    },

    toggleNetwork: (device) => device.setOnline(!device.getState().sync.hasNetwork),
    restart(device) {
      ledger.restartCount += 1;
      return device.restart();
    },
    synchronize: (device) => device.getAccount().synchronize(),
  };
}

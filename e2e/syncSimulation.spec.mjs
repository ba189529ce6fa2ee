import { signIn } from '../dev/client/accounts.mjs';
import { createRandom } from '../dev/seed/createRandom.mjs';
import { findNextMutation } from '../src/sync/outbox/replayOrder.js';
import { createSimulatedDevice } from './simulation/createSimulatedDevice.js';
import { createUnreliableNetwork } from './simulation/createUnreliableNetwork.js';
import { createUserActions } from './simulation/userActions.js';
import { expect, test } from './support/fixtures.mjs';

const SEEDS = (process.env.SIMULATION_SEEDS ?? '1,2').split(',').map(Number);
const STEP_COUNT = 150;
const FAULT_RATE = 0.12;
const ACTION_NAMES = [
  ...Array(6).fill('editContact'),
  ...Array(3).fill('synchronize'),
  ...Array(2).fill('resolveConflict'),
  ...Array(2).fill('toggleNetwork'),
  ...['createContact', 'logCall', 'logCall', 'deleteContact', 'restart'],
];

/** Notes each version of a record in which the server stored an entered value. */
function recordAppliedValues(ledger, request, response) {
  for (const value of request.data?.match(/value-\d+-end/g) ?? []) {
    if (response.status < 300 && response.data.includes(value)) {
      const versions = ledger.versionsByValue.get(value) ?? new Set();
      ledger.versionsByValue.set(value, versions.add(JSON.parse(response.data).updatedAt));
    }
  }
}

/** Ends the session on the server while the device has an unsent edit, and signs in again. */
async function expireSession(device, actions, { api, refreshToken, signInAgain }) {
  device.setOnline(false);
  await actions.createContact(device);
  await api.post('/auth/logout', { refreshToken });
  device.setOnline(true);
  await expect.poll(() => device.getState().session.endReason).toBe('expired');
  await device.signIn(await signInAgain());
}

async function settleDevice(device, actions) {
  device.setOnline(true);
  do {
    await actions.resolveConflict(device);
    await actions.synchronize(device);
  } while (device.getOutbox().some(({ status }) => status === 'conflict'));
}

async function discardOutbox(device) {
  while (device.getOutbox().length > 0) {
    await device.getAccount().outboxResolver.discardMutation(device.getOutbox().at(-1).key);
  }
}

for (const seed of SEEDS) {
  test(`three devices on a faulty network converge and lose no edit (seed ${seed})`, async ({
    api,
    settings,
    workspace,
  }) => {
    test.slow();
    const ledger = {
      enteredValues: new Set(),
      abandonedValues: new Set(),
      versionsByValue: new Map(),
      conflictCount: 0,
      restartCount: 0,
    };
    const random = createRandom(seed);
    const faults = { rate: FAULT_RATE, writeFaultNames: [] };
    const actions = createUserActions({ random, ledger });
    const devices = [];
    const sessions = [];
    for (const [index, role] of ['admin', 'admin', 'sales'].entries()) {
      await workspace.getClient(role);
      const session = await signIn(settings, workspace.getLogin(role));
      sessions.push(session);
      const network = createUnreliableNetwork({
        random: createRandom(seed * 10 + index),
        faults,
        onResponse: (request, response) => recordAppliedValues(ledger, request, response),
      });
      devices.push(
        await createSimulatedDevice({
          network,
          signIn: { ...session, serverUrl: settings.serverUrl },
        }),
      );
    }

    try {
      for (const lastName of ['Aal', 'Bos', 'Cox']) {
        await api.createRecord('contacts', { lastName });
      }
      await Promise.all(devices.map(actions.synchronize));
      for (let step = 0; step < STEP_COUNT; step += 1) {
        await actions[random.pickItem(ACTION_NAMES)](random.pickItem(devices));
        if (step === STEP_COUNT / 2) {
          await expireSession(devices[0], actions, {
            api,
            refreshToken: sessions[0].refreshToken,
            signInAgain: () => signIn(settings, workspace.getLogin('admin')),
          });
        }
      }
      faults.rate = 0;
      for (const device of devices) {
        await settleDevice(device, actions);
      }

      // Only a rejection, which Pending changes shows, may still hold edits back.
      for (const device of devices) {
        expect(findNextMutation(device.getOutbox())).toBeFalsy();
      }
      const pendingText = JSON.stringify(devices.map((device) => device.getOutbox()));
      const lostValues = [...ledger.enteredValues].filter(
        (value) =>
          !ledger.versionsByValue.has(value) &&
          !ledger.abandonedValues.has(value) &&
          !pendingText.includes(value),
      );
      const repeatedValues = [...ledger.versionsByValue].filter(
        ([, versions]) => versions.size > 1,
      );
      expect(lostValues).toEqual([]);
      expect(repeatedValues).toEqual([]);
      expect(ledger.conflictCount).toBeGreaterThan(0);
      expect(ledger.restartCount).toBeGreaterThan(0);
      expect(new Set(faults.writeFaultNames)).toEqual(
        new Set(['loseRequest', 'loseResponse', 'duplicateRequest', 'expireAccessToken']),
      );

      for (const device of devices) {
        await discardOutbox(device);
      }
      for (const entity of ['contacts', 'activities']) {
        const expected = (await api.listRecords(entity)).sort((a, b) => (a.id < b.id ? -1 : 1));
        for (const device of devices) {
          await actions.synchronize(device);
          expect(await device.listRecords(entity)).toEqual(expected);
        }
      }
    } finally {
      await Promise.all(devices.map((device) => device.stop()));
    }
  });
}

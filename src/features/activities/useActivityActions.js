import { showErrorToast } from '../../components';
import { showToast } from '../../design-system';
import { usePlatform } from '../../platform';
import { useAccount, useIsReadOnly, useRecordWriter } from '../../sync';
import { formatDateTime } from '../../utils/format';
import { ACTIVITY_TYPES } from './activityTypes';
import { suggestSubject } from './formatActivity';
import { hasNextStep, selectEmployerId, selectRelationName } from './queries';
import { useActivityPrompt } from './useActivityPrompt';

export const NOT_DONE = { done: false, doneAt: null };

/** Returns `action` as a function that shows its failure in a toast instead of rejecting. */
export function withErrorToast(action) {
  return async (...args) => {
    try {
      await action(...args);
    } catch (error) {
      showErrorToast(error);
    }
  };
}

export function pickLinks({ contactId, organizationId, saleId }) {
  return {
    contactId: contactId ?? null,
    organizationId: organizationId ?? null,
    saleId: saleId ?? null,
  };
}

/** Returns what any screen can do with an activity. All of it works offline. */
export function useActivityActions() {
  const { createUuid, haptics, openUrl } = usePlatform();
  const { database } = useAccount();
  const { updateRecord } = useRecordWriter();
  const { setPrompt } = useActivityPrompt();
  const isReadOnly = useIsReadOnly();

  const revertActivity = withErrorToast((activity, values) =>
    updateRecord('activities', activity, values),
  );

  /** Offers a next step when nothing else is planned, and resolves to whether it did. */
  async function offerNextStep(activity) {
    const isLinked = Object.values(pickLinks(activity)).some(Boolean);
    const needsNextStep = isLinked && !(await hasNextStep(database, activity));
    if (needsNextStep) {
      await setPrompt({ kind: 'nextStep', id: activity.id });
    }
    return needsNextStep;
  }

  async function toggleDone(activity) {
    if (activity.done) {
      await updateRecord('activities', activity, NOT_DONE);
      return;
    }
    const doneActivity = await updateRecord('activities', activity, {
      done: true,
      doneAt: new Date().toISOString(),
    });
    haptics.trigger('success');
    if (!(await offerNextStep(activity))) {
      showToast({
        message: 'Marked as done',
        onUndo: () => revertActivity(doneActivity, NOT_DONE),
      });
    }
  }

  async function reschedule(activity, start) {
    const movedActivity = await updateRecord('activities', activity, {
      startAt: start.toISOString(),
    });
    showToast({
      message: `Moved: ${formatDateTime(start)}`,
      onUndo: () => revertActivity(movedActivity, { startAt: activity.startAt }),
    });
  }

  /** Offers to log something that the user has just started in another app. */
  async function offerLog({ type, subject, notes = '', ...record }) {
    if (isReadOnly) {
      return;
    }
    const links = pickLinks(record);
    if (links.contactId && !links.organizationId) {
      links.organizationId = await selectEmployerId(database, links.contactId);
    }
    const relationName = await selectRelationName(database, links);
    const { label, durationMin } = ACTIVITY_TYPES[type];
    await setPrompt({
      kind: 'log',
      id: createUuid(),
      relationName,
      values: {
        ...links,
        type,
        subject: subject ?? suggestSubject({ type, label }, relationName) ?? label,
        notes,
        durationMin,
        startAt: new Date().toISOString(),
      },
    });
  }

  /** Resolves to whether the phone has started the call. */
  async function dialNumber(phoneNumber) {
    try {
      // "(0)" is a trunk prefix, which is not dialled after a country code.
      await openUrl(`tel:${phoneNumber.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`);
      return true;
    } catch {
      showToast({ tone: 'warning', message: `The call to ${phoneNumber} didn’t start.` });
      return false;
    }
  }

  async function startCall({ phoneNumber, ...links }) {
    if (await dialNumber(phoneNumber)) {
      await offerLog({ type: 'call', ...links });
    }
  }

  return {
    toggleDone: withErrorToast(toggleDone),
    reschedule: withErrorToast(reschedule),
    offerLog: withErrorToast(offerLog),
    startCall: withErrorToast(startCall),
    offerNextStep,
    dialNumber,
  };
}

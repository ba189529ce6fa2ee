import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { getErrorMessage } from '../../../api';
import { showToast, useHaptics } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useAccount, useOutbox, useRecordWriter } from '../../../sync';
import { hasSameContent, pickMailFields } from './draftRules';

const POLL_DELAYS_MS = [150, 250, 400, 600, 800, 1000, 1500, 2000];
const EARLIER_VERSION_REASON =
  'Your first try did go through, without the changes you made since. Send again for a second e-mail with this text.';

const sleep = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));
const isSettled = (mail) => mail.status === 'sent' || mail.status === 'failed';

/**
 * The draft's `sendId` is the id of the mail, so a repeat after a lost response sends nothing.
 * `isOutdated` tells that the server has an earlier attempt, and that the draft has changed since.
 */
async function submitMail(apiClient, draft) {
  try {
    const fields = { id: draft.sendId, ...pickMailFields(draft) };
    return { mail: await apiClient.post('/outgoing-mails', fields), isOutdated: false };
  } catch (error) {
    if (error.code !== 'duplicate_id') {
      throw error;
    }
    return {
      mail: await apiClient.get(`/outgoing-mails/${draft.sendId}`),
      isOutdated: !hasSameContent(draft, { ...draft, ...draft.submittedFields }),
    };
  }
}

/** Resolves to the mail as last seen, which is still queued if the mail server is slow. */
async function waitUntilSettled(apiClient, queuedMail) {
  let mail = queuedMail;
  for (const delayMs of POLL_DELAYS_MS) {
    if (isSettled(mail)) {
      break;
    }
    await sleep(delayMs);
    // The server has the mail and reports its outcome through sync, so a failed poll loses nothing.
    mail = (await apiClient.get(`/outgoing-mails/${mail.id}`).catch(() => null)) ?? mail;
  }
  return mail;
}

/** Returns `sendDraft(draft)`, which closes the composer or else leaves the reason in the draft. */
export function useSendMail({ saveDraft, removeDraft }, onFieldErrors) {
  const navigation = useNavigation();
  const haptics = useHaptics();
  const { createUuid } = usePlatform();
  const { apiClient, storeRecords, synchronize } = useAccount();
  const writer = useRecordWriter();
  const hasPendingChanges = useOutbox().length > 0;
  const [isSending, setIsSending] = useState(false);
  const isInProgress = useRef(false);

  async function transmitDraft(draft) {
    await saveDraft(draft);
    // A contact that was created a moment ago must reach the server before the mail about them.
    if (hasPendingChanges) {
      await synchronize();
    }
    const { mail: queuedMail, isOutdated } = await submitMail(apiClient, draft);
    if (isOutdated && queuedMail.status !== 'failed') {
      await saveDraft({ sendId: null, failureReason: EARLIER_VERSION_REASON });
      return;
    }
    await removeDraft();
    const mail = await waitUntilSettled(apiClient, queuedMail);
    await storeRecords('outgoing-mails', [mail]);
    if (mail.status === 'failed') {
      haptics.trigger('error');
      await saveDraft({ sendId: null, failureReason: mail.failureReason });
      await writer.deleteRecord('outgoing-mails', mail);
      return;
    }
    haptics.trigger('success');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    showToast({
      message: isSettled(mail) ? 'E-mail sent' : 'Still sending. You’ll hear if it fails.',
    });
  }

  async function sendDraft(draft) {
    if (isInProgress.current) {
      return;
    }
    isInProgress.current = true;
    setIsSending(true);
    const isFirstAttempt = !draft.sendId;
    const attempt = isFirstAttempt
      ? { sendId: createUuid(), submittedFields: pickMailFields(draft) }
      : {};
    try {
      await transmitDraft({ ...draft, ...attempt, failureReason: '' });
    } catch (error) {
      haptics.trigger('error');
      onFieldErrors(error.fieldErrors ?? {});
      // A refused first attempt stored nothing, and only a failed mail can have been deleted.
      const isUnsent = (isFirstAttempt && error.status === 422) || error.code === 'not_found';
      const reset = isUnsent ? { sendId: null } : {};
      await saveDraft({ ...reset, failureReason: getErrorMessage(error) });
    } finally {
      isInProgress.current = false;
      setIsSending(false);
    }
  }

  return { sendDraft, isSending };
}

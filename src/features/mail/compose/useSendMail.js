import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { getErrorMessage } from '../../../api';
import { showToast, useHaptics } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useAccount, useOutbox, useRecordWriter } from '../../../sync';
import { pickMailFields } from './draftRules';

const POLL_DELAYS_MS = [150, 250, 400, 600, 800, 1000, 1500, 2000];

const sleep = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));
const isSettled = (mail) => mail.status === 'sent' || mail.status === 'failed';

/** The draft's `sendId` is the id of the mail, so a repeat after a lost response sends nothing. */
async function submitMail(apiClient, draft) {
  try {
    return await apiClient.post('/outgoing-mails', { id: draft.sendId, ...pickMailFields(draft) });
  } catch (error) {
    if (error.code !== 'duplicate_id') {
      throw error;
    }
    return apiClient.get(`/outgoing-mails/${draft.sendId}`);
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
    const queuedMail = await submitMail(apiClient, draft);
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
    try {
      await transmitDraft({ ...draft, sendId: draft.sendId ?? createUuid(), failureReason: '' });
    } catch (error) {
      haptics.trigger('error');
      onFieldErrors(error.fieldErrors ?? {});
      await saveDraft({ failureReason: getErrorMessage(error) });
    } finally {
      isInProgress.current = false;
      setIsSending(false);
    }
  }

  return { sendDraft, isSending };
}

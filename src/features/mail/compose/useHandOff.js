import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { convertHtmlToText, showErrorToast } from '../../../components';
import { showToast } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useAccount, useRecordWriter } from '../../../sync';
import { selectContactsByEmails } from '../queries';
import { buildMailtoLink } from './draftRules';
import { hasTokens } from './loadDraft';

/**
 * Hands a draft to the phone's mail app. That app does not report whether it was sent, so the draft
 * is marked `isHandedOff` until the user says so.
 */
export function useHandOff({ draft, saveDraft, removeDraft }) {
  const navigation = useNavigation();
  const { openUrl } = usePlatform();
  const { database } = useAccount();
  const writer = useRecordWriter();
  const isArchiving = useRef(false);

  async function handOff(checkedDraft) {
    if (hasTokens(checkedDraft)) {
      showToast({
        message: 'Replace the {{fields}} first. Your mail app can’t fill them in.',
        tone: 'warning',
      });
      return;
    }
    await saveDraft({ ...checkedDraft, isHandedOff: true });
    try {
      await openUrl(buildMailtoLink(checkedDraft));
    } catch {
      await saveDraft({ isHandedOff: false });
      showToast({ message: 'No mail app is set up on this phone.', tone: 'danger' });
    }
  }

  async function archiveDraft() {
    const recipients = await selectContactsByEmails(database, [...draft.to, ...draft.cc]);
    await writer.createRecord('correspondence', {
      channel: 'email',
      direction: 'out',
      to: draft.to,
      cc: draft.cc,
      subject: draft.subject,
      body: convertHtmlToText(draft.body),
      sentAt: new Date().toISOString(),
      contactIds: [...new Set([...recipients.map(({ id }) => id), draft.contactId])].filter(
        Boolean,
      ),
      organizationId: draft.organizationId,
      saleId: draft.saleId,
    });
    await removeDraft();
    navigation.goBack();
    showToast({ message: 'E-mail archived' });
  }

  async function confirmSent() {
    if (!isArchiving.current) {
      isArchiving.current = true;
      await archiveDraft().catch((error) => {
        isArchiving.current = false;
        showErrorToast(error);
      });
    }
  }

  return {
    handOff: (checkedDraft) => handOff(checkedDraft).catch(showErrorToast),
    confirmSent,
    keepDraft: () => saveDraft({ isHandedOff: false }).catch(showErrorToast),
  };
}

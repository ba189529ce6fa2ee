import { showErrorToast, useOpenUrl } from '../../../components';
import { showToast } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useRecordWriter } from '../../../sync';
import { RELATION_KINDS } from '../../../utils/recordKinds';
import { useActivityActions } from '../../activities';
import { NETWORKS } from './networks';
import { removeProfile } from './socialUrls';

export function canMessage({ network, handle }) {
  return handle !== '' && Boolean(NETWORKS[network].getMessageUrl);
}

/** Returns what the user can do with a profile of `record`. All of it works offline. */
export function useProfileActions({ entity, record }) {
  const platform = usePlatform();
  const openUrl = useOpenUrl();
  const { updateRecord } = useRecordWriter();
  const { offerLog } = useActivityActions();
  const { idField, getName } = RELATION_KINDS[entity];

  async function startMessage(profile) {
    const { label, getMessageUrl } = NETWORKS[profile.network];
    try {
      await platform.openUrl(getMessageUrl(profile));
    } catch {
      showToast({ message: `${label} didn’t open.`, tone: 'danger' });
      return;
    }
    const subject = `${label} message to ${getName(record)}`;
    await offerLog({ type: 'message', subject, [idField]: record.id });
  }

  /** A chat network has no profile page, so opening it starts a message. */
  function openProfile(profile) {
    const isChat = NETWORKS[profile.network].isChat && canMessage(profile);
    return isChat ? startMessage(profile) : openUrl(profile.url);
  }

  async function copyProfile(profile) {
    await platform.clipboard.setText(profile.url);
    showToast({ message: 'Link copied' });
  }

  async function removeWithUndo(profile) {
    const { socialUrls } = record;
    const saved = await updateRecord(entity, record, {
      socialUrls: removeProfile(socialUrls, profile.key),
    });
    showToast({
      message: 'Profile removed',
      onUndo: () => updateRecord(entity, saved, { socialUrls }).catch(showErrorToast),
    });
  }

  return {
    openProfile,
    startMessage,
    copyProfile: (profile) => copyProfile(profile).catch(showErrorToast),
    removeWithUndo: (profile) => removeWithUndo(profile).catch(showErrorToast),
  };
}

import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '../../../components';
import { ActionRow, showToast } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { findLink } from './parseLink';

/** Returns a function that treats the link on the clipboard as if it had been shared to the app. */
export function useCopiedLink() {
  const navigation = useNavigation();
  const { clipboard } = usePlatform();

  async function openCopiedLink() {
    const link = findLink(await clipboard.getText());
    if (link) {
      navigation.navigate('SharedLink', { url: link.url });
    } else {
      showToast({ tone: 'info', message: 'Copy the link to a profile first, then try again.' });
    }
  }

  return () => openCopiedLink().catch(showErrorToast);
}

export function CopiedLinkAction({ onClose }) {
  const openCopiedLink = useCopiedLink();

  return (
    <ActionRow
      icon="link-variant-plus"
      label="Add from copied link"
      onPress={() => {
        onClose();
        openCopiedLink();
      }}
    />
  );
}

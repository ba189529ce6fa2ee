import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '../../../components';
import { ActionSheet } from '../../../design-system';
import { usePlatform } from '../../../platform';

/** Returns `pickMailFile()`, which archives a file from the picker under the records in `links`. */
function useMailFilePicker(links) {
  const navigation = useNavigation();
  const { documentPicker } = usePlatform();

  return async function pickMailFile() {
    const file = await documentPicker
      .pickFile({ extensions: ['eml', 'msg'] })
      .catch(showErrorToast);
    if (file) {
      navigation.navigate('MailImport', { file, links });
    }
  };
}

/** The ways to add correspondence. `links` holds a `contactId`, `organizationId` or `saleId`. */
export function AddMailSheet({ visible, links, onClose }) {
  const navigation = useNavigation();
  const pickMailFile = useMailFilePicker(links);

  return (
    <ActionSheet
      visible={visible}
      title="Add mail"
      onClose={onClose}
      actions={[
        {
          label: 'Write an e-mail',
          icon: 'pencil-outline',
          onPress: () => navigation.push('MailCompose', links),
        },
        {
          label: 'Archive a mail file',
          description: 'An .eml or .msg from Outlook, Thunderbird or Apple Mail',
          icon: 'tray-arrow-down',
          onPress: pickMailFile,
        },
        {
          label: 'Register a letter',
          description: 'Paper mail, with a scan',
          icon: 'mailbox-outline',
          onPress: () => navigation.navigate('LetterEditor', { initialValues: links }),
        },
      ]}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { canDeleteRecord, useDeleteRecord } from '../../../components';
import { ActionSheet } from '../../../design-system';
import { useCurrentUser, useRecord } from '../../../sync';
import { useDocumentActions } from '../../documents';
import { useHistoryAction } from '../../history';
import { listResponseModes } from '../compose/responses';
import { getSenderName, getSubject } from '../formatMail';
import { useShareMail } from './useShareMail';

const OUTLOOK_MIME_TYPE = 'application/vnd.ms-outlook';

export function MessageMenu({ visible, item, onClose, onDeleted }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const shareMail = useShareMail();
  const { shareDocument } = useDocumentActions();
  const deleteWithUndo = useDeleteRecord('correspondence');
  const historyAction = useHistoryAction('correspondence', item.id);
  const original = useRecord('documents', visible ? item.documentId : null).data;
  const isLetter = item.channel === 'letter';

  async function deleteItem() {
    if (await deleteWithUndo(item, isLetter ? 'Letter deleted' : 'E-mail deleted')) {
      onDeleted();
    }
  }

  return (
    <ActionSheet
      visible={visible}
      title={getSubject(item)}
      subtitle={getSenderName(item)}
      onClose={onClose}
      actions={[
        ...listResponseModes(item, user).map(({ mode, label, icon }) => ({
          label,
          icon,
          onPress: () => navigation.push('MailCompose', { parentId: item.id, mode }),
        })),
        isLetter &&
          item.source === 'manual' && {
            label: 'Edit letter',
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('LetterEditor', { id: item.id }),
          },
        {
          label: 'Change links',
          description: 'Contacts, organization and sale',
          icon: 'link-variant',
          onPress: () => navigation.navigate('MailLinks', { id: item.id }),
        },
        { label: 'Share as .eml', icon: 'share-variant-outline', onPress: () => shareMail(item) },
        original?.mimeType === OUTLOOK_MIME_TYPE && {
          label: 'Share the Outlook file',
          icon: 'file-export-outline',
          onPress: () => shareDocument(original),
        },
        historyAction,
        (item.userId === user.id || canDeleteRecord(user, item)) && {
          label: 'Delete',
          icon: 'trash-can-outline',
          destructive: true,
          onPress: deleteItem,
        },
      ]}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '../../../components';
import {
  Badge,
  Banner,
  ConfirmSheet,
  ListRow,
  RowGroup,
  showToast,
  useDisclosure,
} from '../../../design-system';
import { useApiClient } from '../../../sync';
import { formatCount, formatRelativeTime } from '../../../utils/format';
import { useMailboxRefresh } from './useMailboxRefresh';

const INVITATIONS = {
  personal: {
    icon: 'email-sync-outline',
    title: 'Connect my mailbox',
    subtitle:
      'Archive by dragging mail into a folder, and find what you send here in your Sent folder.',
  },
  archive: {
    icon: 'archive-outline',
    title: 'Connect an archive mailbox',
    subtitle: 'Gives everyone an archive address, and brings in replies and bounces.',
  },
};

/** The state of the mailbox of one `kind`, which is undefined until it is connected. */
export function MailboxCard({ kind, mailbox, onChanged }) {
  const navigation = useNavigation();
  const apiClient = useApiClient();
  const checkMailboxes = useMailboxRefresh();
  const confirmation = useDisclosure();
  const openEditor = () => navigation.navigate('MailboxEditor', { kind });

  async function disconnectMailbox() {
    await apiClient.delete(`/mailboxes/${kind}`);
    onChanged();
    showToast({ message: 'Mailbox disconnected' });
  }

  if (!mailbox) {
    return (
      <RowGroup>
        <ListRow
          {...INVITATIONS[kind]}
          tone="primary"
          subtitleLines={5}
          showChevron
          onPress={openEditor}
        />
      </RowGroup>
    );
  }
  return (
    <>
      {mailbox.lastError ? (
        <Banner tone="danger" message={mailbox.lastError} actionLabel="Fix" onAction={openEditor} />
      ) : null}
      <RowGroup>
        <ListRow
          icon={INVITATIONS[kind].icon}
          tone={mailbox.lastError ? 'danger' : 'success'}
          title={mailbox.address}
          subtitle={
            mailbox.lastSyncAt
              ? `Last checked ${formatRelativeTime(mailbox.lastSyncAt)}`
              : 'Not checked yet'
          }
          detail={
            mailbox.skippedCount > 0
              ? `${formatCount(mailbox.skippedCount, 'message')} skipped as too large or unreadable`
              : undefined
          }
          trailing={mailbox.lastError ? <Badge label="Problem" tone="danger" /> : null}
          showChevron
          onPress={openEditor}
        />
        <ListRow icon="refresh" tone="primary" title="Check now" onPress={checkMailboxes} />
        <ListRow
          icon="link-variant-off"
          tone="danger"
          title="Disconnect"
          titleColor="danger"
          onPress={confirmation.open}
        />
      </RowGroup>
      <ConfirmSheet
        visible={confirmation.isOpen}
        title={`Disconnect ${mailbox.address}?`}
        message="Entente forgets the password and stops archiving. Mail that is already archived stays."
        confirmLabel="Disconnect"
        destructive
        onConfirm={() => {
          confirmation.close();
          disconnectMailbox().catch(showErrorToast);
        }}
        onClose={confirmation.close}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '../../../components';
import { Button, ConfirmSheet, useDisclosure } from '../../../design-system';
import { useOutbox, useSessionActions } from '../../../sync';
import { formatCount } from '../../../utils/format';

/** Signs out after a question, which says how many edits would be lost. */
export function SignOutButton() {
  const navigation = useNavigation();
  const { signOut } = useSessionActions();
  const unsyncedCount = useOutbox().length;
  const sheet = useDisclosure();

  function reviewChanges() {
    sheet.close();
    navigation.navigate('PendingChanges');
  }

  const question =
    unsyncedCount > 0
      ? {
          title: `Sign out and lose ${formatCount(unsyncedCount, 'change')}?`,
          message: 'What hasn’t synced exists only on this phone. Signing out deletes it for good.',
          confirmLabel: 'Sign out anyway',
        }
      : {
          title: 'Sign out?',
          message: 'Everything has synced. The saved data and reminders on this phone are removed.',
          confirmLabel: 'Sign out',
        };

  return (
    <>
      <Button title="Sign out" icon="logout" variant="dangerSecondary" onPress={sheet.open} />
      <ConfirmSheet
        {...question}
        visible={sheet.isOpen}
        destructive
        onConfirm={() => signOut().catch(showErrorToast)}
        onClose={sheet.close}
      >
        {unsyncedCount > 0 ? (
          <Button title="Review pending changes" variant="secondary" onPress={reviewChanges} />
        ) : null}
      </ConfirmSheet>
    </>
  );
}

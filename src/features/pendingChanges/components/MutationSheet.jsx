import { useNavigation } from '@react-navigation/native';

import { FieldList, isEmptyValue, showErrorToast } from '../../../components';
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
  Sheet,
  Stack,
  useDisclosure,
} from '../../../design-system';
import { canDiscardMutation, useAccount, useIsReadOnly } from '../../../sync';
import { formatDateTime, joinParts } from '../../../utils/format';
import {
  describeMutationType,
  describeRejection,
  findMissingRecord,
  getEditorRoute,
} from '../describeMutation';
import { RestoreOffer } from './RestoreOffer';

/** Shows what the user entered for a waiting or rejected change, and what they can do about it. */
export function MutationSheet({ mutation, onClose }) {
  const navigation = useNavigation();
  const { entities, outboxResolver } = useAccount();
  const isReadOnly = useIsReadOnly();
  const confirmation = useDisclosure();
  const definition = entities.get(mutation.entity);
  const isRejected = mutation.status === 'rejected';
  const editorRoute = isRejected ? getEditorRoute(mutation, definition) : null;
  const missingRecord = isRejected ? findMissingRecord(mutation, definition) : null;
  const fieldNames = Object.keys(mutation.fields ?? {}).filter(
    (name) => mutation.type === 'update' || !isEmptyValue(mutation.fields[name]),
  );

  async function resolveAndClose(resolveMutation) {
    try {
      await resolveMutation(mutation.key);
      onClose();
    } catch (error) {
      showErrorToast(error);
    }
  }

  function openRoute({ name, params }) {
    onClose();
    navigation.navigate(name, params);
  }

  if (confirmation.isOpen) {
    return (
      <ConfirmSheet
        visible
        destructive
        title="Discard this change?"
        message="It hasn't reached the server, so it can't be brought back."
        confirmLabel="Discard change"
        onConfirm={() => resolveAndClose(outboxResolver.discardMutation)}
        onClose={confirmation.close}
      />
    );
  }

  const actions = (
    <>
      {missingRecord ? (
        <RestoreOffer
          {...missingRecord}
          onRestored={() => resolveAndClose(outboxResolver.retryMutation)}
        />
      ) : null}
      {editorRoute ? (
        <Button
          title="Fix"
          icon="pencil-outline"
          variant={missingRecord ? 'secondary' : 'primary'}
          onPress={() => openRoute(editorRoute)}
        />
      ) : null}
      {mutation.error?.code === 'duplicate_email' ? (
        <Button
          title="Open the existing contact"
          variant="secondary"
          onPress={() =>
            openRoute({ name: 'ContactDetail', params: { id: mutation.error.existingRecordId } })
          }
        />
      ) : null}
      {isRejected ? (
        <Button
          title="Try again"
          variant="secondary"
          onPress={() => resolveAndClose(outboxResolver.retryMutation)}
        />
      ) : null}
      {canDiscardMutation(mutation) ? (
        <Button title="Discard" variant="dangerSecondary" onPress={confirmation.open} />
      ) : null}
    </>
  );

  return (
    <Sheet
      visible
      onClose={onClose}
      title={mutation.title}
      subtitle={joinParts(
        describeMutationType(mutation, definition),
        formatDateTime(mutation.createdAt),
      )}
      footer={isReadOnly ? null : actions}
    >
      <Stack>
        {isRejected ? <Banner tone="danger" message={describeRejection(mutation.error)} /> : null}
        {fieldNames.length > 0 ? (
          <Card>
            <FieldList definition={definition} record={mutation.fields} fieldNames={fieldNames} />
          </Card>
        ) : null}
      </Stack>
    </Sheet>
  );
}

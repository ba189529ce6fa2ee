import { useState } from 'react';

import { getErrorMessage } from '../../../api';
import { FieldList } from '../../../components';
import {
  Button,
  Card,
  Inline,
  SelectionMark,
  Sheet,
  showToast,
  Stack,
  Text,
} from '../../../design-system';
import { describeConflict, useAccount, useCurrentUser, useOutbox, useRecord } from '../../../sync';
import { formatDateTime, getFirstName, joinParts } from '../../../utils/format';

/** Shows both versions of a record that changed on the server, and keeps the chosen one. */
export function ConflictSheet({ conflict, onClose }) {
  const { entities, outboxResolver } = useAccount();
  const { fields, isDelete, editedAt } = describeConflict(useOutbox(), conflict);
  const { currentRecord } = conflict;
  const definition = entities.get(conflict.entity);
  const author = useRecord('users', currentRecord.updatedBy).data;
  const isOwnChange = useCurrentUser().id === currentRecord.updatedBy;
  const [keepsMine, setKeepsMine] = useState(true);

  const title = definition.getTitle(currentRecord);
  const authorName = author ? getFirstName(author.name) : 'Someone';
  const fieldNames = Object.keys(fields);

  function describeCause() {
    if (conflict.isRedirected) {
      return `“${conflict.title}” was merged into “${title}” before your change arrived.`;
    }
    return isOwnChange
      ? `You also changed “${title}” on another device.`
      : `${authorName} changed “${title}” before your change arrived.`;
  }

  async function keepChosenVersion() {
    const keepVersion = keepsMine
      ? outboxResolver.keepLocalVersion
      : outboxResolver.keepServerVersion;
    try {
      await keepVersion(conflict.key);
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'danger' });
    }
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title="Which version do you want to keep?"
      subtitle={describeCause()}
      footer={
        <>
          <Button title={keepsMine ? 'Keep mine' : 'Keep theirs'} onPress={keepChosenVersion} />
          <Button title="Decide later" variant="neutral" onPress={onClose} />
        </>
      }
    >
      <Stack role="radiogroup" aria-label="Version to keep">
        <VersionCard
          title="Mine"
          subtitle={joinParts(isDelete ? 'Deleted' : 'Edited', formatDateTime(editedAt))}
          checked={keepsMine}
          onPress={() => setKeepsMine(true)}
        >
          {isDelete ? (
            <Text variant="captionStrong">Delete this {definition.noun}</Text>
          ) : (
            <FieldList
              definition={definition}
              record={{ ...currentRecord, ...fields }}
              fieldNames={fieldNames}
            />
          )}
        </VersionCard>
        <VersionCard
          title="Theirs"
          subtitle={joinParts(authorName, formatDateTime(currentRecord.updatedAt))}
          checked={!keepsMine}
          onPress={() => setKeepsMine(false)}
        >
          {isDelete ? (
            <Text variant="captionStrong">Keep this {definition.noun}, with their changes</Text>
          ) : (
            <FieldList definition={definition} record={currentRecord} fieldNames={fieldNames} />
          )}
        </VersionCard>
      </Stack>
    </Sheet>
  );
}

function VersionCard({ title, subtitle, checked, onPress, children }) {
  return (
    <Card role="radio" aria-checked={checked} selected={checked} onPress={onPress}>
      <Stack gap="sm">
        <Inline justify="space-between">
          <Stack gap="xxs">
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </Stack>
          <SelectionMark checked={checked} />
        </Inline>
        {children}
      </Stack>
    </Card>
  );
}

import { Fragment } from 'react';

import { FieldValue, isEmptyValue, useAuthorName } from '../../../components';
import { Avatar, IconButton, IconTile, ListRow } from '../../../design-system';
import { useAccount } from '../../../sync';
import { capitalize, formatTime, joinParts } from '../../../utils/format';
import { TRASH_KINDS } from '../kinds';

const AVATAR_SHAPES = { contacts: 'circle', organizations: 'square' };

/** Without `onRestore` the row has no Restore button. */
export function TrashRow({ item, isRestoreDisabled, onPress, onRestore }) {
  const { entity, record } = item;
  const definition = useAccount().entities.get(entity);
  const authorName = useAuthorName(record.updatedBy);
  const title = definition.getTitle(record);
  const summaryFields = TRASH_KINDS[entity].summaryFields.filter(
    (name) => !isEmptyValue(record[name]),
  );

  return (
    <ListRow
      leading={
        AVATAR_SHAPES[entity] ? (
          <Avatar id={record.id} name={title} shape={AVATAR_SHAPES[entity]} />
        ) : (
          <IconTile icon={definition.icon} tone="neutral" />
        )
      }
      title={title}
      subtitle={
        <>
          {capitalize(definition.noun)}
          {summaryFields.map((name) => (
            <Fragment key={name}>
              {' · '}
              <FieldValue definition={definition} record={record} name={name} />
            </Fragment>
          ))}
        </>
      }
      subtitleLines={2}
      detail={joinParts(`Deleted by ${authorName}`, formatTime(record.deletedAt))}
      action={
        onRestore ? (
          <IconButton
            variant="plain"
            icon="restore"
            color="primary"
            label={`Restore ${title}`}
            disabled={isRestoreDisabled}
            onPress={onRestore}
          />
        ) : null
      }
      onPress={onPress}
    />
  );
}

import { Fragment } from 'react';

import { useAccount, useRecord } from '../../sync';
import { formatFieldValue, isEmptyValue } from './formatFieldValue';

/**
 * The value of the field `name` of `record` in the user's words. It belongs inside a Text.
 *
 * @param {import('../../sync/entities').EntityDefinition} props.definition
 */
export function FieldValue({ definition, record, name }) {
  const field = definition.fields[name];
  const value = record[name];

  if (isEmptyValue(value)) {
    return 'None';
  }
  if (field.Component) {
    return <field.Component value={value} record={record} />;
  }
  if (field.entity) {
    return [value].flat().map((id, index) => (
      <Fragment key={id}>
        {index > 0 ? ', ' : null}
        <RecordTitle entity={field.entity} id={id} />
      </Fragment>
    ));
  }
  return formatFieldValue(field, value, record);
}

/** The title of a record on the phone. It belongs inside a Text. */
export function RecordTitle({ entity, id }) {
  const definition = useAccount().entities.get(entity);
  const { data: record, isLoading } = useRecord(entity, id);

  if (record) {
    return definition.getTitle(record);
  }
  return isLoading ? '…' : `A deleted ${definition.noun}`;
}

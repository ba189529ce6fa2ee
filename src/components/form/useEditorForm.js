import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { useRecordWriter } from '../../sync';

/** Returns a react-hook-form form that the yup `schema` validates and casts. */
export function useEditorForm({ schema, ...formOptions }) {
  return useForm({ resolver: yupResolver(schema), ...formOptions });
}

/** Returns `emptyValues`, with each field that `source` has taken from there. */
export function pickFormValues(emptyValues, source) {
  return Object.fromEntries(
    Object.entries(emptyValues).map(([name, emptyValue]) => [name, source?.[name] ?? emptyValue]),
  );
}

/**
 * Returns `saveRecord(values)`, which resolves to the saved record. It creates one when `record`
 * is null, and otherwise sends the changed fields with the updatedAt of `record`.
 */
export function useSaveRecord(entity, record) {
  const writer = useRecordWriter();

  return (values) =>
    record ? writer.updateRecord(entity, record, values) : writer.createRecord(entity, values);
}

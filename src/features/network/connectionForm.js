import { object, string } from 'yup';

import { createTextSchema } from '../../components';
import { isDirectedKind, isKnownKind, listReadings } from './kinds';

// The form is filled in from one end, the subject. Its `reading` is a kind and a direction.
export const CUSTOM_READING = 'custom';
const REVERSED_SUFFIX = ':reversed';

export const connectionSchema = object({
  otherType: string().required(),
  otherId: string().nullable().required('Choose who they are connected to.'),
  reading: string().nullable().required('Choose how they are connected.'),
  customKind: createTextSchema(60).when('reading', {
    is: CUSTOM_READING,
    then: (schema) => schema.required('Say how they are connected.'),
  }),
  note: createTextSchema(2000),
});

function encodeReading(kind, isReversed) {
  return isReversed && isDirectedKind(kind) ? kind + REVERSED_SUFFIX : kind;
}

/** Returns `{kind, isReversed}` as seen from the subject. */
export function decodeReading({ reading, customKind }) {
  return reading === CUSTOM_READING
    ? { kind: customKind, isReversed: false }
    : {
        kind: reading.replace(REVERSED_SUFFIX, ''),
        isReversed: reading.endsWith(REVERSED_SUFFIX),
      };
}

export function listReadingOptions(subjectType, otherType) {
  return [
    ...listReadings(subjectType, otherType).map(({ kind, isReversed, label }) => ({
      value: encodeReading(kind, isReversed),
      label,
    })),
    { value: CUSTOM_READING, label: 'Something else' },
  ];
}

export function createFormValues(subject, connection) {
  if (!connection) {
    return { otherType: subject.type, otherId: null, reading: null, customKind: '', note: '' };
  }
  const { kind, note } = connection;
  const isReversed = connection.toId === subject.id;
  return {
    otherType: isReversed ? connection.fromType : connection.toType,
    otherId: isReversed ? connection.fromId : connection.toId,
    reading: isKnownKind(kind) ? encodeReading(kind, isReversed) : CUSTOM_READING,
    customKind: isKnownKind(kind) ? '' : kind,
    note,
  };
}

/** A symmetric connection keeps its stored direction, so that an edit changes only what was typed. */
export function buildConnectionFields(subject, values, connection) {
  const { kind, isReversed } = decodeReading(values);
  const other = { type: values.otherType, id: values.otherId };
  const isSubjectTo = isDirectedKind(kind) ? isReversed : connection?.toId === subject.id;
  const [from, to] = isSubjectTo ? [other, subject] : [subject, other];
  return {
    fromType: from.type,
    fromId: from.id,
    toType: to.type,
    toId: to.id,
    kind,
    note: values.note,
  };
}

/** `stored` is a connection between the same two records. */
export function isDuplicateConnection(fields, stored) {
  return (
    stored.kind.toLowerCase() === fields.kind.toLowerCase() &&
    (stored.fromId === fields.fromId || !isDirectedKind(fields.kind))
  );
}

import { formatCount, joinParts } from '../../utils/format';

export function countUnmappedFields({ fieldNames, mapping }) {
  return fieldNames.filter((name) => !mapping[name]).length;
}

/** Prefers a template with proposal lines for a sale, and one without for anything else. */
export function findDefaultTemplate(templates, entity) {
  const hasLines = ({ mapping }) => Object.values(mapping).some((name) => name.startsWith('line'));
  return templates.find((template) => hasLines(template) === (entity === 'sale')) ?? templates[0];
}

export function describeTemplate(template) {
  return joinParts(
    formatCount(template.fieldNames.length, 'field'),
    template.shared ? 'Shared' : 'Only you',
  );
}

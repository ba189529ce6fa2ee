import { formatCount, joinParts } from '../../utils/format';

const SHARING_ROLES = ['admin', 'manager', 'marketing'];

export function canShareTemplates(user) {
  return SHARING_ROLES.includes(user.role);
}

export function canEditTemplate(user, template) {
  return !template.shared || canShareTemplates(user);
}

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

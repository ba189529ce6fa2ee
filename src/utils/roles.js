export const ROLE_OPTIONS = [
  {
    value: 'sales',
    label: 'Account manager',
    description: 'Keeps relations and activities, and works on their own sales',
  },
  {
    value: 'manager',
    label: 'Sales lead',
    description: 'Also edits all sales, products, targets and campaigns',
  },
  {
    value: 'marketing',
    label: 'Marketer',
    description: 'Keeps relations, and runs campaigns and shared templates',
  },
  {
    value: 'admin',
    label: 'Administrator',
    description: 'Does everything, and manages users and the workspace',
  },
];

export function getRoleName(role) {
  return ROLE_OPTIONS.find((option) => option.value === role)?.label ?? 'Member';
}

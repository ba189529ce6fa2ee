export const PARTICIPANT_ROLES = [
  { value: 'decision_maker', label: 'Decision maker', description: 'Has the last word' },
  { value: 'budget_holder', label: 'Budget holder', description: 'Pays for it' },
  { value: 'champion', label: 'Champion', description: 'Argues for us on the inside' },
  { value: 'influencer', label: 'Influencer', description: 'Advises those who decide' },
  { value: 'user', label: 'User', description: 'Will work with it' },
  { value: 'blocker', label: 'Blocker', description: 'Argues against it' },
];

export const PARTICIPANT_ROLE_LABELS = Object.fromEntries(
  PARTICIPANT_ROLES.map(({ value, label }) => [value, label]),
);

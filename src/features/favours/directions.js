export const DIRECTIONS = {
  given: { label: 'Given', icon: 'gift-outline', tone: 'primary' },
  received: { label: 'Received', icon: 'hand-heart-outline', tone: 'success' },
};

export const DIRECTION_OPTIONS = Object.entries(DIRECTIONS).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

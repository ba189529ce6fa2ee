export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 16 };

export const radii = { sm: 8, control: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = {
  touchTarget: 44,
  field: 48,
  button: 50,
  avatar: 40,
  row: 62,
  floatingButton: 56,
  /** Bottom padding that lets the last row of a list scroll clear of the floating button. */
  floatingButtonClearance: 88,
};

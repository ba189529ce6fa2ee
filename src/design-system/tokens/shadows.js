export const lightShadows = {
  card: { boxShadow: '0 1px 3px rgba(23, 16, 41, 0.05)' },
  raised: { boxShadow: '0 6px 18px rgba(23, 16, 41, 0.18)' },
  floating: { boxShadow: '0 6px 16px rgba(100, 48, 216, 0.35)' },
};

export const darkShadows = {
  card: {},
  raised: { boxShadow: '0 6px 18px rgba(0, 0, 0, 0.5)' },
  floating: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.5)' },
};

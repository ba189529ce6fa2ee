// Reanimated skips these animations when the system asks for reduced motion.
export const motion = {
  durations: { fast: 160, normal: 240, slow: 320, pulse: 900 },
  pressSpring: { damping: 20, stiffness: 380, mass: 0.6 },
  pressedScale: 0.96,
  disabledOpacity: 0.45,
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = {
  input: 14,
  banner: 16,
  card: 20,
  statusCard: 24,
  sheet: 28,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  input: 52,
  button: 56,
  swipe: 68,
  tile: 44,
} as const;

export const ANIMATION_DURATION_MS = 200;

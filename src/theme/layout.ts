export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screenEdge: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = { bar: 4, field: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 600;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
export const MOTION_DURATION_MS = 200;

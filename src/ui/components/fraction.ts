export function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction));
}

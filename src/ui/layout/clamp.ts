export function clamp(least: number, value: number, most: number): number {
  return Math.max(least, Math.min(value, most));
}

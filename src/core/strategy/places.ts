const UNITS = [100, 10, 1];

/** The digit in the place worth `unit`: the tens digit of 472 is 7. */
export function digitAt(n: number, unit: number): number {
  return Math.floor(n / unit) % 10;
}

/** 402 is 400 and 2. */
export function placeParts(n: number): number[] {
  return UNITS.map((unit) => digitAt(n, unit) * unit).filter((part) => part > 0);
}

/** What the first digit's place is worth: 100 for 472. */
export function leadingUnit(n: number): number {
  return UNITS.find((unit) => n >= unit) ?? 1;
}

export function carries(a: number, b: number): boolean {
  return [1, 10].some((unit) => digitAt(a, unit) + digitAt(b, unit) >= 10);
}

export function borrows(a: number, b: number): boolean {
  return carries(a - b, b);
}

/** How far `n` is below the next multiple of `unit`, or 0 when it is one. */
export function gapTo(n: number, unit: number): number {
  return (unit - (n % unit)) % unit;
}

/** The small, easy step from `n` up to a round number (28, 96, 397, 180), or 0 where none helps. */
export function roundingGap(n: number): number {
  const toHundred = gapTo(n, 100);
  if (n > 100) return toHundred <= 10 || toHundred === 20 ? toHundred : 0;
  if (toHundred <= 5) return toHundred;
  return gapTo(n, 10) <= 2 ? gapTo(n, 10) : 0;
}

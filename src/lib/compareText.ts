/** Orders by code unit, which suits ids and calendar dates and is much faster than a locale's order. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

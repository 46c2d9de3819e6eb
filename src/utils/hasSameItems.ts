/** Compares two arrays by the identity of their items. */
export function hasSameItems<T>(first: readonly T[], second: readonly T[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

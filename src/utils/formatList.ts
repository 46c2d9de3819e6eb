/** Returns "1", "1 and 2" or "1, 2 and 3". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly (string | number)[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

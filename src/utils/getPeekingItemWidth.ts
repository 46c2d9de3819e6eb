/** Returns a width of at least `minWidth` at which a scrolling row ends on half an item. */
export function getPeekingItemWidth(rowWidth: number, minWidth: number): number {
  return rowWidth / (Math.floor(rowWidth / minWidth - 0.5) + 0.5);
}

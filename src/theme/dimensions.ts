/** Height of every screen's header row, in points. */
export const HEADER_HEIGHT = 56;

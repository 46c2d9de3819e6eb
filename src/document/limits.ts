export const MAX_PHOTO_COUNT = 12;
export const MIN_SLIDE_COUNT = 1;
export const MAX_SLIDE_COUNT = 20;
export const MAX_NAME_LENGTH = 60;

/** Shortest side that a resize gesture produces, in slide widths. */
export const MIN_FRAME_SIZE = 0.05;
export const MAX_CROP_SCALE = 8;
export const MAX_WARMTH = 50;
export const MAX_BORDER_WIDTH_PT = 24;
export const MAX_CORNER_RADIUS_PT = 60;
export const MAX_SPACING_PT = 40;
export const MAX_MARGIN_PT = 60;

/** In UTF-16 code units. */
export const MAX_TEXT_LENGTH = 500;
export const MIN_TEXT_SIZE_PT = 12;
export const MAX_TEXT_SIZE_PT = 200;
export const MAX_OUTLINE_WIDTH_PT = 8;

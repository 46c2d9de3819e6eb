export const FORMAT_IDS = ['carousel', 'story', 'portrait', 'square'] as const;
export type FormatId = (typeof FORMAT_IDS)[number];

/** One canvas unit is one slide width: 360 pt, or 1080 export pixels. */
export const SLIDE_WIDTH_PT = 360;
export const SLIDE_WIDTH_PX = 1080;

interface Format {
  label: string;
  ratioLabel: string;
  heightPx: number;
}

export const FORMATS: Record<FormatId, Format> = {
  carousel: { label: 'Carousel', ratioLabel: '4:5', heightPx: 1350 },
  story: { label: 'Story', ratioLabel: '9:16', heightPx: 1920 },
  portrait: { label: 'Portrait', ratioLabel: '3:4', heightPx: 1440 },
  square: { label: 'Square', ratioLabel: '1:1', heightPx: 1080 },
};

/** Returns the slide height in slide widths. */
export function getSlideHeight(format: FormatId): number {
  'worklet';
  return FORMATS[format].heightPx / SLIDE_WIDTH_PX;
}

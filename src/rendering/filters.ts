import type { FilterId, PhotoFrame } from '@/document/schema';

type Adjustment = Pick<PhotoFrame, 'filterId' | 'filterIntensity' | 'warmth'>;

type Rgb = [red: number, green: number, blue: number];

/** A filter at full strength: a saturation change, then a linear map of each channel. */
interface Filter {
  label: string;
  saturation: number;
  /** The output for black and for white. Values outside 0..1 add contrast. */
  blackPoint: Rgb;
  whitePoint: Rgb;
}

export const FILTERS: Record<FilterId, Filter> = {
  soft: {
    label: 'Soft',
    saturation: 0.85,
    blackPoint: [0.15, 0.11, 0.13],
    whitePoint: [1.07, 1.04, 1.05],
  },
  golden: {
    label: 'Golden',
    saturation: 1.1,
    blackPoint: [0.05, 0.015, -0.03],
    whitePoint: [1.11, 1.03, 0.85],
  },
  coast: {
    label: 'Coast',
    saturation: 1.12,
    blackPoint: [-0.05, 0.04, 0.09],
    whitePoint: [1.03, 1.04, 1.06],
  },
  film: {
    label: 'Film',
    saturation: 0.85,
    blackPoint: [0.015, 0.075, 0.06],
    whitePoint: [1.03, 0.97, 0.87],
  },
  vivid: {
    label: 'Vivid',
    saturation: 1.34,
    blackPoint: [-0.08, -0.07, -0.06],
    whitePoint: [1.07, 1.09, 1.1],
  },
  moody: {
    label: 'Moody',
    saturation: 0.8,
    blackPoint: [-0.09, -0.075, -0.04],
    whitePoint: [0.88, 0.88, 0.89],
  },
  fade: {
    label: 'Fade',
    saturation: 0.75,
    blackPoint: [0.2, 0.185, 0.17],
    whitePoint: [0.92, 0.9, 0.87],
  },
  silver: {
    label: 'Silver',
    saturation: 0,
    blackPoint: [-0.08, -0.08, -0.07],
    whitePoint: [1.1, 1.11, 1.13],
  },
};

/** The fraction of a filter's full strength that intensity 100 applies. */
const MAX_FILTER_STRENGTH = 0.6;
/** Rec. 709. */
const LUMA_WEIGHTS: Rgb = [0.2126, 0.7152, 0.0722];
/** Channel gain for one unit of warmth. */
const WARMTH_GAINS: Rgb = [0.0015, 0, -0.002];

export function hasAdjustment({ filterId, filterIntensity, warmth }: Adjustment): boolean {
  'worklet';
  return (filterId !== null && filterIntensity > 0) || warmth !== 0;
}

/** Returns the row-major 4×5 matrix that applies the filter and then warmth. */
export function getColorMatrix({ filterId, filterIntensity, warmth }: Adjustment): number[] {
  'worklet';
  const strength = (MAX_FILTER_STRENGTH * filterIntensity) / 100;
  const colorRows = WARMTH_GAINS.flatMap((warmthGain, channel) => {
    let row = [0, 1, 2, 3, 4].map((column) => Number(column === channel));
    if (filterId !== null) {
      const { saturation, blackPoint, whitePoint } = FILTERS[filterId];
      const range = whitePoint[channel] - blackPoint[channel];
      const weights = LUMA_WEIGHTS.map(
        (luma, column) => range * (luma + (row[column] - luma) * saturation)
      );
      const filterRow = [...weights, 0, blackPoint[channel]];
      row = row.map((value, column) => value + (filterRow[column] - value) * strength);
    }
    return row.map((value) => value * (1 + warmth * warmthGain));
  });
  return [...colorRows, 0, 0, 0, 1, 0];
}

import { createPhotoFrame, createProject } from '@test/builders';
import { getColorDistance, getMismatchRatio, getPixelColor, type Pixels } from '@test/pixels';
import { renderScene } from '@test/renderScene';
import { getSampleSource } from '@test/samplePhotos';
import { colorKit } from 'reanimated-color-picker';
import { FILTER_IDS, type FilterId, type PhotoFrame } from '@/document/schema';
import { FILTERS, getColorMatrix } from '@/rendering/filters';

const SKIN_COLORS = [
  [241, 201, 176],
  [198, 136, 99],
  [107, 68, 48],
];
const SCENE_COLORS = [
  [20, 20, 20],
  [225, 225, 225],
  [70, 130, 200],
  [90, 140, 60],
];

function renderPhoto(overrides: Partial<PhotoFrame>): Promise<Pixels> {
  const photo = createPhotoFrame({ ...getSampleSource('travel-bridge.jpg'), ...overrides });
  return renderScene(createProject({ slideCount: 1, frames: [photo] }));
}

/** Applies the filter at intensity 100. */
function adjustColor(
  [red, green, blue]: number[],
  filterId: FilterId | null,
  warmth = 0
): number[] {
  const matrix = getColorMatrix({ filterId, filterIntensity: 100, warmth });
  return [0, 5, 10].map((row) =>
    Math.round(
      matrix[row] * red + matrix[row + 1] * green + matrix[row + 2] * blue + matrix[row + 4] * 255
    )
  );
}

/** Applies the filter's definition at full strength, without a matrix. */
function applyFullFilter(color: number[], filterId: FilterId): number[] {
  const { saturation, blackPoint, whitePoint } = FILTERS[filterId];
  const luma = 0.2126 * color[0] + 0.7152 * color[1] + 0.0722 * color[2];
  return color.map((value, channel) => {
    const saturated = luma + (value - luma) * saturation;
    return blackPoint[channel] * (255 - saturated) + whitePoint[channel] * saturated;
  });
}

describe('exported pixels', () => {
  let original: Pixels;

  beforeAll(async () => {
    original = await renderPhoto({});
  });

  it('are unchanged at intensity 0 with warmth 0', async () => {
    const filtered = await renderPhoto({ filterId: 'vivid', filterIntensity: 0, warmth: 0 });

    expect(getMismatchRatio(filtered, original, 0)).toBe(0);
  });

  it.each(FILTER_IDS)('receive 60%% of the full %s filter at intensity 100', async (filterId) => {
    const color = getPixelColor(original, 300, 1200);
    const fullColor = applyFullFilter(color, filterId);
    const expected = color.map((value, channel) => 0.4 * value + 0.6 * fullColor[channel]);

    const filtered = await renderPhoto({ filterId, filterIntensity: 100 });

    expect(getColorDistance(getPixelColor(filtered, 300, 1200), expected)).toBeLessThan(1.5);
  });
});

describe('getColorMatrix', () => {
  it.each(FILTER_IDS)('is the identity for %s at intensity 0', (filterId) => {
    expect(getColorMatrix({ filterId, filterIntensity: 0, warmth: 0 })).toEqual([
      1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0,
    ]);
  });

  it.each([
    [50, [138, 128, 115]],
    [-50, [118, 128, 141]],
  ])('shifts gray between blue and amber at warmth %d', (warmth, expected) => {
    expect(adjustColor([128, 128, 128], null, warmth)).toEqual(expected);
  });

  it.each(FILTER_IDS)('shifts the hue of skin by at most 8 degrees for %s', (filterId) => {
    const getHue = ([r, g, b]: number[]): number => colorKit.getHue({ r, g, b });

    const shifts = SKIN_COLORS.map((color) =>
      Math.abs(getHue(adjustColor(color, filterId)) - getHue(color))
    );

    expect(Math.max(...shifts)).toBeLessThanOrEqual(8);
  });

  it.each(FILTER_IDS)('separates %s from every other choice by 12 levels or more', (filterId) => {
    const adjustScene = (id: FilterId | null): number[] =>
      SCENE_COLORS.flatMap((color) => adjustColor(color, id));
    const otherIds = [null, ...FILTER_IDS].filter((id) => id !== filterId);

    const distances = otherIds.map((id) =>
      getColorDistance(adjustScene(id), adjustScene(filterId))
    );

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(12);
  });
});

import { createImage, createModelOutput, fillImageRect, roundBox } from '@test/detection/builders';
import fc from 'fast-check';
import {
  type FaceCandidate,
  getFaceCandidates,
  mergeFaceCandidates,
} from '@/detection/faceCandidates';
import { createInputTensor, decodeModelOutput } from '@/detection/faceModel';
import { halveImage } from '@/detection/pixels';
import { findSalientBox } from '@/detection/saliency';
import { computeHeadBounds } from '@/detection/subjectBox';
import { getDetectionSize, getTiles } from '@/detection/tiles';

describe('getDetectionSize', () => {
  it.each([
    ['a 12 MP photo', 4032, 3024, 1, { width: 320, height: 240 }],
    ['a magnified 12 MP photo', 3024, 4032, 2, { width: 480, height: 640 }],
    ['a panorama', 15_000, 3000, 1, { width: 800, height: 160 }],
    ['a small image', 100, 60, 2, { width: 100, height: 60 }],
    ['a line of pixels', 9000, 1, 1, { width: 1280, height: 1 }],
  ])('scales %s', (_title, width, height, magnification, expectedSize) => {
    expect(getDetectionSize({ width, height }, magnification)).toEqual(expectedSize);
  });
});

describe('getTiles', () => {
  it('centers a small image in one tile', () => {
    expect(getTiles({ width: 160, height: 120 })).toEqual([
      { x: -16, y: -36, width: 192, height: 192 },
    ]);
  });

  it('pads the edges of a larger image', () => {
    const origins = getTiles({ width: 320, height: 240 }).map(({ x, y }) => `${x},${y}`);

    expect(origins).toEqual(['-12,-12', '140,-12', '-12,60', '140,60']);
  });

  it('holds any face of 32 pixels whole in some tile', () => {
    const property = fc.property(fc.nat(1200), fc.nat(1200), (left, rightMargin) => {
      const tiles = getTiles({ width: left + 32 + rightMargin, height: 100 });

      expect(tiles.some(({ x, width }) => x <= left && left + 32 <= x + width)).toBe(true);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('createInputTensor', () => {
  it('pads with black and maps colors to -1..1', () => {
    const image = createImage({ width: 1, height: 1 }, [255, 0, 255]);

    const tensor = createInputTensor(image, { x: -1, y: 0 });

    expect([...tensor.subarray(0, 9)]).toEqual([-1, -1, -1, 1, -1, 1, -1, -1, -1]);
  });

  it('starts at the origin of the tile', () => {
    const image = createImage({ width: 320, height: 240 }, [0, 0, 0]);
    fillImageRect(image, { x: 140, y: 60, width: 1, height: 1 }, [255, 255, 0]);

    const tensor = createInputTensor(image, { x: 140, y: 60 });

    expect([...tensor.subarray(0, 6)]).toEqual([1, 1, -1, -1, -1, -1]);
  });
});

describe('decodeModelOutput', () => {
  it('offsets a box from the center of its anchor', () => {
    const output = createModelOutput([]);
    const anchorIndex = 48 * 10 + 20;
    output.scores[anchorIndex] = 0;
    output.regressors.set([3, -2, 30, 20], anchorIndex * 16);

    expect(decodeModelOutput(output, 0.4)).toEqual([
      { x: 70, y: 30, width: 30, height: 20, score: 0.5 },
    ]);
  });
});

describe('getFaceCandidates', () => {
  const tile = { x: -12, y: -12, width: 192, height: 192 };
  const imageSize = { width: 400, height: 200 };

  it('clips a face to the edge of the photo, where it counts as whole', () => {
    const output = createModelOutput([{ x: 2, y: 62, width: 50, height: 50, score: 0.9 }]);

    expect(getFaceCandidates(output, tile, imageSize)).toMatchObject([
      { x: 0, y: 0.25, width: 0.1, height: 0.25, isPartial: false },
    ]);
  });

  it('marks a face that continues past the tile as partial', () => {
    const output = createModelOutput([{ x: 160, y: 62, width: 50, height: 50, score: 0.9 }]);

    expect(getFaceCandidates(output, tile, imageSize)).toMatchObject([{ isPartial: true }]);
  });

  it('ignores a detection in the padding', () => {
    const output = createModelOutput([{ x: 0, y: 62, width: 10, height: 10, score: 0.9 }]);

    expect(getFaceCandidates(output, tile, imageSize)).toEqual([]);
  });
});

describe('mergeFaceCandidates', () => {
  const face: FaceCandidate = {
    x: 0.2,
    y: 0.2,
    width: 0.2,
    height: 0.2,
    score: 0.8,
    isPartial: false,
  };

  it('averages duplicates by score', () => {
    const boxes = mergeFaceCandidates([
      { ...face, score: 0.9 },
      { ...face, x: 0.25, score: 0.6 },
    ]);

    expect(boxes.map(roundBox)).toEqual([{ x: 0.22, y: 0.2, w: 0.2, h: 0.2 }]);
  });

  it('prefers a whole face to a part of it with a higher score', () => {
    const boxes = mergeFaceCandidates([
      { ...face, width: 0.1, score: 0.99, isPartial: true },
      face,
    ]);

    expect(boxes.map(roundBox)).toEqual([{ x: 0.2, y: 0.2, w: 0.2, h: 0.2 }]);
  });

  it('keeps a partial face that no tile saw whole', () => {
    expect(mergeFaceCandidates([{ ...face, isPartial: true }])).toHaveLength(1);
  });

  it('keeps two faces that overlap a little', () => {
    expect(mergeFaceCandidates([face, { ...face, x: 0.35 }])).toHaveLength(2);
  });

  it('drops a candidate with a low score', () => {
    expect(mergeFaceCandidates([{ ...face, score: 0.59 }])).toEqual([]);
  });

  it('drops a candidate of 2% of the short side', () => {
    expect(mergeFaceCandidates([{ ...face, width: 0.015, height: 0.02 }])).toEqual([]);
  });
});

describe('halveImage', () => {
  it('averages each block of four pixels', () => {
    const image = createImage({ width: 3, height: 2 }, [0, 0, 0]);
    fillImageRect(image, { x: 1, y: 1, width: 2, height: 1 }, [200, 100, 40]);

    const { width, height, data } = halveImage(image);

    expect([width, height, ...data.subarray(0, 3)]).toEqual([1, 1, 50, 25, 10]);
  });
});

describe('findSalientBox', () => {
  function createLandscape(): ReturnType<typeof createImage> {
    const image = createImage({ width: 40, height: 20 }, [120, 180, 240]);
    fillImageRect(image, { x: 0, y: 12, width: 40, height: 8 }, [40, 110, 30]);
    return image;
  }

  it('finds an object that is off center', () => {
    const image = createLandscape();
    fillImageRect(image, { x: 28, y: 8, width: 8, height: 8 }, [230, 30, 30]);

    expect(findSalientBox(image)).toEqual({ x: 0.7, y: 0.4, w: 0.2, h: 0.4 });
  });

  it('excludes a distant outlier from the box', () => {
    const image = createLandscape();
    fillImageRect(image, { x: 28, y: 8, width: 8, height: 8 }, [230, 30, 30]);
    fillImageRect(image, { x: 3, y: 3, width: 1, height: 1 }, [230, 30, 30]);

    expect(findSalientBox(image)).toEqual({ x: 0.7, y: 0.4, w: 0.2, h: 0.4 });
  });

  it('finds nothing in sky and ground', () => {
    expect(findSalientBox(createLandscape())).toBeNull();
  });
});

describe('computeHeadBounds', () => {
  it('joins the faces and adds most padding above them', () => {
    const bounds = computeHeadBounds([
      { x: 0.2, y: 0.3, w: 0.2, h: 0.2 },
      { x: 0.6, y: 0.4, w: 0.2, h: 0.2 },
    ]);

    expect(roundBox(bounds)).toEqual({ x: 0.15, y: 0.18, w: 0.7, h: 0.46 });
  });

  it('stays inside the photo', () => {
    const bounds = computeHeadBounds([{ x: 0, y: 0.1, w: 0.4, h: 0.8 }]);

    expect(roundBox(bounds)).toEqual({ x: 0, y: 0, w: 0.5, h: 1 });
  });
});

import { createLiteRtDetector, createVisionDetector } from '@/native-modules/subjectDetectors';
import type { PhotoDecoder } from '@/services/PhotoDecoder';
import type { SubjectDetector } from '@/services/SubjectDetector';
import type { VisionBox } from '../../modules/subject-detector';

const URI = 'file:///photo.jpg';
const SOURCE = { width: 400, height: 300 };
const BOTTOM_BOX = { x: 0.125, y: 0, width: 0.5, height: 0.25 };
const ANCHOR_COUNT = 48 * 48;

const photoDecoder: PhotoDecoder = {
  getInfo: jest.fn(),
  decodeRegion: jest.fn(async (_uri, _region, { width, height }) => ({
    width,
    height,
    data: new Uint8Array(width * height * 4),
  })),
};

function createDetectorWithResults(
  faces: VisionBox[],
  salientObjects: VisionBox[]
): SubjectDetector {
  return createVisionDetector(
    { detectFaces: async () => faces, detectSalientObjects: async () => salientObjects },
    photoDecoder
  );
}

describe('Vision', () => {
  it('measures a face from the top left corner', async () => {
    const subjects = await createDetectorWithResults([BOTTOM_BOX], []).detectSubjects(URI, SOURCE);

    expect(subjects.faceBoxes).toEqual([{ x: 0.125, y: 0.75, w: 0.5, h: 0.25 }]);
  });

  it('returns the salient region of a photo without faces', async () => {
    const subjects = await createDetectorWithResults([], [BOTTOM_BOX]).detectSubjects(URI, SOURCE);

    expect(subjects.salientBox).toEqual({ x: 0.125, y: 0.75, w: 0.5, h: 0.25 });
  });

  it('returns no subject when Vision finds nothing', async () => {
    const subjects = await createDetectorWithResults([], []).detectSubjects(URI, SOURCE);

    expect(subjects).toEqual({ faceBoxes: [], salientBox: null });
  });

  it.each([
    { source: { width: 4000, height: 3000 }, expected: { width: 1280, height: 960 } },
    { source: { width: 15000, height: 3000 }, expected: { width: 2479, height: 496 } },
    { source: { width: 400, height: 300 }, expected: { width: 400, height: 300 } },
  ])('analyzes $source at $expected', async ({ source, expected }) => {
    await createDetectorWithResults([], []).detectSubjects(URI, source);

    expect(photoDecoder.decodeRegion).toHaveBeenLastCalledWith(
      URI,
      { x: 0, y: 0, ...source },
      expected
    );
  });
});

describe('LiteRT', () => {
  it('finds a face in the output tensors of the native module', async () => {
    const centerAnchorIndex = 24 * 48 + 24;
    const regressors = new Float32Array(ANCHOR_COUNT * 16);
    regressors.set([0, 0, 40, 40], centerAnchorIndex * 16);
    const emptyScores = new Float32Array(ANCHOR_COUNT).fill(-20);
    const faceScores = emptyScores.slice();
    faceScores[centerAnchorIndex] = 20;
    const runFaceModel = jest
      .fn()
      .mockResolvedValueOnce([regressors.buffer, faceScores.buffer])
      .mockResolvedValue([regressors.buffer, emptyScores.buffer]);

    const subjects = await createLiteRtDetector({ runFaceModel }, photoDecoder).detectSubjects(
      URI,
      SOURCE
    );

    expect(subjects.faceBoxes).toHaveLength(1);
  });
});

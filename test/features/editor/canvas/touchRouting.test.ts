import {
  createPhotoFrame,
  createProject,
  createStickerFrame,
  createTextFrame,
} from '@test/builders';
import type { Point } from '@/document/geometry';
import type { Frame } from '@/document/schema';
import { createTapHandler } from '@/features/editor/canvas/gestures/createTapHandler';
import {
  type GestureFeedback,
  hasNewSnap,
} from '@/features/editor/canvas/gestures/gestureFeedback';
import { getRotateHandlePoint } from '@/features/editor/canvas/gestures/handles';
import { chooseOperation } from '@/features/editor/canvas/gestures/operations';
import { createEditor, type Editor } from '@/systems/editor';

const FREE_SIZE = { width: 390, height: 500 };
const GEOMETRY = { x: 200, y: 200, width: 200, height: 100 };
const PHOTO = createPhotoFrame(GEOMETRY);
const WIDE_PHOTO = createPhotoFrame({ x: 600, y: 250, width: 1200, height: 490 });

describe('chooseOperation', () => {
  it.each<[string, Frame, number[][], string]>([
    ['one pointer on the selection', PHOTO, [[200, 200]], 'move'],
    ['one pointer beside the selection', PHOTO, [[40, 400]], 'navigate'],
    ['one pointer near a corner', PHOTO, [[312, 262]], 'resize'],
    ['one pointer on the rotate handle', PHOTO, [[200, 284]], 'rotate'],
    ['one pointer on the edge of a sticker', createStickerFrame(GEOMETRY), [[299, 200]], 'move'],
    ['one pointer on the top edge of text', createTextFrame(GEOMETRY), [[200, 151]], 'move'],
    ['one pointer on a tiny frame', { ...PHOTO, width: 16, height: 16 }, [[202, 202]], 'move'],
    ['one pointer on the visible edge handle of a wide frame', WIDE_PHOTO, [[358, 495]], 'resize'],
    [
      'two pointers on the selection',
      PHOTO,
      [
        [160, 200],
        [240, 200],
      ],
      'pinch',
    ],
    [
      'two pointers beside the selection',
      PHOTO,
      [
        [160, 400],
        [240, 400],
      ],
      'navigate',
    ],
    [
      'two pointers on a frame wider than the view',
      WIDE_PHOTO,
      [
        [160, 200],
        [240, 200],
      ],
      'navigate',
    ],
  ])('routes %s', (_title, frame, coordinates, expectedKind) => {
    const points = coordinates.map(([x, y]) => ({ x, y }));

    expect(chooseOperation(points, frame, 'arrange', FREE_SIZE).kind).toBe(expectedKind);
  });
});

it('keeps the rotate handle in view on a frame that fills the view', () => {
  expect(getRotateHandlePoint(WIDE_PHOTO, FREE_SIZE)).toEqual({ x: 358, y: 461 });
});

describe('hasNewSnap', () => {
  const unsnapped: GestureFeedback = { kind: 'move', guides: [], angle: null };
  const snapped: GestureFeedback = { ...unsnapped, guides: [{ axis: 'x', position: 1 }] };

  it.each([
    ['reaching a guide', true, unsnapped, snapped],
    ['staying on a guide', false, snapped, snapped],
    ['reaching 45°', true, { ...unsnapped, angle: 38 }, { ...unsnapped, angle: 45 }],
    ['turning between steps', false, { ...unsnapped, angle: 20 }, { ...unsnapped, angle: 21 }],
  ])('for %s is %s', (_title, expected, previous, next) => {
    expect(hasNewSnap(previous, next)).toBe(expected);
  });
});

describe('createTapHandler', () => {
  const ON_TEXT = { x: 0.5, y: 0.625 };
  const ON_PHOTOS = { x: 0.5, y: 0.1 };
  const ON_BACKGROUND = { x: 2.5, y: 0.5 };
  const frames = [
    createPhotoFrame({ id: 'back' }),
    createPhotoFrame({ id: 'front', assetRef: 'library://front.jpg' }),
    createPhotoFrame({ id: 'neighbor', assetRef: 'library://neighbor.jpg', x: 1.5 }),
    createTextFrame({ id: 'text' }),
  ];
  const actions = { editFrame: jest.fn(), toggleOverview: jest.fn() };
  let editor: Editor;
  let tapHandler: ReturnType<typeof createTapHandler>;

  /** Taps `count` times in quick succession, then lets the double-tap timeout pass. */
  function tapCanvas(point: Point, count = 1): void {
    for (let index = 0; index < count; index += 1) {
      tapHandler.handleTap({ point, scale: 320 }, actions);
    }
    jest.advanceTimersByTime(400);
  }

  beforeEach(() => {
    jest.useFakeTimers().clearAllMocks();
    editor = createEditor(createProject({ frames }), async () => {});
    tapHandler = createTapHandler(editor);
  });

  afterEach(() => editor.stopAutosave());

  it('selects the front frame without waiting for a second tap', () => {
    tapHandler.handleTap({ point: ON_TEXT, scale: 320 }, actions);

    expect(editor.selectedFrameId$.peek()).toBe('text');
  });

  it('deselects on the background', () => {
    tapCanvas(ON_TEXT);

    tapCanvas(ON_BACKGROUND);

    expect(editor.selectedFrameId$.peek()).toBeNull();
  });

  it('steps through covered frames on repeated taps', () => {
    const selectedIds = [ON_TEXT, ON_TEXT, ON_TEXT, ON_TEXT].map((point) => {
      tapCanvas(point);
      return editor.selectedFrameId$.peek();
    });

    expect(selectedIds).toEqual(['text', 'front', 'back', 'text']);
  });

  it('selects text that lies over the selected photo', () => {
    tapCanvas(ON_PHOTOS);

    tapCanvas(ON_TEXT);

    expect(editor.selectedFrameId$.peek()).toBe('text');
  });

  it('edits a selected frame on a double tap, although it is covered', () => {
    tapCanvas(ON_PHOTOS);
    tapCanvas(ON_PHOTOS);

    tapCanvas(ON_PHOTOS, 2);

    expect(actions.editFrame.mock.calls).toEqual([[expect.objectContaining({ id: 'back' })]]);
  });

  it('toggles the overview on a double tap on the background', () => {
    tapCanvas(ON_BACKGROUND, 2);

    expect(actions.toggleOverview.mock.calls).toEqual([[2]]);
  });

  it('swaps with the tapped photo, even under text', () => {
    editor.selectFrame('neighbor');
    editor.mode$.set('swap');

    tapCanvas(ON_TEXT);

    expect(editor.project$.peek().frames.slice(1, 3)).toMatchObject([
      { id: 'front', assetRef: 'library://neighbor.jpg' },
      { id: 'neighbor', assetRef: 'library://front.jpg' },
    ]);
  });

  it('leaves swap mode on the background', () => {
    editor.selectFrame('neighbor');
    editor.mode$.set('swap');

    tapCanvas(ON_BACKGROUND);

    expect(editor.mode$.peek()).toBe('arrange');
  });

  it.each(['text', 'style', 'replacePhoto'] as const)(
    'closes the %s panel on a tap outside',
    (panelId) => {
      editor.selectFrame('neighbor');
      editor.openPanel(panelId);

      tapCanvas(ON_PHOTOS);

      expect(editor.activePanel$.peek()).toBeNull();
    }
  );

  it('keeps the panel open on a tap on the selection', () => {
    editor.selectFrame('text');
    editor.openPanel('text');

    tapCanvas(ON_TEXT);

    expect(editor.activePanel$.peek()).toBe('text');
  });
});

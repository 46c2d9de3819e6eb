import { createViewportStore } from '@/features/editor/canvas/useViewport';
import {
  type FramingState,
  getNextViewport,
} from '@/features/editor/canvas/viewport/automaticFraming';
import {
  type BoardLayout,
  convertToBoardRect,
  convertToCanvasPoint,
  getVisibleRect,
} from '@/features/editor/canvas/viewport/coordinates';
import {
  fitCrop,
  fitSlide,
  fitText,
  getVisibleSlideIndex,
} from '@/features/editor/canvas/viewport/framing';
import { dragViewport } from '@/features/editor/canvas/viewport/navigation';

const CANVAS_SIZE = { width: 10, height: 1.25 };
/** Its default view has 300 pt for each slide. */
const PHONE: BoardLayout = { freeSize: { width: 365, height: 500 }, canvasSize: CANVAS_SIZE };
const TABLET: BoardLayout = { freeSize: { width: 1180, height: 512 }, canvasSize: CANVAS_SIZE };
const FIRST_SLIDE = fitSlide(0, PHONE);

function createPointers(...xValues: number[]): { x: number; y: number }[] {
  return xValues.map((x) => ({ x, y: 200 }));
}

describe('fitSlide', () => {
  it('shows the start of the next slide on a phone', () => {
    expect(FIRST_SLIDE).toEqual({ x: 16, y: expect.closeTo(70.5), scale: expect.closeTo(300) });
  });

  it('shows four whole slides on a tablet', () => {
    expect(getVisibleRect(fitSlide(0, TABLET), TABLET.freeSize).width).toBeCloseTo(4.22);
  });

  it('shrinks the slide to the height above a panel', () => {
    expect(fitSlide(0, { ...PHONE, freeSize: { width: 365, height: 244 } }).scale).toBe(160);
  });
});

describe('dragViewport', () => {
  it('keeps the canvas point between the pointers while zooming', () => {
    const drag = { from: createPointers(200, 240), to: createPointers(160, 280) };

    const viewport = dragViewport(FIRST_SLIDE, drag, PHONE);

    expect(convertToCanvasPoint(viewport, { x: 220, y: 200 })).toEqual({
      x: expect.closeTo(0.68, 4),
      y: expect.closeTo(0.4317, 4),
    });
  });

  it('zooms out no further than the whole strip', () => {
    const drag = { from: createPointers(0, 360), to: createPointers(179, 181) };

    expect(dragViewport(FIRST_SLIDE, drag, PHONE).scale).toBe(33.3);
  });

  it('resists a drag past the first slide', () => {
    const drag = { from: createPointers(100), to: createPointers(200) };

    expect(dragViewport(FIRST_SLIDE, drag, PHONE).x).toBeCloseTo(46);
  });
});

describe('getVisibleSlideIndex', () => {
  it('returns the middle slide once the preferred one is cut off', () => {
    expect(getVisibleSlideIndex(fitSlide(4, PHONE), PHONE, 3)).toBe(4);
  });

  it('keeps the preferred slide among several whole ones', () => {
    expect(getVisibleSlideIndex(fitSlide(0, TABLET), TABLET, 0)).toBe(0);
  });
});

it('keeps text legible when the keyboard leaves little of a story', () => {
  const layout = {
    freeSize: { width: 365, height: 200 },
    canvasSize: { width: 3, height: 16 / 9 },
  };

  expect(fitText(0, { x: 0.1, y: 1.4, width: 0.8, height: 0.2 }, layout).scale).toBe(220);
});

it('crops a ten-slide frame around the visible slide', () => {
  const viewport = fitCrop(9, { x: 0, y: 0, ...CANVAS_SIZE }, PHONE);

  expect(convertToCanvasPoint(viewport, { x: 365 / 2, y: 0 }).x).toBeCloseTo(7);
});

describe('getNextViewport', () => {
  const selectionBounds = { x: 4.2, y: 0.2, width: 0.5, height: 0.5 };
  const state: FramingState = {
    layout: PHONE,
    focus: 'none',
    selectionBounds,
    scrollRequestCount: 0,
    overviewRequestCount: 0,
  };

  it('shows every slide at an overview request', () => {
    const viewport = getNextViewport(FIRST_SLIDE, 0, state, { ...state, overviewRequestCount: 1 });

    expect(viewport.scale * PHONE.canvasSize.width).toBeCloseTo(PHONE.freeSize.width - 32);
  });

  it('reveals a new selection that is out of view', () => {
    const viewport = getNextViewport(FIRST_SLIDE, 0, { ...state, selectionBounds: null }, state);

    expect(convertToBoardRect(viewport, selectionBounds).x).toBeCloseTo(199);
  });

  it('reveals the selection for a panel that edits it', () => {
    const viewport = getNextViewport(FIRST_SLIDE, 0, state, { ...state, focus: 'selection' });

    expect(convertToBoardRect(viewport, selectionBounds).x).toBeCloseTo(199);
  });

  it('stays on the visible slide for a panel that adds to it', () => {
    expect(getNextViewport(FIRST_SLIDE, 0, state, { ...state, focus: 'slide' }).x).toBe(16);
  });

  it('keeps a visible selection in view when the device is folded', () => {
    const viewport = getNextViewport(fitSlide(3, TABLET), 3, { ...state, layout: TABLET }, state);

    expect(convertToBoardRect(viewport, selectionBounds).x).toBeCloseTo(199);
  });
});

describe('the viewport store', () => {
  const store = createViewportStore();
  const viewport = { x: -400, y: 100, scale: 400 };
  store.setPlacement({ boardOrigin: { x: 10, y: 100 }, layout: PHONE, viewport });

  it.each([
    { area: 'on the canvas', y: 400, expected: { x: 1.5, y: 0.5 } },
    { area: 'above the canvas', y: 150, expected: null },
    { area: 'under a panel', y: 650, expected: null },
  ])('converts a window point $area', ({ y, expected }) => {
    expect(store.convertWindowPoint({ x: 210, y })).toEqual(expected);
  });

  it('locates a slide in the window', () => {
    expect(store.getSlideWindowRect(1)).toEqual({ x: 10, y: 200, width: 400, height: 500 });
  });
});

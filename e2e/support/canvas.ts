import { expect, type Locator, type Page } from '@playwright/test';
import { type Point, type Rect, rotateVector } from '@/document/geometry';
import { addVectors } from '@/document/vectors';
import { ROTATE_HANDLE_OFFSET } from '@/features/editor/canvas/gestures/handles';

const STILL_FRAME_COUNT = 4;

export function getFrameElement(page: Page, frameId: string): Locator {
  return page.getByTestId(`frame-${frameId}`);
}

/** Waits until the slide labels, which move with the view, have stopped. */
export async function waitForViewToRest(page: Page): Promise<void> {
  await page.getByTestId('editor-canvas').evaluate(async (board, stillFrameCount) => {
    const labels = [...board.querySelectorAll('[data-testid^="slide-label-"]')];
    let previous = '';
    for (let stillCount = 0; stillCount < stillFrameCount;) {
      await new Promise(requestAnimationFrame);
      const current = JSON.stringify(labels.map((label) => label.getBoundingClientRect()));
      stillCount = current === previous ? stillCount + 1 : 0;
      previous = current;
    }
  }, STILL_FRAME_COUNT);
}

/** Returns the visible part of a frame's bounds once the view rests, in window points. */
export async function getFrameRect(page: Page, frameId: string): Promise<Rect> {
  await waitForViewToRest(page);
  const rect = await getFrameElement(page, frameId).boundingBox();
  if (!rect) {
    throw new Error(`frameId ${frameId} has no bounding box`);
  }
  return rect;
}

/** Returns the window point at `fraction` of a frame's visible bounds: by default, the middle. */
export async function getFramePoint(
  page: Page,
  frameId: string,
  fraction: Point = { x: 0.5, y: 0.5 }
): Promise<Point> {
  const { x, y, width, height } = await getFrameRect(page, frameId);
  return { x: x + width * fraction.x, y: y + height * fraction.y };
}

export function expectSelected(page: Page, frameId: string): Promise<void> {
  return expect(getFrameElement(page, frameId)).toHaveAccessibleName(/, selected$/);
}

/** Taps a frame, which must be in view and in front at that point. */
export async function selectFrame(page: Page, frameId: string, fraction?: Point): Promise<void> {
  const { x, y } = await getFramePoint(page, frameId, fraction);
  await page.touchscreen.tap(x, y);
  await expectSelected(page, frameId);
}

/** Queues both taps at once, so that a slow machine cannot separate them. */
export async function doubleTapPoint(page: Page, point: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const sendTap = (): Promise<unknown>[] => [
    session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] }),
    session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  ];
  await Promise.all([...sendTap(), ...sendTap()]);
}

export async function doubleTapFrame(page: Page, frameId: string, fraction?: Point): Promise<void> {
  await doubleTapPoint(page, await getFramePoint(page, frameId, fraction));
}

/** Returns two finger positions on opposite sides of `center`. */
export function getFingerPair(center: Point, radius: number, degrees = 0): Point[] {
  return [-radius, radius].map((x) => addVectors(center, rotateVector({ x, y: 0 }, degrees)));
}

/** The frame must be selected and unrotated. */
export async function getRotateHandlePoint(page: Page, frameId: string): Promise<Point> {
  const bottomCenter = await getFramePoint(page, frameId, { x: 0.5, y: 1 });
  return addVectors(bottomCenter, { x: 0, y: ROTATE_HANDLE_OFFSET });
}

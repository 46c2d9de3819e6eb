import type { Locator, Page } from '@playwright/test';
import type { Point } from '@/document/geometry';

const DEFAULT_STEP_COUNT = 8;

export interface TouchGesture {
  /** Moves each finger to its point, one animation frame a step. */
  moveFingers(points: Point[], stepCount?: number): Promise<void>;
  releaseFingers(): Promise<void>;
  /** Ends the gesture as an incoming call does. */
  cancelTouch(): Promise<void>;
}

/** Puts one finger down at each point. */
export async function startTouch(page: Page, startPoints: Point[]): Promise<TouchGesture> {
  const session = await page.context().newCDPSession(page);
  let currentPoints = startPoints;

  async function dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: Point[]
  ): Promise<void> {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  await dispatchTouch('touchStart', startPoints);
  return {
    async moveFingers(points, stepCount = DEFAULT_STEP_COUNT) {
      for (let step = 1; step <= stepCount; step += 1) {
        const stepPoints = currentPoints.map(({ x, y }, index) => ({
          x: x + ((points[index].x - x) * step) / stepCount,
          y: y + ((points[index].y - y) * step) / stepCount,
        }));
        await dispatchTouch('touchMove', stepPoints);
      }
      currentPoints = points;
    },
    releaseFingers: () => dispatchTouch('touchEnd', []),
    cancelTouch: () => dispatchTouch('touchCancel', []),
  };
}

export async function dragFingers(page: Page, from: Point[], to: Point[]): Promise<void> {
  const gesture = await startTouch(page, from);
  await gesture.moveFingers(to);
  await gesture.releaseFingers();
}

/** Waits until the element is at rest, and returns the point at `fraction` of its width. */
export async function getElementPoint(locator: Locator, fraction = 0.5): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box`);
  }
  return { x: box.x + box.width * fraction, y: box.y + box.height / 2 };
}

/** Drags a slider to `fraction` of its width. */
export async function dragSlider(page: Page, name: string, fraction: number): Promise<void> {
  const slider = page.getByRole('slider', { name, exact: true });
  await dragFingers(
    page,
    [await getElementPoint(slider)],
    [await getElementPoint(slider, fraction)]
  );
}

import type { CDPSession, Locator } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

const LONG_PRESS_DURATION_MS = 700;
const FRAME_DURATION_MS = 16;
const MOVE_STEP_COUNT = 12;
const MAX_PINCH_SPAN = 200;

interface Point {
  x: number;
  y: number;
}

async function getCenter(target: Locator | Point): Promise<Point> {
  if ('x' in target) return target;
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not visible, so it has no center to touch`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dispatchTouch(
  session: CDPSession,
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  points: Point[],
): Promise<void> {
  const touchPoints = points.map((point, id) => ({ ...point, id }));
  await session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

async function moveTouches(session: CDPSession, getPoints: (progress: number) => Point[]) {
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    await dispatchTouch(session, 'touchMove', getPoints(step / MOVE_STEP_COUNT));
    await sleep(FRAME_DURATION_MS);
  }
}

/** Presses and holds `source`, `offsetX` from its center. The touch stays down until released. */
export async function startLongPress(source: Locator, offsetX = 0) {
  // A trial tap scrolls the element into view and waits until it is stationary and uncovered.
  await source.tap({ trial: true });
  const page = source.page();
  const session = await page.context().newCDPSession(page);
  const center = await getCenter(source);
  let position = { ...center, x: center.x + offsetX };
  await dispatchTouch(session, 'touchStart', [position]);
  await sleep(LONG_PRESS_DURATION_MS);

  return {
    async moveTo(target: Locator | Point): Promise<void> {
      const start = position;
      const end = await getCenter(target);
      await moveTouches(session, (progress) => [
        { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress },
      ]);
      position = end;
    },
    async release(): Promise<void> {
      await dispatchTouch(session, 'touchEnd', []);
      await session.detach();
    },
  };
}

/** Locates `target` after the long press, so it can be a drop target that the drag reveals. */
export async function longPressAndDrag(source: Locator, target: Locator | Point): Promise<void> {
  const touch = await startLongPress(source);
  await touch.moveTo(target);
  await touch.release();
}

/** Swipes from the center of `target` by `distance`. A pause before the release prevents a fling. */
export async function swipe(target: Locator, distance: Point, pauseMs = 0): Promise<void> {
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const { x, y } = await getCenter(target);
  const getPoints = (progress: number) => [
    { x: x + distance.x * progress, y: y + distance.y * progress },
  ];
  // The first move is sent with the touch, so that a slow machine cannot make it a long press.
  await Promise.all([
    dispatchTouch(session, 'touchStart', getPoints(0)),
    dispatchTouch(session, 'touchMove', getPoints(0.25)),
  ]);
  await moveTouches(session, (progress) => getPoints(0.25 + 0.75 * progress));
  if (pauseMs > 0) await sleep(pauseMs);
  await dispatchTouch(session, 'touchEnd', []);
  await session.detach();
}

/**
 * Pinches horizontally around the center of `target`. A `scale` above 1 zooms in. The app sees a
 * scale closer to 1, because it measures from where the gesture is recognized.
 */
export async function pinch(target: Locator, scale: number): Promise<void> {
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const { x, y } = await getCenter(target);
  const startSpan = MAX_PINCH_SPAN / Math.max(scale, 1);

  function getPoints(progress: number): Point[] {
    const offset = (startSpan * (1 + (scale - 1) * progress)) / 2;
    return [
      { x: x - offset, y },
      { x: x + offset, y },
    ];
  }

  await dispatchTouch(session, 'touchStart', getPoints(0));
  await moveTouches(session, getPoints);
  await dispatchTouch(session, 'touchEnd', []);
  await session.detach();
}

import { clamp } from 'react-native-reanimated';

import type { TasksById } from '../../tasks/taskRules';
import type { DaySpan } from './days';
import { type Size, TASK_ROW_HEIGHT } from './dimensions';
import type { Bar, ChartLayout, Row } from './rows';
import { clipX, type Extent, getSpanExtent, type TimeScale } from './timeScale';

const STUB_LENGTH = 8;
const MIN_SIDE_ENTRY_GAP = 10;
const CORNER_RADIUS = 4;
const HEAD_LENGTH = 4;
const HEAD_HALF_WIDTH = 2;

/** An arrow is `satisfied` once its dependency is done. */
export type ArrowKind = 'satisfied' | 'blocking' | 'critical';

/** From a dependency to the task that waits on it. */
export interface Arrow {
  source: Bar;
  target: Bar;
  kind: ArrowKind;
}

interface Point {
  x: number;
  y: number;
}

interface BarFrame extends Extent {
  centerY: number;
}

export function listArrows(
  layout: ChartLayout,
  tasksById: TasksById,
  criticalTaskIds: ReadonlySet<string>,
): Arrow[] {
  function getKind(sourceId: string, targetId: string): ArrowKind {
    if (tasksById.get(sourceId)?.status === 'done') return 'satisfied';
    return criticalTaskIds.has(sourceId) && criticalTaskIds.has(targetId) ? 'critical' : 'blocking';
  }

  return layout.rows.flatMap((row) => {
    if (row.kind !== 'task' || !row.bar) return [];
    const target = row.bar;
    return row.task.dependsOn.flatMap((taskId) => {
      const source = layout.barsByTaskId.get(taskId);
      return source ? { source, target, kind: getKind(taskId, target.taskId) } : [];
    });
  });
}

/**
 * Keeps the arrows with an end in `mountedRows`. Those that leave one task in the same direction
 * for unmounted rows overlap, so one of them stands for all.
 */
export function listMountedArrows(arrows: readonly Arrow[], mountedRows: readonly Row[]): Arrow[] {
  const mountedKeys = new Set(mountedRows.map(({ key }) => key));
  const exitKeys = new Set<string>();
  return arrows.filter(({ source, target, kind }) => {
    if (mountedKeys.has(target.taskId)) return true;
    if (!mountedKeys.has(source.taskId)) return false;
    const exitKey = [source.taskId, target.top > source.top, kind].join();
    if (exitKeys.has(exitKey)) return false;
    exitKeys.add(exitKey);
    return true;
  });
}

/** Returns the corners of a right-angled route from `source` to the start of `target`. */
export function routeArrow(source: BarFrame, target: BarFrame): Point[] {
  'worklet';
  const start = { x: source.right, y: source.centerY };
  const end = { x: target.left - 1, y: target.centerY };
  const gap = target.left - source.right;
  const direction = Math.sign(end.y - start.y);

  if (gap >= MIN_SIDE_ENTRY_GAP) {
    const x = start.x + Math.min(STUB_LENGTH, gap / 3);
    return [start, { x, y: start.y }, { x, y: end.y }, end];
  }
  const entryX = end.x - MIN_SIDE_ENTRY_GAP;
  if (entryX > source.left + CORNER_RADIUS) {
    // There is no room between the bars, so the arrow comes out from behind the source.
    return [{ x: entryX, y: start.y }, { x: entryX, y: end.y }, end];
  }
  // The target starts too early for that, so the arrow runs back along its row's border.
  const exitX = start.x + STUB_LENGTH;
  const borderY = end.y - (direction * TASK_ROW_HEIGHT) / 2;
  return [
    start,
    { x: exitX, y: start.y },
    { x: exitX, y: borderY },
    { x: entryX, y: borderY },
    { x: entryX, y: end.y },
    end,
  ];
}

function formatPoint(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns the point at which the rounding of `corner` meets the segment to `neighbor`. */
function formatTangentPoint(corner: Point, neighbor: Point): string {
  'worklet';
  return formatPoint(
    corner.x + clamp((neighbor.x - corner.x) / 2, -CORNER_RADIUS, CORNER_RADIUS),
    corner.y + clamp((neighbor.y - corner.y) / 2, -CORNER_RADIUS, CORNER_RADIUS),
  );
}

/** Every route ends pointing right. */
function formatHead({ x, y }: Point): string {
  'worklet';
  const upperCorner = formatPoint(x - HEAD_LENGTH, y - HEAD_HALF_WIDTH);
  const lowerCorner = formatPoint(x - HEAD_LENGTH, y + HEAD_HALF_WIDTH);
  return `L${upperCorner}L${lowerCorner}L${formatPoint(x, y)}`;
}

function formatRoute(points: Point[]): string {
  'worklet';
  const commands = points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    const position = formatPoint(point.x, point.y);
    if (!previous) return `M${position}`;
    if (!next) return `L${position}${formatHead(point)}`;
    return `L${formatTangentPoint(point, previous)}Q${position} ${formatTangentPoint(point, next)}`;
  });
  return commands.join('');
}

interface ArrowViewport extends Size {
  scale: TimeScale;
  scrollY: number;
  /** The span that a dragged task has for now. */
  draft: (DaySpan & { taskId: string }) | null;
}

function getBarFrame(bar: Bar, { scale, scrollY, draft }: ArrowViewport): BarFrame {
  'worklet';
  const { left, right } = getSpanExtent(scale, draft?.taskId === bar.taskId ? draft : bar);
  return { left, right, centerY: bar.top + TASK_ROW_HEIGHT / 2 - scrollY };
}

/** Returns the SVG path data of the `arrows` that cross the viewport, in its coordinates. */
export function buildArrowPath(arrows: readonly Arrow[], viewport: ArrowViewport): string {
  'worklet';
  const { width, height } = viewport;
  let path = '';
  for (const { source, target } of arrows) {
    const points = routeArrow(getBarFrame(source, viewport), getBarFrame(target, viewport));
    const isOutsideWidth = points.every(({ x }) => x < 0) || points.every(({ x }) => x > width);
    const isOutsideHeight = points.every(({ y }) => y < 0) || points.every(({ y }) => y > height);
    if (isOutsideWidth || isOutsideHeight) continue;
    path += formatRoute(
      points.map(({ x, y }) => ({
        x: clipX(x, width),
        y: clamp(y, -TASK_ROW_HEIGHT, height + TASK_ROW_HEIGHT),
      })),
    );
  }
  return path;
}

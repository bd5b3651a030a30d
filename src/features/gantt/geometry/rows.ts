import type { Schemas } from '../../../api/types';
import { compareText } from '../../../lib/compareText';
import { mergePhaseNames } from '../../tasks/phaseOrder';
import { convertToDay, type DaySpan } from './days';
import { GROUP_ROW_HEIGHT, TASK_ROW_HEIGHT } from './dimensions';

type TaskCard = Schemas['TaskCard'];

const WINDOW_STEP = 4 * TASK_ROW_HEIGHT;
const OVERSCAN_HEIGHT = 6 * TASK_ROW_HEIGHT;

/** What a worklet needs to draw or drag a task. `top` is its row's offset in the chart. */
export interface Bar extends DaySpan {
  taskId: string;
  top: number;
}

interface GroupRow {
  kind: 'group';
  key: string;
  top: number;
  label: string;
}

interface TaskRow {
  kind: 'task';
  key: string;
  top: number;
  task: TaskCard;
  /** Null for a task without dates. */
  bar: Bar | null;
}

export type Row = GroupRow | TaskRow;

export interface ChartLayout {
  rows: Row[];
  height: number;
  barsByTaskId: ReadonlyMap<string, Bar>;
  /** From the first start to the last due date. Null if no task has a date. */
  span: DaySpan | null;
}

interface Entry {
  task: TaskCard;
  span: DaySpan | null;
  sortDay: number;
}

/** A task with only one of its two dates spans that day. */
export function getTaskSpan(task: Pick<TaskCard, 'startDate' | 'dueDate'>): DaySpan | null {
  const start = task.startDate ?? task.dueDate;
  const end = task.dueDate ?? task.startDate;
  return start && end ? { startDay: convertToDay(start), endDay: convertToDay(end) } : null;
}

export function createBar(taskId: string, span: DaySpan | null, top: number): Bar | null {
  return span && { startDay: span.startDay, endDay: span.endDay, taskId, top };
}

function compareEntries(first: Entry, second: Entry): number {
  return (
    first.sortDay - second.sortDay ||
    compareText(first.task.title, second.task.title) ||
    compareText(first.task.id, second.task.id)
  );
}

/** Groups `entries`, which are sorted by start: the phases, no phase, then no dates. */
function groupEntries(entries: readonly Entry[], phaseNames: readonly string[]) {
  const entriesByPhase = new Map<string, Entry[]>();
  const unphased: Entry[] = [];
  const undated: Entry[] = [];
  for (const entry of entries) {
    const { phase } = entry.task;
    if (!entry.span) undated.push(entry);
    else if (!phase) unphased.push(entry);
    else if (entriesByPhase.has(phase)) entriesByPhase.get(phase)?.push(entry);
    else entriesByPhase.set(phase, [entry]);
  }
  const hasPhases = unphased.length + undated.length < entries.length;
  return [
    ...mergePhaseNames(phaseNames, [...entriesByPhase.keys()]).map((label) => ({
      key: `phase:${label}`,
      label,
      members: entriesByPhase.get(label) ?? [],
    })),
    { key: 'unphased', label: hasPhases ? 'No phase' : 'Tasks', members: unphased },
    { key: 'undated', label: 'No dates', members: undated },
  ].filter(({ members }) => members.length > 0);
}

function mergeSpans(first: DaySpan, second: DaySpan): DaySpan {
  return {
    startDay: Math.min(first.startDay, second.startDay),
    endDay: Math.max(first.endDay, second.endDay),
  };
}

/** A group's tasks are ordered by start. `sortDaysByTaskId` overrides the start for the order. */
export function buildLayout(
  tasks: readonly TaskCard[],
  phaseNames: readonly string[],
  sortDaysByTaskId?: ReadonlyMap<string, number>,
): ChartLayout {
  const entries = tasks.map((task) => {
    const span = getTaskSpan(task);
    return { task, span, sortDay: span ? (sortDaysByTaskId?.get(task.id) ?? span.startDay) : 0 };
  });
  const rows: Row[] = [];
  const barsByTaskId = new Map<string, Bar>();
  let chartSpan: DaySpan | null = null;
  let top = 0;

  for (const { key, label, members } of groupEntries(entries.sort(compareEntries), phaseNames)) {
    rows.push({ kind: 'group', key, top, label });
    top += GROUP_ROW_HEIGHT;
    for (const { task, span } of members) {
      const bar = createBar(task.id, span, top);
      rows.push({ kind: 'task', key: task.id, top, task, bar });
      top += TASK_ROW_HEIGHT;
      if (!bar) continue;
      barsByTaskId.set(task.id, bar);
      chartSpan = mergeSpans(chartSpan ?? bar, bar);
    }
  }
  return { rows, height: top, barsByTaskId, span: chartSpan };
}

/** Rounds `scrollY` down, so that the mounted rows change once per `WINDOW_STEP` points. */
export function getWindowTop(scrollY: number): number {
  'worklet';
  return Math.floor(scrollY / WINDOW_STEP) * WINDOW_STEP;
}

export function listMountedRows(rows: readonly Row[], windowTop: number, height: number): Row[] {
  const minTop = windowTop - OVERSCAN_HEIGHT;
  const maxTop = windowTop + WINDOW_STEP + height + OVERSCAN_HEIGHT;
  return rows.filter(({ top }) => top >= minTop && top < maxTop);
}

/** Returns the offset of the row above the first task that ends on or after `day`. */
export function findScrollOffset({ rows, height }: ChartLayout, day: number): number {
  const index = rows.findIndex((row) => row.kind === 'task' && row.bar && row.bar.endDay >= day);
  return rows[index - 1]?.top ?? height;
}

import { buildTaskCard } from '../../../../dev/fakeServer/fixtures';
import { indexTasks } from '../../tasks/taskRules';
import { buildArrowPath, listArrows, listMountedArrows, routeArrow } from './arrows';
import { findHandle, getSpanDates, shiftSpan } from './barDrag';
import { convertToDate, convertToDay, formatSpan, getMonthStart, getWeekStart } from './days';
import { DAY_WIDTHS } from './dimensions';
import { buildLayout, findScrollOffset, getWindowTop, listMountedRows } from './rows';
import {
  getCenterWeekStart,
  getDayAt,
  getSpanExtent,
  hasMonthLabel,
  listMountedWeeks,
} from './timeScale';

const MARCH_12 = convertToDay('2027-03-12');

function buildTask(id: string, dayOffset: number | null, overrides = {}) {
  const date = dayOffset === null ? null : convertToDate(MARCH_12 + dayOffset);
  return buildTaskCard({ id, title: id, startDate: date, dueDate: date, ...overrides });
}

function listLabels({ rows }: ReturnType<typeof buildLayout>) {
  return rows.map((row) => (row.kind === 'group' ? `[${row.label}]` : row.task.title)).join(' ');
}

describe('days', () => {
  test.each([
    [0, '2027-03-14'],
    [1, '2027-03-08'],
    [6, '2027-03-13'],
  ])('with first weekday %i, the week of Sunday, March 14 starts on %s', (index, expectedDate) => {
    expect(convertToDate(getWeekStart(MARCH_12 + 2, index))).toBe(expectedDate);
  });

  test('a month starts on its first', () => {
    expect(convertToDate(getMonthStart(MARCH_12 + 0.5))).toBe('2027-03-01');
  });

  test('a one-day span names its day once', () => {
    expect(formatSpan({ startDay: MARCH_12, endDay: MARCH_12 })).toBe('Fri, Mar 12');
  });
});

describe('time scale', () => {
  test('a span includes its last day', () => {
    const scale = { anchorDay: 10, anchorX: 100, dayWidth: 20 };
    expect(getSpanExtent(scale, { startDay: 9, endDay: 11 })).toEqual({ left: 80, right: 140 });
  });

  test('a month whose label is under Today is named on the next free week', () => {
    const mondays = ['03-01', '03-08', '03-15', '03-22', '03-29', '04-05'];
    const labeledMondays = mondays.filter((monday) =>
      hasMonthLabel(convertToDay(`2027-${monday}`), convertToDay('2027-03-05')),
    );
    expect(labeledMondays).toEqual(['03-15', '04-05']);
  });

  test.each([196, 266, 900])('the mounted weeks fill a timeline %i wide', (width) => {
    for (let anchorDay = MARCH_12; anchorDay < MARCH_12 + 14; anchorDay++) {
      for (const dayWidth of [DAY_WIDTHS.week, 17, DAY_WIDTHS.day]) {
        const scale = { anchorDay, anchorX: 0, dayWidth };
        const weeks = listMountedWeeks(getCenterWeekStart(scale, width, 0), width).filter(
          ({ hasDayLabels }) => hasDayLabels || dayWidth === DAY_WIDTHS.week,
        );
        expect(weeks[0]!.startDay).toBeLessThan(anchorDay);
        expect(weeks.at(-1)!.startDay + 7).toBeGreaterThan(getDayAt(scale, width));
      }
    }
  });
});

describe('rows', () => {
  test('groups follow the summary with other phases by start, then no phase and no dates', () => {
    const tasks = [
      buildTask('undated', null),
      buildTask('loose', 0, { phase: '' }),
      buildTask('extra', 0, { phase: 'Extra' }),
      buildTask('late', 5),
      buildTask('soon', 1),
      buildTask('sketch', 9, { phase: 'Design' }),
    ];
    expect(listLabels(buildLayout(tasks, ['Design', 'Unused', 'Build']))).toBe(
      '[Extra] extra [Design] sketch [Build] soon late [No phase] loose [No dates] undated',
    );
  });

  test('a task with only a due date spans that day', () => {
    const { span } = buildLayout([buildTask('task', 0, { startDate: null })], []);
    expect(span).toEqual({ startDay: MARCH_12, endDay: MARCH_12 });
  });

  const longLayout = buildLayout(
    Array.from({ length: 500 }, (_, index) => buildTask(`task ${index}`, index)),
    [],
  );

  test.each([0, 175, 9000, 21_500])('few rows are mounted, and cover offset %i', (scrollY) => {
    const rows = listMountedRows(longLayout.rows, getWindowTop(scrollY), 500);
    expect(rows[0]!.top).toBeLessThanOrEqual(scrollY);
    expect(rows.at(-1)!.top + 44).toBeGreaterThanOrEqual(scrollY + 500);
    expect(rows.length).toBeLessThan(30);
  });

  test('the offset of a day leaves one row above its first task', () => {
    const expectedOffset = longLayout.barsByTaskId.get('task 99')!.top;
    expect(findScrollOffset(longLayout, MARCH_12 + 100)).toBe(expectedOffset);
  });
});

describe('arrows', () => {
  const source = { left: 0, right: 100, centerY: 22 };

  function buildChart(tasks: ReturnType<typeof buildTask>[], criticalTaskIds: string[] = []) {
    const layout = buildLayout(tasks, []);
    return { layout, arrows: listArrows(layout, indexTasks(tasks), new Set(criticalTaskIds)) };
  }

  test('an arrow is satisfied, critical or blocking, and needs two bars', () => {
    const tasks = [
      buildTask('done', 0, { status: 'done' }),
      buildTask('critical', 0),
      buildTask('other', 0),
      buildTask('undated', null),
      buildTask('target', 1, { dependsOn: ['done', 'critical', 'other', 'undated'] }),
    ];
    const { arrows } = buildChart(tasks, ['critical', 'target']);
    expect(arrows.map(({ kind }) => kind)).toEqual(['satisfied', 'critical', 'blocking']);
  });

  test('one arrow stands for all the unmounted dependents of a task', () => {
    const dependents = Array.from({ length: 500 }, (_, index) =>
      buildTask(`dependent ${index}`, 1, { dependsOn: ['source'] }),
    );
    const { layout, arrows } = buildChart([buildTask('source', 0), ...dependents]);
    const headerSourceAndThreeDependents = layout.rows.slice(0, 5);
    expect(listMountedArrows(arrows, headerSourceAndThreeDependents)).toHaveLength(4);
  });

  test.each([
    ['later', 160, { x: 159, y: 66 }],
    ['the next day', 100, { x: 99, y: 66 }],
    ['too early', -40, { x: -41, y: 66 }],
  ])('the route to a task that starts %s has right angles', (_name, left, expectedTip) => {
    const points = routeArrow(source, { left, right: left + 80, centerY: 66 });
    const segments = points.slice(1).map((point, index) => [points[index]!, point] as const);
    expect(segments.every(([from, to]) => from.x === to.x || from.y === to.y)).toBe(true);
    expect(points.at(-1)).toEqual(expectedTip);
  });

  describe('path', () => {
    const { arrows } = buildChart([buildTask('a', 0), buildTask('b', 900, { dependsOn: ['a'] })]);
    const scale = { anchorDay: MARCH_12, anchorX: 0, dayWidth: 22 };
    const viewport = { scale, scrollY: 0, width: 266, height: 500, draft: null };
    const getMaxCoordinate = (path: string) => Math.max(...path.match(/[\d.]+/g)!.map(Number));

    test('stays near the viewport however long the arrow is', () => {
      expect(getMaxCoordinate(buildArrowPath(arrows, viewport))).toBe(274);
    });

    test('follows a dragged bar', () => {
      const draft = { taskId: 'b', startDay: MARCH_12 + 10, endDay: MARCH_12 + 10 };
      expect(getMaxCoordinate(buildArrowPath(arrows, { ...viewport, draft }))).toBe(219);
    });

    test('omits an arrow that is out of view', () => {
      expect(buildArrowPath(arrows, { ...viewport, scrollY: 200 })).toBe('');
    });
  });
});

describe('bar drag', () => {
  test.each([
    [70, null],
    [105, 'start'],
    [150, 'body'],
    [215, 'end'],
  ])('a bar from 100 to 200 held at %i gives the handle %s', (x, expectedHandle) => {
    expect(findHandle({ left: 100, right: 200 }, x)).toBe(expectedHandle);
  });

  test('a narrow bar can be both moved and resized', () => {
    const handles = [80, 95, 125].map((x) => findHandle({ left: 100, right: 105 }, x));
    expect(handles).toEqual(['start', 'body', 'end']);
  });

  test('an end stops at the other end', () => {
    const span = { startDay: 10, endDay: 12 };
    expect(shiftSpan(span, 'start', 9)).toEqual({ startDay: 12, endDay: 12 });
    expect(shiftSpan(span, 'end', -9)).toEqual({ startDay: 10, endDay: 10 });
  });

  test('a task with only a due date gains a start when it grows, not when it moves', () => {
    const task = { startDate: null, dueDate: '2027-03-01' };
    const getStartDate = (endDay: number) =>
      getSpanDates(task, { startDay: MARCH_12, endDay }).startDate;
    expect([getStartDate(MARCH_12), getStartDate(MARCH_12 + 1)]).toEqual([null, '2027-03-12']);
  });
});

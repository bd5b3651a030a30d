import { buildProjectListItem } from '../../../dev/fakeServer/fixtures';
import {
  MAX_PREFETCHED_PROJECT_COUNT,
  MAX_PREFETCHED_TASK_COUNT,
  selectProjectsToPrefetch,
} from './projectPrefetch';

function selectIds(...parameters: Parameters<typeof selectProjectsToPrefetch>) {
  return selectProjectsToPrefetch(...parameters).map((project) => project.id);
}

test('a project with the user’s tasks comes first in a bounded selection', () => {
  const projects = Array.from({ length: 200 }, (_, id) => buildProjectListItem({ id: `${id}` }));

  const ids = selectIds(projects, [{ projectId: '150' }]);

  expect(ids).toHaveLength(MAX_PREFETCHED_PROJECT_COUNT);
  expect(ids.slice(0, 2)).toEqual(['150', '0']);
});

test('a project beyond the task limit is skipped, and a smaller one still fits', () => {
  const projects = [
    buildProjectListItem({ id: 'first', taskCount: MAX_PREFETCHED_TASK_COUNT - 10 }),
    buildProjectListItem({ id: 'large', taskCount: 11 }),
    buildProjectListItem({ id: 'small', taskCount: 10 }),
  ];

  expect(selectIds(projects, [])).toEqual(['first', 'small']);
});

test('an archived project is skipped', () => {
  expect(selectIds([buildProjectListItem({ archived: true })], [])).toEqual([]);
});

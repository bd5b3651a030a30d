import { buildTaskCard } from '../../../../dev/fakeServer/fixtures';
import { collectDescendantIds } from './dependencyGraph';

test('descendants include indirect dependents and nothing else', () => {
  const tasks = [
    buildTaskCard({ id: 'root' }),
    buildTaskCard({ id: 'a', dependsOn: ['root'] }),
    buildTaskCard({ id: 'b', dependsOn: ['a'] }),
    buildTaskCard({ id: 'c', dependsOn: ['b', 'sibling'] }),
    buildTaskCard({ id: 'sibling', dependsOn: ['root'] }),
  ];

  expect(collectDescendantIds('a', tasks)).toEqual(new Set(['b', 'c']));
});

test('a chain of 10,000 tasks is followed to its end', () => {
  const tasks = Array.from({ length: 10_000 }, (_, index) =>
    buildTaskCard({ id: String(index), dependsOn: [String(index - 1)] }),
  );

  expect(collectDescendantIds('0', tasks).size).toBe(9_999);
});

import { buildTaskCard } from '../../../../dev/fakeServer/fixtures';
import { searchCandidates } from '../taskSearch';
import { listCandidates } from './dependencyCandidates';

test('current dependencies come first, done tasks last, and the task itself not at all', () => {
  const tasks = [
    buildTaskCard({ id: 'done', status: 'done', position: 1 }),
    buildTaskCard({ id: 'self', position: 2 }),
    buildTaskCard({ id: 'open', position: 3 }),
    buildTaskCard({ id: 'current', status: 'done', position: 4 }),
  ];

  const candidates = listCandidates(tasks, 'self', ['current']);

  expect(candidates.map(({ task }) => task.id)).toEqual(['current', 'open', 'done']);
});

test.each(['cafe', ' MENU  café ', 'rider’s'])('the query "%s" finds its task', (query) => {
  const menu = buildTaskCard({ id: 'menu', title: "Print the rider's Café menu" });
  const candidates = listCandidates([menu, buildTaskCard()], undefined, []);

  expect(searchCandidates(candidates, query)).toEqual([menu]);
});

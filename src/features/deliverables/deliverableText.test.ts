import { buildDeliverable, buildOutput } from '../../../dev/fakeServer/deliverableFixtures';
import { buildMember } from '../../../dev/fakeServer/fixtures';
import {
  compareDueDates,
  describeDeliverable,
  describeOutput,
  getOutputTitle,
} from './deliverableText';

const members = ['Maya Okafor', 'Tom Lindqvist', 'Priya Nair'].map((displayName) =>
  buildMember({ userId: displayName, displayName }),
);
const assigneeIds = members.map(({ userId }) => userId);

test.each([
  [buildDeliverable(), 'No tasks yet'],
  [buildDeliverable({ assigneeIds, dueDate: '2099-03-30' }), 'Maya, Tom +1 · due Mar 30, 2099'],
  [buildDeliverable({ sendBackNote: '', outputs: [buildOutput()] }), 'Sent back · 1 output'],
  [buildDeliverable({ status: 'submitted', submitterId: 'gone' }), 'A former member submitted it'],
  [buildDeliverable({ status: 'accepted', outputs: [buildOutput()] }), 'timings.csv · 48 KB'],
])('a deliverable is described by its state, case %#', (deliverable, expected) => {
  expect(describeDeliverable(deliverable, members)).toBe(expected);
});

test('a link without a label is titled by its address', () => {
  expect(getOutputTitle(buildOutput({ name: '', url: 'https://example.com/' }))).toBe(
    'example.com',
  );
});

test('a labelled link shows its address', () => {
  const link = buildOutput({ name: 'Docs', url: 'https://example.com/docs', sizeBytes: null });

  expect(describeOutput(link, members)).toBe('example.com/docs');
});

test('deliverables are ordered by due date, with undated ones last', () => {
  const deliverables = [null, '2027-04-02', '2027-03-30'].map((dueDate) =>
    buildDeliverable({ dueDate }),
  );

  const dueDates = deliverables.sort(compareDueDates).map(({ dueDate }) => dueDate);

  expect(dueDates).toEqual(['2027-03-30', '2027-04-02', null]);
});

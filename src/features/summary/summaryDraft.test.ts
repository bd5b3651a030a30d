import { buildPhase, buildSummary } from '../../../dev/fakeServer/summaryFixtures';
import { createDraft, findInvalidKey, getItemError, toSummary } from './summaryDraft';

test('an unedited draft gives back the same summary', () => {
  const phase = { ...buildPhase('Build', 0), startDate: '2027-03-01', endDate: '2027-04-02' };
  const summary = buildSummary({ phases: [phase], deadline: '2027-04-30' });

  expect(toSummary(createDraft(summary))).toEqual(summary);
});

test('pasted line breaks stay in the scope only', () => {
  const draft = createDraft(buildSummary({ title: ' Bike\n Share ', scope: 'First\nSecond\n' }));

  expect(toSummary(draft)).toMatchObject({ title: 'Bike Share', scope: 'First\nSecond' });
});

test('an item without text is left out', () => {
  const draft = createDraft(buildSummary({ phases: ['Build', ' ', 'Pilot'].map(buildPhase) }));

  expect(toSummary(draft).phases).toMatchObject([
    { name: 'Build', order: 0 },
    { name: 'Pilot', order: 1 },
  ]);
});

test.each([
  ['  ', 'Give the project a title.'],
  ['x'.repeat(81), 'Keep the title to 80 characters.'],
  ['🚲'.repeat(80), undefined],
])('the title %j has the error %j', (text, expectedError) => {
  expect(getItemError({ kind: 'title', text, citation: null })).toBe(expectedError);
});

test('an overlong item makes the draft invalid', () => {
  const draft = createDraft(buildSummary({ phases: [buildPhase('x'.repeat(121), 0)] }));

  expect(findInvalidKey(draft)).toBe(draft.keys.phases[0]);
});

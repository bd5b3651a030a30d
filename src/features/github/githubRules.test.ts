import { ApiError } from '../../api/apiError';
import { describeGitHubError, describeIssueProgress, toRepositoryName } from './githubText';
import { buildTreeRows } from './treeRows';

test.each([
  [' My Repo ', 'My-Repo'],
  ['vélo / été', 'velo-ete'],
  ['bikes.io_v2', 'bikes.io_v2'],
])('“%s” is named %s', (text, expectedName) => {
  expect(toRepositoryName(text)).toBe(expectedName);
});

test('the tree lists directories before files and closes a deliverable’s directory', () => {
  const rows = buildTreeRows({
    suggestedName: 'bikes',
    digest: '',
    filePaths: ['README.md', 'apps/rider/README.md', 'docs/plan.md'],
    taskCountsByDirectory: { 'apps/rider': 2 },
  });

  expect(rows.map(({ depth, name, taskCount }) => [depth, name, taskCount])).toEqual([
    [1, 'apps', 0],
    [2, 'rider', 2],
    [1, 'docs', 0],
    [2, 'plan.md', 0],
    [1, 'README.md', 0],
  ]);
});

test('a refusal shows GitHub’s reason', () => {
  const error = new ApiError('github_refused', '', 409, { reason: 'name is reserved' });
  expect(describeGitHubError(error)).toBe('GitHub refused this: name is reserved');
});

test('a rate limit reads as a pause', () => {
  const resumesAt = '2027-03-17T10:00:00Z';
  const progress = { taskCount: 9, issueCount: 4, queuedCount: 5, resumesAt, queueError: null };
  expect(describeIssueProgress(progress)).toEqual({
    title: 'Creating issues… 4 of 9',
    detail: expect.stringMatching(/^Paused by GitHub’s limit until /),
  });
});

import { screen } from '@testing-library/react-native';

import {
  buildIntegrations,
  buildProject,
  device,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderScreen,
  server,
} from '../../../tests/render';
import type { Schemas } from '../../api/types';
import type { ProjectGitHub } from './githubQueries';
import { GitHubScreen } from './GitHubScreen';

const STATUS_PATH = '/projects/{project_id}/github';
const REPOSITORY_PATH = '/projects/{project_id}/github/repository';

const repository: Schemas['RepositoryDetail'] = {
  state: 'linked',
  fullName: 'maya/bikes',
  url: 'https://github.example/maya/bikes',
  isPrivate: true,
  hasWebhook: true,
  pollError: null,
};

function buildGitHub(fields: Partial<ProjectGitHub>): ProjectGitHub {
  const issues = { taskCount: 3, issueCount: 1, queuedCount: 0, resumesAt: null, queueError: null };
  return { login: 'maya', repository: null, issues, ...fields };
}

function renderGitHub(fields: Partial<ProjectGitHub> = {}, projectFields = {}) {
  server.arrange('get', '/projects/{project_id}', buildProject(projectFields));
  server.arrange('get', STATUS_PATH, buildGitHub(fields));
  server.arrange('get', '/projects/{project_id}/github/preview', {
    suggestedName: 'bikes',
    filePaths: ['README.md'],
    taskCountsByDirectory: {},
    digest: 'digest',
  });
  return renderScreen(<GitHubScreen projectId={PROJECT_ID} />);
}

test('a taken name asks for another', async () => {
  await renderGitHub();
  server.arrange('post', REPOSITORY_PATH, refuseWith(409, 'github_name_taken'));

  await pressButton('Create repository');

  expect(screen.getByText('This name is taken. Choose another.')).toBeOnTheScreen();
});

test('Retry continues an interrupted creation under its name', async () => {
  await renderGitHub({
    repository: { ...repository, fullName: 'maya/docks', state: 'incomplete' },
  });
  server.arrange('post', REPOSITORY_PATH, buildGitHub({ repository }));
  server.arrange('get', STATUS_PATH, buildGitHub({ repository }));

  await pressButton('Retry');

  expect(server.getRequests('post', REPOSITORY_PATH)).toMatchObject([{ body: { name: 'docks' } }]);
  expect(screen.getByRole('button', { name: 'Open on GitHub' })).toBeOnTheScreen();
});

test('connecting again resumes an unlinked repository', async () => {
  await renderGitHub({ login: null, repository: { ...repository, state: 'unlinked' } });
  device.authorizationResult = { code: 'code', codeVerifier: 'verifier' };
  server.arrange('post', '/github/connection', undefined);
  server.arrange('post', '/projects/{project_id}/github/relink', buildGitHub({ repository }));
  server.arrange('get', STATUS_PATH, buildGitHub({ repository }));

  await pressButton('Connect GitHub');

  expect(server.getRequests('post', '/projects/{project_id}/github/relink')).toHaveLength(1);
  expect(screen.queryByText('GitHub was disconnected')).not.toBeOnTheScreen();
});

test('a member cannot create the repository', async () => {
  await renderGitHub({}, { ownerId: 'user-sofia' });

  expect(screen.getByText('Only the owner can create the repository.')).toBeOnTheScreen();
});

test('a server without an OAuth app says so', async () => {
  server.arrange('get', '/integrations', buildIntegrations({ github: false }));
  await renderGitHub();

  expect(screen.getByText('GitHub isn’t set up on this server')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildProject, renderScreen } from '../../../tests/render';
import { IssueSheet } from './IssueSheet';

function renderSheet(project = buildProject()) {
  return renderScreen(<IssueSheet project={project} taskId="task-1" onClose={jest.fn()} />);
}

test('the owner can link an existing issue', async () => {
  await renderSheet();

  expect(screen.getByText('Link issue')).toBeOnTheScreen();
});

test('a member can only create an issue', async () => {
  await renderSheet(buildProject({ ownerId: 'user-sofia' }));

  expect(screen.getByText('Create an issue')).toBeOnTheScreen();
  expect(screen.queryByText('Link issue')).toBeNull();
});

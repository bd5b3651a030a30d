import { act, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';

import { renderRoutes } from '../../../tests/render';
import { openTask } from './openTask';

beforeEach(() =>
  renderRoutes(
    {
      _layout: () => <Stack />,
      index: () => null,
      'projects/[projectId]/tasks/[taskId]': () => null,
    },
    '/',
  ),
);

test('a double tap opens a task once', () => {
  act(() => {
    openTask('bikes', 'map');
    openTask('bikes', 'map');
  });

  act(() => router.back());

  expect(screen).toHavePathname('/');
});

test('going back from a related task returns to the first', () => {
  act(() => openTask('bikes', 'map'));
  act(() => openTask('bikes', 'unlock'));

  act(() => router.back());

  expect(screen).toHavePathname('/projects/bikes/tasks/map');
});

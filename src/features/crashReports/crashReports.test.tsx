import { useQuery } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Slot } from 'expo-router';
import { Text } from 'react-native';

import {
  device,
  pressButton,
  refuseWith,
  renderRoutes,
  renderScreen,
  server,
} from '../../../tests/render';
import { api } from '../../api/client';
import { RenderErrorScreen } from './RenderErrorScreen';

const USER_CONTENT = 'Acquire Initech';

describe('an exception during rendering', () => {
  let isBroken;

  function Content() {
    if (isBroken) throw new TypeError(`Cannot render "${USER_CONTENT}"`);
    return <Text>Content</Text>;
  }

  function renderBrokenScreen(services = {}) {
    const layout = { default: () => <Slot />, ErrorBoundary: RenderErrorScreen };
    return renderRoutes({ _layout: layout, index: Content }, '/', { services });
  }

  beforeEach(() => {
    isBroken = true;
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('is reported with its stack and without its message', async () => {
    await renderBrokenScreen();

    expect(device.reportedErrors.map((error) => error.message)).toEqual(['TypeError']);
    expect(device.reportedErrors[0].stack).toContain('at Content');
    expect(device.reportedErrors[0].stack).not.toContain(USER_CONTENT);
  });

  test('can be recovered from, even if the reporter fails', async () => {
    const recordError = jest.fn().mockRejectedValue(new Error('Crashlytics is unavailable'));
    await renderBrokenScreen({ crashReporter: { recordError } });
    isBroken = false;

    await pressButton('Try again');

    expect(recordError).toHaveBeenCalled();
    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});

test('a failed query is reported only if the app caused the failure', async () => {
  function Queries() {
    useQuery({ queryKey: ['refused'], queryFn: () => api.get('/friends') });
    useQuery({ queryKey: ['broken'], queryFn: () => Promise.reject(new RangeError(USER_CONTENT)) });
    return null;
  }
  server.arrange('get', '/friends', refuseWith(500, 'internal_error'));

  await renderScreen(<Queries />);

  expect(device.reportedErrors.map((error) => error.message)).toEqual(['RangeError']);
});

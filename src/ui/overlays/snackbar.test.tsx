import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { UiProvider } from '../UiProvider';
import { ConfirmSheet } from './ConfirmSheet';
import { ModalSheet } from './ModalSheet';
import { showSnackbar } from './snackbarStore';

jest.useFakeTimers();

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => {
  render(<UiProvider scheme="dark">{null}</UiProvider>);
});

test('a snackbar stays for 4 seconds', async () => {
  act(() => showSnackbar({ message: 'Saved' }));
  await advanceTime(3999);
  expect(screen.getByRole('status')).toHaveTextContent('Saved');
  await advanceTime(1);
  expect(screen.queryByRole('status')).toBeNull();
});

test('a new snackbar replaces the current one and gets its own 4 seconds', async () => {
  act(() => showSnackbar({ message: 'First' }));
  await advanceTime(3000);
  act(() => showSnackbar({ message: 'Second' }));
  await advanceTime(3000);
  expect(screen.getByRole('status')).toHaveTextContent('Second');
});

test('a snackbar stays for 20 seconds with a screen reader', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  act(() => showSnackbar({ message: 'Saved' }));
  await advanceTime(19_999);
  expect(screen.getByRole('status')).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.queryByRole('status')).toBeNull();
});

if (Platform.OS === 'android') {
  test('a snackbar stays for the system’s accessibility timeout', async () => {
    jest.mocked(AccessibilityInfo.getRecommendedTimeoutMillis).mockResolvedValueOnce(60_000);
    act(() => showSnackbar({ message: 'Saved' }));
    await advanceTime(59_999);
    expect(screen.getByRole('status')).toBeOnTheScreen();
  });
}

test('pressing the action runs it and hides the snackbar', () => {
  const onPress = jest.fn();
  act(() => showSnackbar({ message: 'Moved to Review', action: { label: 'Undo', onPress } }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('status')).toBeNull();
});

test('both lines are announced to screen readers', () => {
  act(() => showSnackbar({ message: 'This task is locked', detail: 'Finish “Design” first.' }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'This task is locked. Finish “Design” first.',
  );
});

test('opening a sheet hides the snackbar', () => {
  act(() => showSnackbar({ message: 'Task deleted' }));
  screen.rerender(
    <UiProvider scheme="dark">
      <ModalSheet visible title="Assignee" onClose={jest.fn()}>
        {null}
      </ModalSheet>
    </UiProvider>,
  );
  expect(screen.queryByText('Task deleted')).toBeNull();
});

test('opening a confirmation hides the snackbar', () => {
  act(() => showSnackbar({ message: 'Moved to Done' }));
  screen.rerender(
    <UiProvider scheme="dark">
      <ConfirmSheet
        visible
        title="Sign out?"
        message="1 move will be lost."
        confirmLabel="Sign out"
        onConfirm={jest.fn()}
        onClose={jest.fn()}
      />
    </UiProvider>,
  );
  expect(screen.queryByText('Moved to Done')).toBeNull();
});

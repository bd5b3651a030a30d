import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render';
import { AppearancePicker } from './AppearancePicker';

test('the appearance is dark by default', async () => {
  await renderScreen(<AppearancePicker />);

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a stored appearance is restored at launch', async () => {
  await AsyncStorage.setItem('planloom/appearance', 'light');

  await renderScreen(<AppearancePicker />);

  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('a chosen appearance is stored', async () => {
  await renderScreen(<AppearancePicker />);

  fireEvent.press(screen.getByRole('radio', { name: 'System' }));

  expect(await AsyncStorage.getItem('planloom/appearance')).toBe('system');
});

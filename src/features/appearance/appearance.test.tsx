import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderScreen } from '../../../tests/render';
import { AppearanceItem } from './AppearanceItem';

test('the appearance is dark by default', async () => {
  await renderScreen(<AppearanceItem />);

  expect(screen.getByText('Dark')).toBeOnTheScreen();
});

test('a stored appearance is restored at launch', async () => {
  await AsyncStorage.setItem('planloom/appearance', 'light');

  await renderScreen(<AppearanceItem />);

  expect(screen.getByText('Light')).toBeOnTheScreen();
});

test('a chosen appearance is stored', async () => {
  await renderScreen(<AppearanceItem />);

  await pressButton(/Appearance/);
  fireEvent.press(screen.getByRole('radio', { name: 'System' }));

  expect(await AsyncStorage.getItem('planloom/appearance')).toBe('system');
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { advanceTime, renderRoutes } from '../../../tests/render';
import { AppText, ModalSheet, TextField } from '../../ui';
import { AppProviders } from './AppProviders';
import { renderScreenLayout } from './screenLayout';

function FormScreen() {
  const [title, setTitle] = useState('');
  return (
    <ModalSheet visible title="New task" onClose={jest.fn()}>
      <TextField label="Title" value={title} onChangeText={setTitle} />
    </ModalSheet>
  );
}

async function renderForm() {
  const routes = {
    _layout: () => (
      <AppProviders>
        <Stack screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }} />
      </AppProviders>
    ),
    index: FormScreen,
    friends: () => <AppText role="heading">Friends</AppText>,
  };
  await renderRoutes(routes, '/');
}

async function openLink() {
  act(() => router.push('/friends'));
  await advanceTime();
}

test('a screen that opens over a sheet hides it', async () => {
  await renderForm();

  await openLink();

  expect(screen.getByRole('heading', { name: 'Friends' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'New task' })).toBeNull();
});

test('going back shows the sheet with its typed text', async () => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Order signs');
  await openLink();

  act(() => router.back());
  await advanceTime();

  expect(screen.getByDisplayValue('Order signs')).toBeOnTheScreen();
});

test('a hidden sheet does not handle the system back action', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderForm();
  await openLink();

  act(() => {
    const event = { type: 'hardwareBackPress', timeStamp: 0 };
    addListener.mock.calls.findLast(([, handleBackPress]) => handleBackPress(event));
  });
  await advanceTime();

  expect(screen).toHavePathname('/');
});

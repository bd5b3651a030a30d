import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { create } from 'zustand';

import { TabPanel } from './TabPanel';

const useRevision = create(() => ({ revision: 0 }));
const recordRender = jest.fn();

function Content() {
  const [pressCount, setPressCount] = useState(0);
  recordRender(useRevision().revision);
  return <Text onPress={() => setPressCount(pressCount + 1)}>{`Pressed ${pressCount}`}</Text>;
}

function buildPanel(isSelected: boolean) {
  return (
    <TabPanel isSelected={isSelected}>
      <Content />
    </TabPanel>
  );
}

beforeEach(() => recordRender.mockClear());

test('a tab that was never selected does not render', () => {
  render(buildPanel(false));

  expect(recordRender).not.toHaveBeenCalled();
});

test('a tab keeps its state while another is selected', () => {
  render(buildPanel(true));
  fireEvent.press(screen.getByText('Pressed 0'));

  screen.rerender(buildPanel(false));
  screen.rerender(buildPanel(true));

  expect(screen.getByText('Pressed 1')).toBeOnTheScreen();
});

test('a hidden tab renders a change only when it is selected again', () => {
  render(buildPanel(true));
  screen.rerender(buildPanel(false));
  recordRender.mockClear();

  act(() => useRevision.setState({ revision: 7 }));
  expect(recordRender).not.toHaveBeenCalled();
  screen.rerender(buildPanel(true));

  expect(recordRender).toHaveBeenLastCalledWith(7);
});

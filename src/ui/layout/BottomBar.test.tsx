import { fireEvent, render, screen } from '@testing-library/react-native';
import { Activity } from 'react';
import { Text } from 'react-native';

import { BottomBar, BottomBarScope, useFrontmostBottomBarHeight } from './BottomBar';

function TabbedScreen({ mode }: { mode: 'visible' | 'hidden' }) {
  return (
    <BottomBarScope>
      <Text>{`Height ${useFrontmostBottomBarHeight()}`}</Text>
      <Activity mode={mode}>
        <BottomBar testID="bar" />
      </Activity>
    </BottomBarScope>
  );
}

test('a bar counts again when its tab returns, without a new layout event', () => {
  render(<TabbedScreen mode="visible" />);
  fireEvent(screen.getByTestId('bar'), 'layout', { nativeEvent: { layout: { height: 80 } } });

  screen.rerender(<TabbedScreen mode="hidden" />);
  expect(screen.getByText('Height 0')).toBeOnTheScreen();

  screen.rerender(<TabbedScreen mode="visible" />);
  expect(screen.getByText('Height 80')).toBeOnTheScreen();
});

import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { RecyclingList } from './RecyclingList';

const RESIZE_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 90 } } };

// FlashList sets state in an animation frame, which would otherwise run outside act.
jest.useFakeTimers();

function NameList({ names, onCommit }: { names: string[]; onCommit?: () => void }) {
  return (
    <RecyclingList
      data={names}
      renderItem={({ item }) => <Text>{item}</Text>}
      onCommitLayoutEffect={onCommit}
    />
  );
}

function getLastCellLayoutHandler() {
  const cells = screen
    .UNSAFE_getAllByType(View)
    .filter(({ props }) => props.onLayout && props.style?.position === 'absolute');
  return cells.at(-1)!.props.onLayout;
}

test('a layout event that arrives after its row was removed is ignored', () => {
  render(<NameList names={['Maya', 'Tom', 'Priya']} />);
  const sendLayoutEvent = getLastCellLayoutHandler();

  screen.rerender(<NameList names={['Maya']} />);

  expect(() => act(() => sendLayoutEvent(RESIZE_EVENT))).not.toThrow();
});

test('a row that changes its height makes the list measure again', () => {
  const onCommit = jest.fn();
  render(<NameList names={['Maya', 'Tom']} onCommit={onCommit} />);
  onCommit.mockClear();

  act(() => getLastCellLayoutHandler()(RESIZE_EVENT));

  expect(onCommit).toHaveBeenCalled();
});

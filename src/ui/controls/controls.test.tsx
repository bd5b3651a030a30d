import { fireEvent, render, screen } from '@testing-library/react-native';

import { DayStepper } from './DayStepper';
import { MessageInput } from './MessageInput';
import { PressableButton } from './PressableButton';
import { SwitchItem } from './SwitchItem';
import { TextField } from './TextField';

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

describe('PressableButton', () => {
  test('calls onPress without the event', () => {
    const onPress = jest.fn();
    render(<PressableButton label="Save" onPress={onPress} />);
    pressButton('Save');
    expect(onPress.mock.calls).toEqual([[]]);
  });

  test.each(['busy', 'disabled'])('ignores presses while %s', (state) => {
    const onPress = jest.fn();
    render(<PressableButton label="Save" onPress={onPress} {...{ [state]: true }} />);
    pressButton('Save');
    expect(onPress).not.toHaveBeenCalled();
  });

  test('keeps its name while busy', () => {
    render(<PressableButton label="Save" busy onPress={jest.fn()} />);
    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });
});

describe('TextField', () => {
  test('shows the error in place of the hint', () => {
    render(<TextField label="Email" hint="We never share it." error="Enter your email." />);
    expect(screen.getByRole('alert')).toHaveTextContent('Enter your email.');
    expect(screen.queryByText('We never share it.')).toBeNull();
  });

  test('reveals a password on request', () => {
    render(<TextField label="Password" secureTextEntry />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

test('MessageInput cannot send blank text', () => {
  render(<MessageInput placeholder="Comment" value={' \n'} onSend={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('DayStepper stops at its minimum', () => {
  const onChange = jest.fn();
  render(<DayStepper accessibilityLabel="estimate" value={1} max={5} onChange={onChange} />);
  pressButton('Decrease estimate');
  pressButton('Increase estimate');
  expect(onChange.mock.calls).toEqual([[2]]);
});

test('SwitchItem toggles from anywhere on its row', () => {
  const onChange = jest.fn();
  render(<SwitchItem title="Mentions" checked onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Mentions', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { PressableButton } from '../controls/PressableButton';
import { TextField } from '../controls/TextField';
import { UiProvider } from '../UiProvider';
import { ConfirmSheet } from './ConfirmSheet';
import { DateRangeSheet, DateSheet } from './DateSheet';
import { ModalSheet } from './ModalSheet';
import { OptionsSheet } from './OptionsSheet';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(() => [{ firstWeekday: 2 }]),
}));
jest.useFakeTimers();

type SheetProps = { visible: boolean; onClose: () => void };

function SheetOpener({ renderSheet }: { renderSheet: (props: SheetProps) => ReactNode }) {
  const [visible, setVisible] = useState(false);
  return (
    <>
      <PressableButton label="Open" onPress={() => setVisible(true)} />
      {renderSheet({ visible, onClose: () => setVisible(false) })}
    </>
  );
}

function TaskForm(props: SheetProps) {
  const [title, setTitle] = useState('');
  return (
    <ModalSheet {...props} title="New task" isDirty={title !== ''}>
      <TextField label="Title" value={title} onChangeText={setTitle} />
    </ModalSheet>
  );
}

const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', { name }));
const queryHeading = (name: string) => screen.queryByRole('heading', { name });

function openSheet(renderSheet: (props: SheetProps) => ReactNode) {
  render(
    <UiProvider scheme="dark">
      <SheetOpener renderSheet={renderSheet} />
    </UiProvider>,
  );
  pressButton('Open');
}

describe('ModalSheet', () => {
  const openForm = () => openSheet((props) => <TaskForm {...props} />);

  test('hides the screen behind it from screen readers', () => {
    openForm();
    expect(queryHeading('New task')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  test('unmounts its content after the exit animation', () => {
    openForm();
    pressButton('Close');
    act(() => jest.advanceTimersByTime(220));
    expect(screen.queryByText('New task', { includeHiddenElements: true })).toBeNull();
  });

  test('stays open when reopened during the exit animation', () => {
    openForm();
    pressButton('Close');
    pressButton('Open');
    act(() => jest.advanceTimersByTime(1000));
    expect(queryHeading('New task')).toBeOnTheScreen();
  });

  test('closes on the system back action', () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    openForm();
    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
    expect(queryHeading('New task')).toBeNull();
  });

  test('keeps typed text when the user declines to discard it', () => {
    openForm();
    fireEvent.changeText(screen.getByLabelText('Title'), 'Order signs');
    pressButton('Close');
    pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Order signs');
  });

  test('closes a dirty form once the user confirms', () => {
    openForm();
    fireEvent.changeText(screen.getByLabelText('Title'), 'Order signs');
    pressButton('Close');
    pressButton('Discard');
    expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  });
});

test('ConfirmSheet cannot be closed while busy', () => {
  openSheet((props) => (
    <ConfirmSheet {...props} busy title="Delete?" confirmLabel="Delete" onConfirm={jest.fn()} />
  ));
  pressButton('Close');
  expect(queryHeading('Delete?')).toBeOnTheScreen();
});

test('OptionsSheet reports the choice and closes', () => {
  const onChange = jest.fn();
  const options = [
    { value: 'dark', label: 'Dark' },
    { value: 'light', label: 'Light' },
  ];
  openSheet((props) => (
    <OptionsSheet
      {...props}
      title="Appearance"
      options={options}
      value="dark"
      onChange={onChange}
    />
  ));
  fireEvent.press(screen.getByRole('radio', { name: 'Light' }));
  expect(onChange).toHaveBeenCalledWith('light');
  expect(queryHeading('Appearance')).toBeNull();
});

test('OptionsSheet mounts one page of 100 options, and search reaches the last', () => {
  const options = Array.from({ length: 100 }, (_, value) => ({ value, label: `Member ${value}` }));
  openSheet((props) => (
    <OptionsSheet {...props} title="Assignee" options={options} value={0} onChange={jest.fn()} />
  ));
  expect(screen.getAllByRole('radio')).toHaveLength(15);
  fireEvent.changeText(screen.getByLabelText('Search'), '99');
  expect(screen.getByRole('radio')).toHaveAccessibleName('Member 99');
});

describe('DateSheet', () => {
  function openDateSheet(overrides = {}) {
    openSheet((props) => (
      <DateSheet {...props} title="Due" value="2027-03-17" onChange={jest.fn()} {...overrides} />
    ));
  }

  test('reports a day of the next month', () => {
    const onChange = jest.fn();
    openDateSheet({ onChange });
    pressButton('Next month');
    pressButton(/April 23, 2027/);
    expect(onChange).toHaveBeenCalledWith('2027-04-23');
  });

  test('disables days before minDate', () => {
    openDateSheet({ minDate: '2027-03-15' });
    expect(screen.getByRole('button', { name: /March 14/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: /March 15/ })).toBeEnabled();
  });

  test('starts the week on the day that the device uses', () => {
    jest.mocked(getCalendars).mockReturnValueOnce([{ ...getCalendars()[0], firstWeekday: 1 }]);
    openDateSheet();
    expect(screen.getAllByLabelText(/, 2027/)[0]).toHaveAccessibleName('Sunday, February 28, 2027');
  });
});

describe('DateRangeSheet', () => {
  test.each([
    ['two days in order', [10, 19], { start: '2027-03-10', end: '2027-03-19' }],
    ['two days in reverse', [19, 10], { start: '2027-03-10', end: '2027-03-19' }],
    ['one day', [10], { start: '2027-03-10', end: '2027-03-10' }],
    ['a third day', [10, 19, 22], { start: '2027-03-22', end: '2027-03-22' }],
  ])('saves the range after pressing %s', (_, days, expected) => {
    const onChange = jest.fn();
    openSheet((props) => (
      <DateRangeSheet
        {...props}
        title="Dates"
        today="2027-03-17"
        value={null}
        onChange={onChange}
      />
    ));
    days.forEach((day) => pressButton(new RegExp(`March ${day},`)));
    pressButton('Save');
    expect(onChange).toHaveBeenCalledWith(expected);
  });

  test('names the year of a date outside the current year', () => {
    const value = { start: '2027-12-20', end: '2028-01-07' };
    openSheet((props) => (
      <DateRangeSheet
        {...props}
        title="Dates"
        today="2027-03-17"
        value={value}
        onChange={jest.fn()}
      />
    ));

    expect(screen.getByText('Mon, Dec 20 – Fri, Jan 7, 2028')).toBeOnTheScreen();
  });
});

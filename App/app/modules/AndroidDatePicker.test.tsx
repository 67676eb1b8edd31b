import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { act, render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date(2026, 2, 1, 9, 30);
const SELECTED_DATE = new Date(2026, 2, 5, 9, 30);
const SELECTED_TIME = new Date(2026, 2, 5, 17, 45);
const onConfirm = jest.fn();
const onCancel = jest.fn();

function buildPicker(mode) {
  return (
    <AndroidDatePicker
      title="Due"
      mode={mode}
      initialDate={new Date(INITIAL_DATE)}
      onConfirm={date => onConfirm(date)}
      onCancel={() => onCancel()}
    />
  );
}

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];
const selectValue = date =>
  act(() => getDialogOptions().onValueChange({}, date));

beforeEach(() => jest.clearAllMocks());

test('opens the date dialog at initialDate', () => {
  render(buildPicker('date'));

  expect(getDialogOptions()).toMatchObject({
    mode: 'date',
    value: INITIAL_DATE,
  });
});

test('confirms after the date dialog in date mode', () => {
  render(buildPicker('date'));

  selectValue(SELECTED_DATE);

  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

test('opens the time dialog on the selected date in datetime mode', () => {
  render(buildPicker('datetime'));

  selectValue(SELECTED_DATE);

  expect(getDialogOptions()).toMatchObject({
    mode: 'time',
    value: SELECTED_DATE,
  });
});

test('confirms only after the time dialog in datetime mode', () => {
  render(buildPicker('datetime'));

  selectValue(SELECTED_DATE);
  selectValue(SELECTED_TIME);

  expect(onConfirm.mock.calls).toEqual([[SELECTED_TIME]]);
});

test.each(['onDismiss', 'onError'])('cancels on %s', callbackName => {
  render(buildPicker('datetime'));

  getDialogOptions()[callbackName]();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog when its parent renders again', () => {
  render(buildPicker('date'));

  screen.rerender(buildPicker('date'));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount without calling onCancel', () => {
  render(buildPicker('date'));

  screen.unmount();
  getDialogOptions().onDismiss();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  expect(onCancel).not.toHaveBeenCalled();
});

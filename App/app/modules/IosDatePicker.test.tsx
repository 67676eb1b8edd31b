import { PaperProvider } from 'react-native-paper';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { darkTheme } from '@app/theme';

import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.useFakeTimers();

function renderPicker(mode) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <PaperProvider theme={darkTheme}>
      <IosDatePicker
        title="Due"
        mode={mode}
        initialDate={new Date(2026, 2, 1, 9, 30, 12)}
        {...callbacks}
      />
    </PaperProvider>,
  );
  return { ...callbacks, picker: screen.UNSAFE_getByType('DateTimePicker') };
}

test.each([
  ['date', 'inline'],
  ['datetime', 'spinner'],
])('displays %s mode as a themed %s picker', (mode, display) => {
  const { picker } = renderPicker(mode);

  expect(picker.props).toMatchObject({ mode, display, themeVariant: 'dark' });
});

test('confirms the selected date on Done', () => {
  const { picker, onConfirm } = renderPicker('datetime');

  fireEvent(picker, 'valueChange', {}, new Date(2026, 2, 5, 17, 45));
  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm.mock.calls).toEqual([[new Date(2026, 2, 5, 17, 45)]]);
});

test('drops the seconds of an unchanged initialDate', () => {
  const { onConfirm } = renderPicker('datetime');

  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2026, 2, 1, 9, 30));
});

test('discards the selected date on Cancel', () => {
  const { picker, onConfirm, onCancel } = renderPicker('date');

  fireEvent(picker, 'valueChange', {}, new Date(2026, 2, 5));
  fireEvent.press(screen.getByText('Cancel'));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

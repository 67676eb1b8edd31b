import { PaperProvider } from 'react-native-paper';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { lightTheme } from '@app/theme';

import { fakeViews } from './fakeViews';

jest.useFakeTimers();

function submitText(mode, text) {
  const onConfirm = jest.fn();
  render(
    <PaperProvider theme={lightTheme}>
      <fakeViews.DatePicker
        title="Due"
        mode={mode}
        initialDate={new Date(2026, 2, 1, 9, 30)}
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />
    </PaperProvider>,
  );
  fireEvent.changeText(screen.getByLabelText('Due'), text);
  fireEvent.press(screen.getByText('OK'));
  return onConfirm;
}

test('parses a date and time in the local time zone', () => {
  const onConfirm = submitText('datetime', '2026-03-05 17:45');

  expect(onConfirm).toHaveBeenCalledWith(new Date(2026, 2, 5, 17, 45));
});

test('keeps the time of day of initialDate in date mode', () => {
  const onConfirm = submitText('date', '2026-03-05');

  expect(onConfirm).toHaveBeenCalledWith(new Date(2026, 2, 5, 9, 30));
});

test('rejects a date that does not exist', () => {
  const onConfirm = submitText('date', '2026-02-30');

  expect(
    screen.getByText('Enter a valid date as YYYY-MM-DD'),
  ).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});

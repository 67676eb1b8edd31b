import { ThemeProvider } from 'react-native-paper';
import { Text } from 'react-native-svg';

import { render, screen } from '@testing-library/react-native';

import { lightTheme } from '@app/theme';

import { TrackDiagram } from './TrackDiagram';

const ORIGIN = { lat: 0, lng: 10 };
const DESTINATION = { lat: 0, lng: 11 };

function renderDiagram(path, violations = []) {
  render(
    <ThemeProvider theme={lightTheme}>
      <TrackDiagram track={{ path, violations }} width={356} height={240} />
    </ThemeProvider>,
  );
}

function getMarkerIds() {
  return screen.getAllByTestId(/-marker$/).map(({ props }) => props.testID);
}

test('marks both ends of a path', () => {
  renderDiagram([ORIGIN, DESTINATION]);

  expect(getMarkerIds()).toEqual(['start-marker', 'end-marker']);
});

test('marks only the end of a stationary path', () => {
  renderDiagram([ORIGIN, ORIGIN]);

  expect(getMarkerIds()).toEqual(['end-marker']);
});

test('marks a violation when the path is empty', () => {
  renderDiagram([], [{ id: 'event-1', ...ORIGIN }]);

  expect(getMarkerIds()).toEqual(['violation-marker']);
});

test.each([
  ['100 m', [ORIGIN]],
  ['20 km', [ORIGIN, DESTINATION]],
])('labels the scale bar with the round distance %s', (expectedLabel, path) => {
  renderDiagram(path);

  expect(screen.UNSAFE_getByType(Text).props.children).toBe(expectedLabel);
});

test('describes the track to screen readers', () => {
  renderDiagram([ORIGIN, DESTINATION], [{ id: 'event-1', ...ORIGIN }]);

  expect(
    screen.getByLabelText('Map with 2 positions and 1 violation'),
  ).toBeOnTheScreen();
});

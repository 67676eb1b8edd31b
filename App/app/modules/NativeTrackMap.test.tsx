import { ThemeProvider } from 'react-native-paper';

import { render, screen } from '@testing-library/react-native';

import { darkTheme, lightTheme } from '@app/theme';

import { NativeTrackMap } from './NativeTrackMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const TRACK = {
  path: [
    { lat: 45, lng: 13 },
    { lat: 46, lng: 15 },
  ],
  violations: [{ id: 'event-1', lat: 45.5, lng: 14 }],
};

function buildMap(track = TRACK, theme = lightTheme) {
  return (
    <ThemeProvider theme={theme}>
      <NativeTrackMap track={track} width={356} height={240} />
    </ThemeProvider>
  );
}

const getMapView = () => screen.UNSAFE_getByType('MapView');

test('draws the path as a polyline', () => {
  render(buildMap());

  expect(screen.UNSAFE_getByType('Polyline').props.coordinates).toEqual([
    { latitude: 45, longitude: 13 },
    { latitude: 46, longitude: 15 },
  ]);
});

test('marks the start, the end and each violation', () => {
  render(buildMap());

  const markers = screen.UNSAFE_getAllByType('Marker');
  expect(markers.map(({ props }) => props.coordinate)).toEqual([
    { latitude: 45, longitude: 13 },
    { latitude: 46, longitude: 15 },
    { latitude: 45.5, longitude: 14 },
  ]);
});

test('disables gestures and the user location', () => {
  render(buildMap());

  expect(getMapView().props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
    rotateEnabled: false,
    pitchEnabled: false,
    showsUserLocation: false,
  });
});

test('moves the region when the track changes', () => {
  render(buildMap());

  screen.rerender(buildMap({ path: [{ lat: 52, lng: 4 }], violations: [] }));

  expect(getMapView().props.region).toMatchObject({
    latitude: expect.closeTo(52),
    longitude: 4,
  });
});

test('recreates the map in dark style when the theme changes', () => {
  render(buildMap());
  const lightMapView = getMapView();

  screen.rerender(buildMap(TRACK, darkTheme));

  expect(getMapView()).not.toBe(lightMapView);
  expect(getMapView().props.userInterfaceStyle).toBe('dark');
});

import { screen, waitFor } from '@testing-library/react-native';

import {
  scanCycleCompleted,
  selectSightings,
} from '@app/features/scanning/slice';
import * as tagRowModule from '@app/features/tags/list/TagRow';

import { createFakeScenario } from '../../../../../test/support/app/createFakeScenario';
import { renderApp } from '../../../../../test/support/app/renderApp';
import {
  fillField,
  openTab,
  pressButton,
  pressText,
} from '../../../../../test/support/app/userActions';

async function renderTwoTags() {
  const { phoneOptions, registerTag } = createFakeScenario();
  registerTag('Vaccines', { batteryPct: 0, distanceM: 48 });
  registerTag('Tulips');
  const phone = await renderApp(phoneOptions);
  await screen.findByText('2 tags');
  return phone;
}

test('shows a battery of 0 %', async () => {
  await renderTwoTags();

  expect(screen.getByLabelText('Battery 0 %')).toHaveTextContent('0 %');
});

test('labels a weak signal', async () => {
  await renderTwoTags();

  expect(screen.getByRole('button', { name: /Vaccines/ })).toHaveTextContent(
    /weak/,
  );
});

test('applies a filter and says how many tags match', async () => {
  await renderTwoTags();

  await pressButton('Filters');
  await pressText('Battery below 20 %');
  await pressButton('Show 1 tag');

  expect(await screen.findByText('1 of 2 tags')).toBeVisible();
  expect(screen.queryByText('Tulips')).toBeNull();
});

test('offers to clear a search that matches no tag', async () => {
  await renderTwoTags();
  await fillField('Search by name or device ID', 'cheese');

  await pressButton('Clear filters');

  expect(await screen.findByText('2 tags')).toBeVisible();
});

test('renders again only the row whose content changed', async () => {
  const renderSpy = jest.spyOn(tagRowModule, 'TagRow');
  const phone = await renderTwoTags();
  const sightings = selectSightings(phone.getState()).map(sighting => ({
    ...sighting,
    batteryPct: 0,
  }));
  renderSpy.mockClear();

  phone.dispatch(
    scanCycleCompleted({ sightings, nowMs: Date.now(), isScanFailing: false }),
  );
  await waitFor(() => expect(screen.getAllByText('0 %')).toHaveLength(2));

  expect(renderSpy.mock.calls.map(([props]) => props.item.title)).toEqual([
    'Tulips',
  ]);
});

test('shows the battery notice only until it is dismissed', async () => {
  const phone = await renderTwoTags();

  await pressButton('Got it');
  await phone.restart();
  await screen.findByText('2 tags');

  expect(screen.queryByText('Continuous scanning uses battery')).toBeNull();
});

test('keeps updating after being left and reopened ten times', async () => {
  const { phoneOptions, addFakeTag } = createFakeScenario();
  await renderApp(phoneOptions);
  for (let visitCount = 0; visitCount < 10; visitCount++) {
    await openTab('Settings');
    await openTab('Nearby');
  }

  addFakeTag();

  expect(await screen.findByText('A4C138000001')).toBeVisible();
});

test.each([
  ['PoweredOff', 'Bluetooth is off'],
  ['Unsupported', "Bluetooth isn't available"],
  ['Unauthorized', 'Bluetooth access is needed'],
])(
  'replaces the list with a card when Bluetooth is %s',
  async (state, title) => {
    const phone = await renderTwoTags();

    phone.services.bleCentral.setState(state);

    expect(await screen.findByText(title)).toBeVisible();
    expect(screen.queryByText('Tulips')).toBeNull();
  },
);

test('leads to the location settings when location is off on Android 10', async () => {
  const phone = await renderApp({
    ...createFakeScenario().phoneOptions,
    os: 'android',
    androidApiLevel: 29,
    prepareServices: ({ location }) => location.setPosition(null),
  });
  await screen.findByText('Location is switched off');

  await pressButton('Open settings');

  expect(phone.services.systemSettings.openedPages).toEqual(['location']);
});

test('offers to turn scanning on after it was turned off in Settings', async () => {
  await renderTwoTags();
  await openTab('Settings');
  await pressText('Scan for tags');
  await openTab('Nearby');

  await pressButton('Turn on scanning');

  expect(await screen.findByText('2 tags')).toBeVisible();
});

test('reads out all registered tags that the filter shows', async () => {
  await renderTwoTags();
  await fillField('Search by name or device ID', 'tulips');

  await pressButton('Read out all (1)');

  expect(await screen.findByText('1 of 1 tag read')).toBeVisible();
  expect(screen.getByRole('button', { name: /Tulips/ })).toHaveTextContent(
    /No new readings/,
  );
});

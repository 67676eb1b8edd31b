import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { VictoryLine } from 'victory-native';

import { createScenario } from '../support/app/createScenario';
import { openTagDetail } from '../support/app/openTagDetail';
import { renderApp } from '../support/app/renderApp';
import {
  fillField,
  openTab,
  pressButton,
  pressText,
} from '../support/app/userActions';
import { buildEvent, uploadEvents } from '../support/server/apiFixtures';

/** A manager opens a tag that is out of range, from All tags. */
async function openOutOfRangeTag(events = []) {
  const { serverUrl, manager, registerTag } = await createScenario();
  const { tag } = await registerTag('Vaccines pallet 7');
  for (let index = 0; index < events.length; index += 1000) {
    await uploadEvents(manager, tag, events.slice(index, index + 1000));
  }
  await renderApp({ serverUrl, session: manager });
  await openTab('All tags');
  await pressText('Vaccines pallet 7');
  return tag;
}

async function pickDate(title, text) {
  await fillField(title, text);
  await pressButton('OK');
}

test('says why the actions are unavailable for a tag out of range', async () => {
  await openOutOfRangeTag();

  expect(await screen.findByText(/^Out of range/)).toBeVisible();
  expect(
    screen.getAllByRole('button', {
      name: /^(Read out|Configure|Calibrate)$/,
      disabled: true,
    }),
  ).toHaveLength(3);
});

test('filters the timeline by date', async () => {
  await openOutOfRangeTag([
    buildEvent(1, 4.1, { occurredAt: '2024-06-05T12:00:00Z' }),
    buildEvent(2, 4.2, { occurredAt: '2024-06-10T12:00:00Z' }),
  ]);
  await screen.findByText('Temperature 4.1 °C');

  await pressButton('From any date');
  await pickDate('First day', '2024-06-08');

  expect(await screen.findByText('Temperature 4.2 °C')).toBeVisible();
  expect(screen.queryByText('Temperature 4.1 °C')).toBeNull();
});

test('hides ordinary readings', async () => {
  await openOutOfRangeTag([buildEvent(1, 4.1), buildEvent(2, 9.2)]);
  await screen.findByText('Temperature 4.1 °C');

  await pressText('Hide ordinary readings');

  expect(await screen.findByRole('button', { name: /9\.2 °C/ })).toBeVisible();
  expect(screen.queryByText('Temperature 4.1 °C')).toBeNull();
});

test("lists one sensor's events with their thresholds", async () => {
  await openOutOfRangeTag([
    buildEvent(1, 4.1),
    buildEvent(2, 60, { sensor: 'humidityPct' }),
  ]);

  await pressText('Events');

  expect(await screen.findByText(/^Limits: 2 to 8 °C/)).toBeVisible();
  expect(screen.queryByText('Humidity 60 %')).toBeNull();
});

test('charts one reading of 9.2 among thousands near 5', async () => {
  const startMs = Date.parse('2024-06-10T08:00:00Z');
  await openOutOfRangeTag(
    Array.from({ length: 2000 }, (_, index) =>
      buildEvent(index, index === 777 ? 9.2 : 5, {
        occurredAt: new Date(startMs + index * 5000).toISOString(),
      }),
    ),
  );

  fireEvent.press((await screen.findAllByText('Temperature 5 °C'))[0]);

  await waitFor(() => {
    const lines = screen.UNSAFE_getAllByType(VictoryLine);
    expect(
      lines.map(line => Math.max(...line.props.data.map(({ y }) => y))),
    ).toEqual([2, 8, 9.2]);
  });
});

test("shows the tag's metadata under Info", async () => {
  const tag = await openOutOfRangeTag();

  await pressText('Info');

  for (const value of [
    tag.deviceId,
    'T-100',
    '2.4.1',
    '87 %',
    '812',
    'Last seen',
    'Custom limits',
  ]) {
    expect(await screen.findByText(value)).toBeVisible();
  }
});

test('shows a tag as delayed from its due time until it is marked delivered', async () => {
  await openOutOfRangeTag();
  await pressText('Info');
  await pressText('Due');
  await pickDate('Due time', '2024-06-10 08:00');
  await screen.findByText(/^Delayed/);

  await pressText('Mark delivered');

  await waitFor(() => expect(screen.queryByText(/^Delayed/)).toBeNull());
});

test('starts a new trip when a due time follows the delivery', async () => {
  await openOutOfRangeTag();
  await pressText('Info');
  await pressText('Mark delivered');
  await screen.findByRole('switch', { name: /Mark delivered/, checked: true });

  await pressText('Due');
  await pickDate('Due time', '2099-06-10 08:00');

  expect(
    await screen.findByRole('switch', {
      name: /Mark delivered/,
      checked: false,
    }),
  ).toBeVisible();
});

test("keeps a removed tag's history for managers", async () => {
  await openOutOfRangeTag([buildEvent(1, 4.1)]);
  await pressText('Info');

  await pressText('Remove tag');
  await pressButton('Remove');
  await screen.findByText('No tags yet');
  await pressButton('Removed tags');
  await pressText('Vaccines pallet 7');

  expect(await screen.findByText('Temperature 4.1 °C')).toBeVisible();
});

test('shows a driver no "Remove tag" control', async () => {
  await openTagDetail(await createScenario());

  await pressText('Info');

  expect(await screen.findByText('Device ID')).toBeVisible();
  expect(screen.queryByText('Remove tag')).toBeNull();
});

test('lists the tags that need attention first', async () => {
  const { serverUrl, manager, registerTag } = await createScenario();
  await registerTag('Load A');
  await manager.patch(`/tags/${(await registerTag('Load B')).tag.id}`, {
    dueAt: '2024-06-10T08:00:00Z',
  });
  await uploadEvents(manager, (await registerTag('Load C')).tag, [
    buildEvent(1, 9.2),
  ]);
  await renderApp({ serverUrl, session: manager });

  await openTab('All tags');

  const titles = await screen.findAllByText(/^Load /);
  expect(titles.flatMap(title => title.props.children)).toEqual([
    'Load C',
    'Load B',
    'Load A',
  ]);
});

import { screen } from '@testing-library/react-native';

import { createScenario } from '../support/app/createScenario';
import { renderApp } from '../support/app/renderApp';
import { openTab, pressText } from '../support/app/userActions';
import {
  buildEvent,
  buildFix,
  registerTag,
  uploadEvents,
  uploadFixes,
} from '../support/server/apiFixtures';

/** The history is a fix, a violation at that position, and a second fix. */
async function openTimeline() {
  const { serverUrl, driver, manager } = await createScenario();
  const tag = await registerTag(driver, { name: 'Vaccines pallet 7' });
  await uploadFixes(driver, tag, [buildFix(1, 52), buildFix(60, 53)]);
  await uploadEvents(driver, tag, [buildEvent(2, 9.2, { lat: 52, lng: 13 })]);
  await renderApp({ serverUrl, session: manager });
  await openTab('All tags');
  await pressText('Vaccines pallet 7');
  await screen.findByText('Tag set up');
}

function getText(element) {
  return element.children.join('').replaceAll('\u00a0', ' ');
}

test('lists fixes, events and condition changes, newest first', async () => {
  await openTimeline();

  // The first match is the condition's reason in the header.
  const titles = screen
    .getAllByText(/^(Location$|Condition changed|Temperature 9\.2)/)
    .slice(1);

  expect(titles.map(getText)).toEqual([
    'Location',
    'Condition changed to Violation',
    'Temperature 9.2 °C, above 8 °C',
    'Location',
  ]);
});

test('shows the path and the violation on the map', async () => {
  await openTimeline();

  expect(
    await screen.findByLabelText('Map with 2 positions and 1 violation'),
  ).toBeVisible();
});

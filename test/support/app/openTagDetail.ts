import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { pressText } from './userActions';

/** Registers a tag on the real server, and opens it on a driver's phone. */
export async function openTagDetail({ serverUrl, driver, registerTag }) {
  const { tag, fakeTag } = await registerTag('Vaccines pallet 7');
  const phone = await renderApp({
    serverUrl,
    session: driver,
    tags: [fakeTag],
  });
  await pressText('Vaccines pallet 7');
  await screen.findByText('Read out');

  return {
    phone,
    tag,
    fakeTag,
    logTemperatures: values =>
      values.forEach(value => fakeTag.logEvent({ sensor: 'tempC', value })),
    getStoredTag: () => driver.get(`/tags/${tag.id}`),
    getStoredEvents: async () =>
      (await driver.get(`/tags/${tag.id}/events`)).items,
  };
}

import { expect, test } from 'vitest';

import { selectRejectedUploads } from '@app/features/uploads/selectors';

import {
  advanceSeconds,
  installSimulatedTime,
} from '../support/app/simulatedTime';
import { startPhone } from '../support/app/startPhone';
import { startUploadScenario } from './uploadScenario';

installSimulatedTime();

const UNREADABLE_ROW_KEY = 'upload:unreadable';

function rejectFirstEvent(route, handleRequest) {
  const response = handleRequest();
  if (route !== 'POST /tags/:id/events') return response;
  const rejected = [{ index: 0, message: 'value is out of range' }];
  return { ...response, data: { ...response.data, rejected } };
}

function respondNotFoundToEdits(route, handleRequest) {
  if (route !== 'PATCH /tags/:id') return handleRequest();
  return { status: 404, data: { code: 'notFound', message: 'No such tag.' } };
}

async function restartWithUnreadableRow(phone) {
  await phone.services.storage.setItem(UNREADABLE_ROW_KEY, '{}');
  await startPhone({
    ...phone.stop(),
    prepareServices: ({ storage }) => {
      const getItem = storage.getItem.bind(storage);
      storage.getItem = key =>
        key === UNREADABLE_ROW_KEY
          ? Promise.reject(new Error('I/O error'))
          : getItem(key);
    },
  });
}

test('keeps a batch when a 200 response lists rejected events', async () => {
  const { api, phone, fakeTag, readOut } = await startUploadScenario();
  fakeTag.logEvent({ sensor: 'tempC', value: 5 });
  api.interceptor = rejectFirstEvent;

  await readOut();

  expect(selectRejectedUploads(phone.getState())).toMatchObject([
    {
      upload: { kind: 'events' },
      reason: 'The server refused 1 reading as invalid.',
    },
  ]);
});

test('retries a 404 while an unreadable row can be the registration', async () => {
  const { api, phone, renameTag, getServerName } = await startUploadScenario();
  phone.services.network.setAirplaneMode(true);
  await renameTag('Insulin');
  api.interceptor = respondNotFoundToEdits;
  await restartWithUnreadableRow(phone);
  await advanceSeconds(61);

  api.interceptor = null;
  await advanceSeconds(60);

  expect(getServerName()).toBe('Insulin');
});

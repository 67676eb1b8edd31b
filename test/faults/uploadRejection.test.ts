import { expect, test, vi } from 'vitest';

import { saveTagEdit } from '@app/features/tags/saveTagUpdate';
import {
  enqueueUpload,
  toUploadTarget,
} from '@app/features/uploads/enqueueUpload';
import {
  deleteRejectedUpload,
  retryRejectedUpload,
} from '@app/features/uploads/rejectedUploads';
import { selectRejectedUploads } from '@app/features/uploads/selectors';

import { buildCreateTagBody } from '../support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
} from '../support/app/simulatedTime';
import { startPhone } from '../support/app/startPhone';
import { startUploadScenario } from './uploadScenario';

installSimulatedTime();

function refuseRequest() {
  return { status: 403, data: { code: 'forbidden', message: 'Not allowed' } };
}

async function startWithRejectedRename() {
  const scenario = await startUploadScenario();
  scenario.api.interceptor = refuseRequest;
  await scenario.renameTag('Insulin');
  scenario.api.interceptor = null;
  const [{ upload }] = selectRejectedUploads(scenario.phone.getState());
  return { ...scenario, uploadId: upload.id };
}

test('a 4xx keeps its reason and is not retried, even after a restart', async () => {
  const { phone, countEditRequests } = await startWithRejectedRename();

  const { getState } = await startPhone(phone.stop());
  await advanceSeconds(60);

  expect(selectRejectedUploads(getState())).toMatchObject([
    { reason: 'Not allowed' },
  ]);
  expect(countEditRequests()).toBe(1);
});

test("hides another user's rejected uploads", async () => {
  const { phone, manager } = await startWithRejectedRename();

  const { getState } = await startPhone({ ...phone.stop(), session: manager });

  expect(selectRejectedUploads(getState())).toEqual([]);
});

test('a retried upload goes before those that were queued after it', async () => {
  const { phone, uploadId, renameTag, getServerName, countEditRequests } =
    await startWithRejectedRename();
  phone.services.network.setAirplaneMode(true);
  await renameTag('Plasma');

  phone.dispatch(retryRejectedUpload(uploadId));
  phone.services.network.setAirplaneMode(false);
  await advanceSeconds(0);

  expect([countEditRequests(), getServerName()]).toEqual([3, 'Plasma']);
});

test.each(['registration', 'edit'])(
  'retrying the %s of a refused set-up sends both',
  async kind => {
    const { api, phone, addFakeTag } = await startUploadScenario();
    const body = {
      ...buildCreateTagBody('Flowers', addFakeTag()),
      id: crypto.randomUUID(),
    };
    api.interceptor = refuseRequest;
    await phone.dispatch(
      enqueueUpload({ kind: 'registration', tag: toUploadTarget(body), body }),
    );
    await phone.dispatch(saveTagEdit(body, { name: 'Tulips' }));
    await advanceSeconds(0);
    api.interceptor = null;
    const { upload } = selectRejectedUploads(phone.getState()).find(
      item => item.upload.kind === kind,
    );

    phone.dispatch(retryRejectedUpload(upload.id));
    await advanceSeconds(0);

    expect(api.organisation.getTag(body.id).name).toBe('Tulips');
  },
);

test('a deleted upload does not return after a restart', async () => {
  const { phone, uploadId } = await startWithRejectedRename();

  await phone.dispatch(deleteRejectedUpload(uploadId));
  const { getState } = await startPhone(phone.stop());

  expect(getState().uploads).toMatchObject({
    pendingUploads: [],
    rejectedUploads: [],
  });
});

test('keeps an upload whose row cannot be deleted', async () => {
  const { phone, uploadId } = await startWithRejectedRename();
  vi.spyOn(phone.services.storage, 'removeItem').mockRejectedValue(
    new Error('I/O error'),
  );

  const deletion = phone.dispatch(deleteRejectedUpload(uploadId));

  await expect(deletion).rejects.toThrow('I/O error');
  expect(selectRejectedUploads(phone.getState())).toHaveLength(1);
});

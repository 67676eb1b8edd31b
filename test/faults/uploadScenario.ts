import { readOutTag } from '@app/features/read-out/readOutTag';
import { saveTagEdit } from '@app/features/tags/saveTagUpdate';

import { createFakeScenario } from '../support/app/createFakeScenario';
import { advanceSeconds, runUntilSettled } from '../support/app/simulatedTime';
import { startPhone } from '../support/app/startPhone';

/** A driver's phone that has loaded one registered tag, "Vaccines". */
export async function startUploadScenario() {
  const scenario = createFakeScenario();
  const { api } = scenario;
  const { tag, fakeTag } = scenario.registerTag('Vaccines');
  const phone = await startPhone(scenario.phoneOptions);
  await advanceSeconds(10);

  return {
    ...scenario,
    tag,
    fakeTag,
    phone,
    async renameTag(name: string) {
      await phone.dispatch(saveTagEdit(tag, { name }));
      await advanceSeconds(0);
    },
    async readOut(reader = phone) {
      const result = await runUntilSettled(reader.dispatch(readOutTag(tag)));
      await advanceSeconds(0);
      return result;
    },
    getServerName: () => api.organisation.getTag(tag.id).name,
    getServerSeqs: () =>
      api.organisation.listEvents(tag.id).map(event => event.tagSeq),
    countEditRequests: () =>
      api.requestedRoutes.filter(route => route === 'PATCH /tags/:id').length,
  };
}

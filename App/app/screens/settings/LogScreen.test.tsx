import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import { renderApp } from '../../../../test/support/app/renderApp';
import {
  openTab,
  pressButton,
  pressText,
} from '../../../../test/support/app/userActions';

test("shares the log, headed by the app's version", async () => {
  const { services, runtime } = await renderApp(
    createFakeScenario().phoneOptions,
  );
  runtime.logger.info('readOut A4C138000001: started');
  await openTab('Settings');
  await pressText('App log');

  await pressButton('Share');

  expect(services.sharing.sharedTexts).toEqual([
    expect.stringMatching(/^Haulfinch .*readOut A4C138000001: started/s),
  ]);
});

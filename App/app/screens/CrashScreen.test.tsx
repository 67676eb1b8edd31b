import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeScenario } from '../../../test/support/app/createFakeScenario';
import { renderApp } from '../../../test/support/app/renderApp';
import * as navigatorModule from '../navigation/AppNavigator';

const { AppNavigator } = navigatorModule;

afterEach(() => jest.restoreAllMocks());

async function renderCrashedApp() {
  // React prints every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const navigatorSpy = jest
    .spyOn(navigatorModule, 'AppNavigator')
    .mockImplementation(() => {
      throw new TypeError('tag is null');
    });
  const scenario = createFakeScenario();
  scenario.registerTag('Vaccines');
  const { runtime } = await renderApp(scenario.phoneOptions);
  return { navigatorSpy, crashReports: runtime.services.crashReports };
}

test('says that saved readings are safe after a render error', async () => {
  await renderCrashedApp();

  expect(
    await screen.findByText('Your saved readings are safe'),
  ).toBeOnTheScreen();
});

test('reports a render error once', async () => {
  const { crashReports } = await renderCrashedApp();

  expect(crashReports.messages).toEqual(['TypeError: tag is null']);
});

test('returns to the tag list on Restart', async () => {
  const { navigatorSpy } = await renderCrashedApp();
  navigatorSpy.mockImplementation(AppNavigator);

  fireEvent.press(screen.getByText('Restart'));

  expect(await screen.findByText('Vaccines')).toBeOnTheScreen();
});

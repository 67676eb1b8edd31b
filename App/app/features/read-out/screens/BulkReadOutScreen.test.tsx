import { screen } from '@testing-library/react-native';

import { createFakeScenario } from '../../../../../test/support/app/createFakeScenario';
import { renderApp } from '../../../../../test/support/app/renderApp';
import { pressButton } from '../../../../../test/support/app/userActions';
import { buildMeasurement } from '../../../../../test/support/builders';

test('reports a violation that an earlier read-out collected', async () => {
  const { api, phoneOptions, registerTag } = createFakeScenario();
  const { tag } = registerTag('Vaccines');
  api.organisation.saveTag({
    ...tag,
    condition: 'violation',
    conditionEvent: buildMeasurement({ value: 12, isViolation: true }),
  });
  await renderApp(phoneOptions);

  await pressButton('Read out all (1)');

  expect(
    await screen.findByText('1 of 1 tag read · 1 outside the limits'),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: /Vaccines/ })).toHaveTextContent(
    /An earlier reading was outside the limits/,
  );
});

import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { createSignedInPhone } from '../support/testPhone';

test('an onboarded member starts on Discover', async () => {
  await renderApp(await createSignedInPhone());

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
});

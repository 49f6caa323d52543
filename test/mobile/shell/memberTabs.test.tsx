import { act, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { createSignedInPhone } from '../support/testPhone';
import { backgroundNavigation } from './sampleArea';

jest.mock('../../../mobile/src/navigation/screens', () =>
  jest.requireActual('./sampleArea'),
);

async function openMemberTabs() {
  await renderApp(await createSignedInPhone());
  await screen.findByRole('tab', { name: 'Discover' });
}

function navigateTo(name: 'Settings' | 'NewGroup' | 'Requests') {
  return act(async () => backgroundNavigation.current?.navigate(name));
}

function pressTab(name: string) {
  return userEvent.press(screen.getByRole('tab', { name }));
}

test('each tab keeps its own stack', async () => {
  await openMemberTabs();
  await navigateTo('Settings');

  await pressTab('Requests');
  expect(screen.queryByText('Settings screen')).toBeNull();

  await pressTab('Discover');
  expect(screen.getByText('Settings screen')).toBeOnTheScreen();
});

test("navigating to a tab's name opens its first screen", async () => {
  await openMemberTabs();
  await pressTab('Requests');
  await navigateTo('Settings');
  await pressTab('Discover');

  await navigateTo('Requests');

  expect(screen.getByRole('tab', { name: 'Requests' })).toBeSelected();
  expect(screen.queryByText('Settings screen')).toBeNull();
});

test('the tab bar leaves on a screen that is defined without it', async () => {
  await openMemberTabs();

  await navigateTo('NewGroup');

  expect(screen.getByText('NewGroup screen')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Discover' })).toBeNull();
});

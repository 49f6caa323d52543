import { INTRODUCTION_NOTE } from '../../support/connections';
import { signUpOnPage } from '../accounts/journeys';
import { getBubble, sendText } from '../chat/chatPage';
import { getCard } from '../discovery/discoverPage';
import { getArticle, pressButton } from '../support/controls';
import { expect, openTab, test } from '../support/fixtures';
import { getNoteField } from './connectionsPage';

test('two new people sign up, find each other, connect and chat live', async ({
  server,
  openApp,
}) => {
  test.slow();
  const amaraPage = await openApp();
  const tundePage = await openApp();
  await signUpOnPage(tundePage, server, { firstName: 'Tunde' });
  await signUpOnPage(amaraPage, server, { firstName: 'Amara' });

  await getCard(amaraPage, 'Tunde').click();
  await pressButton(amaraPage, 'Connect');
  await getNoteField(amaraPage).fill(INTRODUCTION_NOTE);
  await pressButton(amaraPage, 'Send introduction');

  await openTab(tundePage, 'Requests');
  await expect(getArticle(tundePage, 'Amara')).toContainText(INTRODUCTION_NOTE);
  await pressButton(tundePage, 'Accept');
  await pressButton(amaraPage, 'Message');

  await sendText(tundePage, 'Welcome to Manchester');
  await expect(getBubble(amaraPage, 'Welcome to Manchester')).toBeVisible();
  await sendText(amaraPage, 'Thank you');
  await expect(getBubble(tundePage, 'Thank you')).toBeVisible();
});

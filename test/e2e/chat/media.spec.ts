import type { Page } from '@playwright/test';
import { createJpeg, createMp4 } from '../../support/mediaFiles';
import {
  chooseSheetAction,
  getButton,
  waitForStoredText,
} from '../support/controls';
import { expect, goOffline, goOnline, restartApp } from '../support/fixtures';
import {
  chooseChatAction,
  getBubble,
  getComposer,
  getDeliveryMark,
  openChat,
  sendText,
} from './chatPage';
import { test } from './directChat';
import { holdRequests } from '../support/holdRequests';

async function chooseFile(page: Page, mimeType: string, buffer: Buffer) {
  await getButton(page, 'Add a photo or video').click();
  const fileChooser = page.waitForEvent('filechooser');
  await chooseSheetAction(page, 'Choose from library');
  await (await fileChooser).setFiles({ name: 'file', mimeType, buffer });
}

async function sendPhoto(page: Page, caption: string) {
  await chooseFile(page, 'image/jpeg', await createJpeg());
  await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
  await chooseSheetAction(page, 'Send');
}

test('a photo with a caption reaches the other member and opens full screen', async ({
  chat,
}) => {
  await sendPhoto(await chat.openAsAmara(), 'Our street');
  const page = await chat.openAsTunde();

  await getBubble(page, 'Our street')
    .getByRole('button', { name: 'Photo' })
    .click();

  await expect(page.getByRole('dialog').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    320,
  );
});

test('a video reaches the other member and plays', async ({ chat }) => {
  const amaraPage = await chat.openAsAmara();
  await chooseFile(amaraPage, 'video/mp4', await createMp4());
  await chooseSheetAction(amaraPage, 'Send');
  const page = await chat.openAsTunde();

  await getButton(page, 'Play video').click();

  await expect
    .poll(() =>
      page
        .locator('video')
        .evaluate((video: HTMLVideoElement) => video.currentTime),
    )
    .toBeGreaterThan(0);
});

test('a 61-second video is refused, and the draft is kept', async ({
  chat,
}) => {
  const page = await chat.openAsAmara();
  await getComposer(page).fill('Look at this');

  await chooseFile(page, 'video/mp4', await createMp4({ durationSec: 61 }));

  await expect(page.getByRole('alert')).toContainText('at most 60 seconds');
  await expect(getComposer(page)).toHaveValue('Look at this');
});

test('cancelling an upload removes its bubble and lets the next message go', async ({
  chat,
}) => {
  const page = await chat.openAsAmara();
  await holdRequests(page, /signature=/);
  await sendPhoto(page, 'Our street');
  await expect(
    page.getByRole('progressbar', { name: 'Uploading' }),
  ).toBeVisible();
  await sendText(page, 'Never mind');

  await getButton(page, 'Cancel upload').click();

  await expect(getDeliveryMark(page, 'Never mind')).toHaveAccessibleName(
    'Sent',
  );
  await expect(getBubble(page, 'Our street')).toHaveCount(0);
});

test('a photo queued offline survives a restart', async ({ chat }) => {
  const page = await chat.openAsAmara();
  await waitForStoredText(page, 'timeline');
  await goOffline(page);
  await sendPhoto(page, 'Our street');
  await waitForStoredText(page, 'outbox:');

  await restartApp(page);
  await openChat(page, 'Tunde');
  await goOnline(page);

  await expect(getDeliveryMark(page, 'Our street')).toHaveAccessibleName(
    'Sent',
  );
});

test("Shared media lists the chat's photos and videos", async ({ chat }) => {
  const photo = await chat.tunde.api.uploadMedia(await createJpeg());
  const video = await chat.tunde.api.uploadMedia(await createMp4(), 'video');
  for (const { kind, key } of [photo, video]) {
    await chat.sendAsTunde({ type: kind, mediaRef: { key } });
  }
  const page = await chat.openAsAmara();

  await chooseChatAction(page, 'Shared media');

  await expect(
    page.getByRole('heading', { name: 'Shared media' }),
  ).toBeVisible();
  await expect(getButton(page, 'Photo')).toBeVisible();
  await expect(getButton(page, 'Play video')).toBeVisible();
});

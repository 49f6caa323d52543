import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { captureScenes } from './captureScenes';
import type { PhoneOptions, TourEnvironment } from './tourRunner';

const PICTURE_PATH = fileURLToPath(
  new URL('../../docs/screens.png', import.meta.url),
);

const SCENES: (PhoneOptions & { name: string })[] = [
  { name: 'discover-grid', locale: 'en' },
  { name: 'profile-connect-sheet', locale: 'en' },
  { name: 'group-conversation', locale: 'en' },
  { name: 'feed-posts', locale: 'en' },
  { name: 'group-admin-chats', locale: 'ar', appearance: 'dark' },
];

const VIEWPORT = { width: 390, height: 796, pixelRatio: 2 };
const BACKGROUND_COLOR = '#DDE8E0';
const OUTPUT_WIDTH = 2600;

// In device pixels.
const SYSTEM_BARS = { top: 60, bottom: 36 };
const PHONE_WIDTH = VIEWPORT.width * VIEWPORT.pixelRatio;
const PHONE_HEIGHT =
  VIEWPORT.height * VIEWPORT.pixelRatio + SYSTEM_BARS.top + SYSTEM_BARS.bottom;
const CORNER_RADIUS = 72;
const GAP = 56;

/** Adds room for the system bars, and rounds the corners. */
async function framePhone(screenshot: Buffer): Promise<Buffer> {
  const mask = `<svg width="${PHONE_WIDTH}" height="${PHONE_HEIGHT}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`;
  return sharp(screenshot)
    .extend({ ...SYSTEM_BARS, extendWith: 'copy' })
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .png()
    .toBuffer();
}

/** Writes the row of screens at the top of the README, and returns its path. */
export async function writeReadmePicture(
  environment: TourEnvironment,
): Promise<string> {
  const screenshots: Buffer[] = [];
  for (const { name, ...phone } of SCENES) {
    await captureScenes(
      environment,
      { ...VIEWPORT, ...phone },
      new RegExp(`^${name}$`),
      png => screenshots.push(png),
    );
  }
  if (screenshots.length !== SCENES.length) {
    throw new Error(
      `Expected ${SCENES.length} screenshots, got ${screenshots.length}`,
    );
  }
  const phones = await Promise.all(screenshots.map(framePhone));
  const row = await sharp({
    create: {
      width: GAP + phones.length * (PHONE_WIDTH + GAP),
      height: PHONE_HEIGHT + 2 * GAP,
      channels: 3,
      background: BACKGROUND_COLOR,
    },
  })
    .composite(
      phones.map((input, index) => ({
        input,
        top: GAP,
        left: GAP + index * (PHONE_WIDTH + GAP),
      })),
    )
    .png()
    .toBuffer();
  await sharp(row)
    .resize(OUTPUT_WIDTH)
    .png({ palette: true, dither: 0 })
    .toFile(PICTURE_PATH);
  return PICTURE_PATH;
}

import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { CleanupStack } from '../../server/src/runtime/cleanupStack';
import { exitOnStartupError } from '../../server/src/runtime/startupError';
import { getLaunchOptions } from '../../test/e2e/support/chromium';
import servePreviewBuild from '../../test/e2e/support/globalSetup';
import { captureScenes } from './captureScenes';
import { readOptions, type Options } from './options';
import { writeReadmePicture } from './readmePicture';
import { createTextScaleCss } from './textScale';
import { startSeededServer, type TourEnvironment } from './tourRunner';

const OUTPUT_ROOT = fileURLToPath(
  new URL('../../.cache/screenshots', import.meta.url),
);

async function writeScreenshots(
  environment: TourEnvironment,
  options: Options,
): Promise<void> {
  const {
    locale,
    appearance,
    width,
    height,
    'text-scale': textScale,
  } = options;
  const outputDirectory = join(
    OUTPUT_ROOT,
    `${locale}-${appearance}-${width}-x${textScale}`,
  );
  await mkdir(outputDirectory, { recursive: true });
  const extraCss = textScale > 1 ? createTextScaleCss(textScale, locale) : '';
  let fileCount = 0;
  await captureScenes(
    environment,
    { locale, appearance, width, height, extraCss },
    new RegExp(options.scene),
    async (png, name) => {
      await writeFile(join(outputDirectory, `${name}.png`), png);
      fileCount += 1;
    },
  );
  console.log(`Wrote ${fileCount} screenshots to ${outputDirectory}`);
}

async function runCommand(): Promise<void> {
  const options = readOptions();
  const cleanups = new CleanupStack();
  try {
    cleanups.add(await servePreviewBuild());
    const server = await startSeededServer();
    cleanups.add(server.stop);
    const browser = await chromium.launch(getLaunchOptions());
    cleanups.add(() => browser.close());
    if (options.readme) {
      console.log(`Wrote ${await writeReadmePicture({ browser, server })}`);
    } else {
      await writeScreenshots({ browser, server }, options);
    }
  } finally {
    await cleanups.runAll();
  }
}

await runCommand().catch(exitOnStartupError);

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import {
  runTour,
  startSeededServer,
} from '../../../dev/screenshots/tourRunner';
import { TOURS } from '../../../dev/screenshots/tours';
import type { TestServer } from '../../support/testServer';
import { expect, test, waitForPaint } from '../support/fixtures';

/** The appearance changes nothing but colours. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

// One worker runs the whole file, so that the database is seeded once.
test.describe.configure({ mode: 'default', timeout: 300_000 });

let seededServer: TestServer;

test.beforeAll(async () => {
  test.setTimeout(300_000);
  seededServer = await startSeededServer();
});

test.afterAll(() => seededServer.stop());

async function listViolations(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await waitForPaint(page);
  // Legacy mode analyses in place, without opening a second page for each call.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
  const { violations } = await (
    colorScheme === 'dark' ? axe.withRules(COLOR_RULES) : axe
  ).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${colorScheme}, ${id}: ${html} ${failureSummary}`,
      ),
    );
}

for (const tour of TOURS) {
  test(`axe finds no serious violation in the ${tour.name} scenes, light or dark`, async ({
    browser,
  }) => {
    const violations: string[] = [];

    await runTour(
      { browser, server: seededServer },
      tour,
      { locale: 'en' },
      async (page, scene) => {
        for (const colorScheme of ['dark', 'light'] as const) {
          const sceneViolations = await listViolations(page, colorScheme);
          violations.push(
            ...sceneViolations.map(text => `${scene.name}, ${text}`),
          );
        }
      },
    );

    expect(violations).toEqual([]);
  });
}

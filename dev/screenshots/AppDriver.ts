import type { AppLocale } from '@homefolk/contract/rules/locales';
import type { Locator, Page, Request } from '@playwright/test';
import type { TabName } from '../../mobile/src/navigation';
import {
  goOffline,
  openTab,
  updateSimulation,
  waitForPaint,
} from '../../test/e2e/support/appPage';
import { readCode, signInByEmail } from '../../test/support/accounts';
import { createMp4 } from '../../test/support/mediaFiles';
import type { TestServer } from '../../test/support/testServer';
import { waitUntil } from '../../test/support/waitUntil';
import { readMemberRows } from '../seed/discovery/memberRows';
import { drawPortrait } from '../seed/discovery/portraits';
import type { Simulation } from '../standIns/browser/simulation';
import { getMessagePattern, readMessage, type MessageKey } from './catalogs';

const CONTROL_SELECTOR =
  ':is([role=button], [role=tab], [role=checkbox], [role=radio], [role=switch], [role=link])';
/** Covered screens and sheets stay mounted. */
const UNCOVERED_SELECTOR = ':not([aria-hidden=true] *):visible';

/** Operates the app in any language, by looking each label up in that language's catalog. */
export class AppDriver {
  private readonly pendingRequests = new Set<Request>();
  private hasStalledRequests = false;

  constructor(
    readonly page: Page,
    private readonly server: TestServer,
    private readonly locale: AppLocale,
  ) {
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.pendingRequests.delete(request));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
  }

  getMessage(key: MessageKey): string {
    return readMessage(this.locale, key);
  }

  openTab(name: TabName): Promise<void> {
    return openTab(this.page, name);
  }

  /** Presses the first control with each label in turn. */
  async press(...keys: MessageKey[]): Promise<void> {
    for (const key of keys) {
      await this.pressText(getMessagePattern(this.locale, key));
    }
  }

  /** Presses the first control that contains `text`, which is usually a member's content. */
  async pressText(text: string | RegExp): Promise<void> {
    await this.waitUntilIdle();
    await this.scrollToAndClick(this.findControl(this.page, text));
  }

  async longPressText(text: string): Promise<void> {
    await this.findControl(this.page, text).hover();
    await this.page.mouse.down();
    await this.page.getByRole('dialog').waitFor();
    await this.page.mouse.up();
  }

  /** For a label that a control of another role shares. */
  pressButton(key: MessageKey): Promise<void> {
    const name = getMessagePattern(this.locale, key);
    return this.page.getByRole('button', { name }).click();
  }

  /** Presses a control of the post, comment or message that contains `itemText`. */
  async pressInItem(itemText: string, key: MessageKey): Promise<void> {
    await this.waitUntilIdle();
    const item = this.page.getByRole('article').filter({ hasText: itemText });
    await this.scrollToAndClick(
      this.findControl(item, getMessagePattern(this.locale, key)),
    );
  }

  fillField(key: MessageKey, text: string): Promise<void> {
    return this.page
      .getByLabel(getMessagePattern(this.locale, key))
      .and(this.page.locator(`:is(input, textarea)${UNCOVERED_SELECTOR}`))
      .first()
      .fill(text);
  }

  fillSignInCode(email: string): Promise<void> {
    const code = readCode(this.server.inbox.mails, email);
    return this.fillField('accounts:code.label', code);
  }

  async signInOnAnotherPhone(email: string): Promise<void> {
    await signInByEmail(this.server, email);
  }

  /** Answers the open media sheet with a portrait from the library. */
  async choosePhoto(): Promise<void> {
    const [memberRow] = await readMemberRows();
    if (!memberRow) {
      throw new Error('members.tsv has no rows');
    }
    await this.chooseFile('image/png', await drawPortrait(memberRow));
  }

  /** Answers the open media sheet with a video from the library. */
  async chooseVideo(): Promise<void> {
    await this.chooseFile('video/mp4', await createMp4({ durationSec: 42 }));
  }

  async waitForPlayback(): Promise<void> {
    await this.page.waitForFunction(
      () => document.querySelector('video')?.currentTime,
    );
  }

  /** Taps the scrim above the top sheet. */
  async closeSheet(): Promise<void> {
    const sheets = this.page.locator('[role=dialog]');
    const topSheet = sheets.nth((await sheets.count()) - 1);
    await this.page.mouse.click(4, 4);
    await topSheet.waitFor({ state: 'detached' });
  }

  /** Scrolls the list or page under the middle of the screen. Returns false at its end. */
  scrollBy(distance: number): Promise<boolean> {
    return this.page.evaluate(
      top =>
        document
          .elementsFromPoint(innerWidth / 2, innerHeight / 2)
          .filter(element => getComputedStyle(element).overflowY === 'auto')
          .some(element => {
            const previousTop = element.scrollTop;
            element.scrollTop += top;
            return element.scrollTop !== previousTop;
          }),
      distance,
    );
  }

  async scrollTo(edge: 'start' | 'end'): Promise<void> {
    await this.waitUntilIdle();
    await this.scrollBy(edge === 'start' ? -100_000 : 100_000);
  }

  async start(): Promise<void> {
    await this.page.goto('/');
    await this.page.getByRole('heading').first().waitFor();
    await this.waitUntilIdle();
  }

  /** Starts the app as it starts after an update, which discards the offline cache. */
  async startWithoutCache(): Promise<void> {
    await this.page.addInitScript(() =>
      Object.keys(sessionStorage)
        .filter(key => key.includes(':query:'))
        .forEach(key => sessionStorage.removeItem(key)),
    );
    await this.start();
  }

  goOffline(): Promise<void> {
    return goOffline(this.page);
  }

  updateSimulation(changes: Partial<Simulation>): Promise<void> {
    return updateSimulation(this.page, changes);
  }

  /** Makes the server appear to answer every call to `apiPath` with `json`. */
  async answerRequests(
    apiPath: string,
    status: number,
    json: unknown,
  ): Promise<void> {
    await this.page.route(this.getUrlPattern(apiPath), route =>
      route.fulfill({ status, json }),
    );
  }

  refuseRequests(apiPath: string): Promise<void> {
    return this.answerRequests(apiPath, 403, {
      error: { code: 'forbidden', message: 'Refused' },
    });
  }

  /** Leaves every call to `apiPath` unanswered. From then on, a skeleton counts as idle. */
  async stallRequests(apiPath: string): Promise<void> {
    this.hasStalledRequests = true;
    await this.page.route(this.getUrlPattern(apiPath), route =>
      this.pendingRequests.delete(route.request()),
    );
  }

  async failVideoDownloads(): Promise<void> {
    await this.page.route(`${this.server.url}/**`, route =>
      route.request().resourceType() === 'media'
        ? route.abort()
        : route.fallback(),
    );
  }

  waitForSkeleton(): Promise<void> {
    return this.findSkeletons().first().waitFor();
  }

  waitForMessage(key: MessageKey): Promise<void> {
    return this.waitForText(getMessagePattern(this.locale, key));
  }

  /** Waits for a label in the post, comment or message that contains `itemText`. */
  waitForItemLabel(itemText: string, key: MessageKey): Promise<void> {
    const item = this.page.getByRole('article').filter({ hasText: itemText });
    return item.getByLabel(getMessagePattern(this.locale, key)).waitFor();
  }

  waitForText(text: string | RegExp): Promise<void> {
    const uncoveredElements = this.page.locator(UNCOVERED_SELECTOR);
    return this.page.getByText(text).and(uncoveredElements).first().waitFor();
  }

  /** Waits until data, pictures and fonts have loaded and are drawn. */
  async waitUntilIdle(): Promise<void> {
    await waitUntil('the app is idle', async () => {
      const hadRequests = this.pendingRequests.size > 0;
      await waitForPaint(this.page);
      const hasRequests = hadRequests || this.pendingRequests.size > 0;
      return (
        !hasRequests &&
        (this.hasStalledRequests || (await this.findSkeletons().count()) === 0)
      );
    });
  }

  private getUrlPattern(apiPath: string): string {
    return `${this.server.url}/api${apiPath}*`;
  }

  private async chooseFile(mimeType: string, buffer: Buffer): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press('media:picker.source.library'),
    ]);
    await fileChooser.setFiles({ name: 'media', mimeType, buffer });
  }

  private findSkeletons(): Locator {
    return this.page
      .getByLabel(this.getMessage('common:loading'), { exact: true })
      .and(this.page.locator(UNCOVERED_SELECTOR));
  }

  private findControl(scope: Page | Locator, text: string | RegExp): Locator {
    const selector = `:is(${CONTROL_SELECTOR}, ${CONTROL_SELECTOR} *)${UNCOVERED_SELECTOR}`;
    return scope
      .getByLabel(text)
      .or(scope.getByText(text))
      .and(this.page.locator(selector))
      .first();
  }

  /** A list mounts only the rows near its viewport. */
  private async scrollToAndClick(control: Locator): Promise<void> {
    while ((await control.count()) === 0 && (await this.scrollBy(500))) {
      await this.waitUntilIdle();
    }
    await control.click();
  }
}

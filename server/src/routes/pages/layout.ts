import { LEGAL_DOCUMENTS } from '@homefolk/contract/rules/legal';
import {
  APP_LOCALES,
  DEFAULT_LOCALE,
  getLocaleDirection,
  resolveAppLocale,
  type AppLocale,
} from '@homefolk/contract/rules/locales';
import type { Request, Response } from 'express';
import { translateText, type TranslationKey } from '../../i18n';
import { html, type Html } from './html';
import { STYLESHEET_PATH } from './stylesheet';

/** Every page is at the root, so relative links also work under a proxy's path prefix. */
export const PAGE_PATHS = {
  rules: 'rules',
  privacy: 'privacy',
  child_safety: 'child-safety',
  contact: 'contact',
  deletion: 'delete-account',
  deletionConfirmation: 'confirm-deletion',
};

export type PageName = keyof typeof PAGE_PATHS;

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
};

export interface WebPage {
  name: PageName;
  locale: AppLocale;
  titleKey: TranslationKey;
  content: Html;
}

/** The `lang` query parameter takes precedence over the Accept-Language header. */
export function getPageLocale(request: Request): AppLocale {
  const { lang } = request.query;
  const languageTag =
    typeof lang === 'string' ? lang : request.acceptsLanguages(...APP_LOCALES);
  return languageTag ? resolveAppLocale(languageTag) : DEFAULT_LOCALE;
}

export function getPageUrl(name: PageName, locale: AppLocale): string {
  return `${PAGE_PATHS[name]}?lang=${locale}`;
}

export function renderPageLink(
  name: PageName,
  locale: AppLocale,
  labelKey: TranslationKey,
): Html {
  const label = translateText(locale, labelKey);
  return html`<a href="${getPageUrl(name, locale)}">${label}</a>`;
}

function renderLanguageLink(name: PageName, locale: AppLocale): Html {
  const label = new Intl.DisplayNames(locale, { type: 'language' }).of(locale);
  const url = getPageUrl(name, locale);
  return html`<a href="${url}" lang="${locale}">${label}</a>`;
}

function renderFooter({ name, locale }: WebPage): Html {
  const documentLinks = LEGAL_DOCUMENTS.map(document =>
    renderPageLink(document, locale, `legal:titles.${document}`),
  );
  return html`<footer>
    <nav>
      ${documentLinks}
      ${renderPageLink('deletion', locale, 'privacy:deletion.title')}
    </nav>
    <nav aria-label="${translateText(locale, 'privacy:languages')}">
      ${APP_LOCALES.map(option => renderLanguageLink(name, option))}
    </nav>
  </footer>`;
}

export function sendPage(response: Response, page: WebPage): void {
  const { locale, titleKey, content } = page;
  const title = translateText(locale, titleKey);
  const { markup } = html`<!doctype html>
    <html lang="${locale}" dir="${getLocaleDirection(locale)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Homefolk</title>
        <link rel="stylesheet" href="${STYLESHEET_PATH}" />
      </head>
      <body>
        <header>Homefolk</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        ${renderFooter(page)}
      </body>
    </html>`;
  response.set(PAGE_HEADERS).type('html').send(markup);
}

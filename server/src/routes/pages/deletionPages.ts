import type { AppLocale } from '@homefolk/contract/rules/locales';
import { translateText, type TranslationKey } from '../../i18n';
import { html, type Html } from './html';
import { getPageUrl, renderPageLink, type WebPage } from './layout';
import { renderSectionText } from './legalPages';

interface EmailForm {
  email: string;
  errorKey?: TranslationKey;
}

interface CodeForm extends EmailForm {
  challengeId: string;
}

function createDeletionPage(locale: AppLocale, content: Html): WebPage {
  return {
    name: 'deletion',
    locale,
    titleKey: 'privacy:deletion.title',
    content,
  };
}

function renderConsequences(locale: AppLocale): Html {
  const warning = translateText(locale, 'privacy:deletion.subscriptionWarning');
  return html`
    ${renderSectionText(locale, 'deletion')}
    <p class="warning">${warning}</p>
  `;
}

function renderError(locale: AppLocale, errorKey: TranslationKey): Html {
  return html`<p role="alert">${translateText(locale, errorKey)}</p>`;
}

export function createEmailPage(
  locale: AppLocale,
  { email, errorKey }: EmailForm,
): WebPage {
  const label = translateText(locale, 'privacy:deletion.emailLabel');
  return createDeletionPage(
    locale,
    html`
      ${renderConsequences(locale)}
      <form method="post" action="${getPageUrl('deletion', locale)}" novalidate>
        <label for="email">${label}</label>
        <input
          id="email"
          name="email"
          type="email"
          autocomplete="email"
          dir="ltr"
          value="${email}"
        />
        ${errorKey && renderError(locale, errorKey)}
        <button>${translateText(locale, 'privacy:deletion.sendCode')}</button>
      </form>
      <p>${translateText(locale, 'privacy:deletion.noEmail')}</p>
    `,
  );
}

export function createCodePage(
  locale: AppLocale,
  { email, challengeId, errorKey }: CodeForm,
): WebPage {
  const label = translateText(locale, 'privacy:deletion.codeLabel');
  const actionUrl = getPageUrl('deletionConfirmation', locale);
  return createDeletionPage(
    locale,
    html`
      <p>${translateText(locale, 'privacy:deletion.codeSent')}</p>
      <p><strong dir="ltr">${email}</strong></p>
      <form method="post" action="${actionUrl}">
        <input type="hidden" name="email" value="${email}" />
        <input type="hidden" name="challengeId" value="${challengeId}" />
        <label for="code">${label}</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          dir="ltr"
          required
        />
        ${errorKey && renderError(locale, errorKey)}
        <p class="warning">
          ${translateText(locale, 'privacy:deletion.irreversible')}
        </p>
        <button class="destructive">
          ${translateText(locale, 'privacy:deletion.action')}
        </button>
      </form>
      <nav>
        ${renderPageLink('deletion', locale, 'privacy:deletion.restart')}
      </nav>
    `,
  );
}

export function createDeletedPage(locale: AppLocale): WebPage {
  return {
    ...createDeletionPage(locale, renderConsequences(locale)),
    titleKey: 'privacy:deletion.done',
  };
}

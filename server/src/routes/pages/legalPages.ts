import type { Operator } from '@homefolk/contract';
import {
  LEGAL_SECTIONS,
  type LegalDocument,
  type LegalSection,
} from '@homefolk/contract/rules/legal';
import type { AppLocale } from '@homefolk/contract/rules/locales';
import { translateText } from '../../i18n';
import { html, type Html } from './html';
import type { WebPage } from './layout';

export function renderSectionText(
  locale: AppLocale,
  section: LegalSection,
): Html[] {
  return translateText(locale, `legal:sections.${section}.text`)
    .split('\n')
    .map(paragraph => html`<p>${paragraph}</p>`);
}

function renderSection(locale: AppLocale, section: LegalSection): Html {
  return html`
    <h2>${translateText(locale, `legal:sections.${section}.heading`)}</h2>
    ${renderSectionText(locale, section)}
  `;
}

export function createLegalPage(
  locale: AppLocale,
  document: LegalDocument,
  { name, email }: Operator,
): WebPage {
  return {
    name: document,
    locale,
    titleKey: `legal:titles.${document}`,
    content: html`
      <p>${translateText(locale, `legal:summaries.${document}`)}</p>
      ${LEGAL_SECTIONS[document].map(section => renderSection(locale, section))}
      <h2>${translateText(locale, 'legal:operator')}</h2>
      <p><bdi>${name}</bdi></p>
      <p><a href="mailto:${email}" dir="ltr">${email}</a></p>
    `,
  };
}

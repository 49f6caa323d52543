import { APP_LOCALES, type AppLocale } from '@homefolk/contract/rules/locales';
import type { Context } from '../../context';
import { translateText } from '../../i18n';
import { createFallbackAddress } from './fallbackAddress';
import type { CodeAddress } from './identifiers';
import { requireSignInGateway } from './methods';

export type CodePurpose = 'sign_in' | 'add_identity' | 'delete_account';

interface CodeMessage {
  code: string;
  purpose: CodePurpose;
  locale: AppLocale;
  isLastCode: boolean;
}

/** It is in every language, because whoever used up the codes also chose the mail's locale. */
function createFallbackNotice(context: Context, email: string): string {
  const explanations = APP_LOCALES.map(locale =>
    translateText(locale, 'accounts:codeMail.fallback'),
  );
  return [...explanations, createFallbackAddress(context, email)].join('\n\n');
}

export async function deliverCode(
  context: Context,
  { method, identifier }: CodeAddress,
  { code, purpose, locale, isLastCode }: CodeMessage,
): Promise<void> {
  if (method === 'phone') {
    await requireSignInGateway(context, 'phone').sendSms({
      to: identifier,
      text: translateText(locale, 'accounts:codeSms', { code }),
    });
  } else {
    const text = translateText(locale, `accounts:codeMail.${purpose}`, {
      code,
    });
    await context.gateways.mail.sendMail({
      to: identifier,
      subject: translateText(locale, 'accounts:codeMail.subject'),
      text: isLastCode
        ? `${text}\n\n${createFallbackNotice(context, identifier)}`
        : text,
    });
  }
}

import type { AppLocale } from '@homefolk/contract/rules/locales';
import type { Context } from '../../context';
import { translateText } from '../../i18n';
import type { CodeAddress } from './identifiers';
import { requireSignInGateway } from './methods';

export type CodePurpose = 'sign_in' | 'add_identity' | 'delete_account';

interface CodeMessage {
  code: string;
  purpose: CodePurpose;
  locale: AppLocale;
}

export async function deliverCode(
  context: Context,
  { method, identifier }: CodeAddress,
  { code, purpose, locale }: CodeMessage,
): Promise<void> {
  if (method === 'phone') {
    await requireSignInGateway(context, 'phone').sendSms({
      to: identifier,
      text: translateText(locale, 'accounts:codeSms', { code }),
    });
  } else {
    await context.gateways.mail.sendMail({
      to: identifier,
      subject: translateText(locale, 'accounts:codeMail.subject'),
      text: translateText(locale, `accounts:codeMail.${purpose}`, { code }),
    });
  }
}

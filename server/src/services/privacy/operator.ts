import type { Operator } from '@homefolk/contract';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { Context } from '../../context';

export function getOperator({ settings }: Context): Operator {
  const [sender] = parseAddresses(settings.MAIL_FROM, { flatten: true });
  return {
    name: settings.OPERATOR_NAME,
    email: settings.OPERATOR_EMAIL ?? sender?.address ?? settings.MAIL_FROM,
  };
}

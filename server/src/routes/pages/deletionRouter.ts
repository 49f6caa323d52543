import {
  codeProofSchema,
  emailSchema,
  signInRoutes,
  type ErrorCode,
} from '@homefolk/contract';
import { Router, urlencoded, type Request, type Response } from 'express';
import { z } from 'zod';
import { parseInput, toApiError } from '../../apiError';
import type { Context } from '../../context';
import type { TranslationKey } from '../../i18n';
import { getNetworkAddress, guardRoute } from '../../middleware/routeGuard';
import { issueCode } from '../../services/accounts/issueCode';
import { deleteAccountByCode } from '../../services/privacy/deleteAccount';
import {
  createCodePage,
  createDeletedPage,
  createEmailPage,
} from './deletionPages';
import { getPageLocale, PAGE_PATHS, sendPage } from './layout';

const parseFormBody = urlencoded({ limit: '4kb' });

/** The fields as they were typed, so that a refused form can be shown again. */
const typedFormSchema = z.object({
  email: z.string().catch(''),
  challengeId: z.string().catch(''),
  code: z.string().catch(''),
});

const EMAIL_ERROR_KEYS: Partial<Record<ErrorCode, TranslationKey>> = {
  invalid_input: 'privacy:errors.invalidEmail',
  rate_limited: 'privacy:errors.rateLimited',
};

const CODE_ERROR_KEYS: Partial<Record<ErrorCode, TranslationKey>> = {
  invalid_input: 'privacy:errors.invalidCode',
  invalid_code: 'privacy:errors.invalidCode',
  code_expired: 'privacy:errors.codeExpired',
  rate_limited: 'privacy:errors.rateLimited',
};

/** The forms count against the sign-in routes' rate limits, so they add no codes or guesses. */
async function consumeSignInLimit(
  context: Context,
  routeKey: keyof typeof signInRoutes,
  request: Request,
): Promise<void> {
  await guardRoute(context, routeKey, signInRoutes[routeKey], request);
}

async function handleEmailForm(
  context: Context,
  request: Request,
  response: Response,
): Promise<void> {
  const locale = getPageLocale(request);
  const form = typedFormSchema.parse(request.body ?? {});
  try {
    await consumeSignInLimit(context, 'POST /auth/code', request);
    const email = parseInput(emailSchema, form.email);
    const { challengeId } = await issueCode(
      context,
      { email, locale },
      { purpose: 'delete_account', networkAddress: getNetworkAddress(request) },
    );
    sendPage(response, createCodePage(locale, { email, challengeId }));
  } catch (error) {
    const { code, status } = toApiError(error, context.logger);
    const errorKey = EMAIL_ERROR_KEYS[code] ?? 'privacy:errors.unknown';
    sendPage(
      response.status(status),
      createEmailPage(locale, { ...form, errorKey }),
    );
  }
}

async function handleCodeForm(
  context: Context,
  request: Request,
  response: Response,
): Promise<void> {
  const locale = getPageLocale(request);
  const form = typedFormSchema.parse(request.body ?? {});
  try {
    await consumeSignInLimit(context, 'POST /auth/verify', request);
    const proof = parseInput(codeProofSchema, form);
    const isDeleted = await deleteAccountByCode(context, proof);
    const page = isDeleted
      ? createDeletedPage(locale)
      : createEmailPage(locale, {
          ...form,
          errorKey: 'privacy:deletion.noAccount',
        });
    sendPage(response, page);
  } catch (error) {
    const { code, status } = toApiError(error, context.logger);
    const errorKey = CODE_ERROR_KEYS[code] ?? 'privacy:errors.unknown';
    sendPage(
      response.status(status),
      createCodePage(locale, { ...form, errorKey }),
    );
  }
}

/** The forms use no cookie, so they need no CSRF token: the code is the only credential. */
export function createDeletionRouter(context: Context): Router {
  return Router({ strict: true })
    .get(`/${PAGE_PATHS.deletion}`, (request, response) =>
      sendPage(
        response,
        createEmailPage(getPageLocale(request), { email: '' }),
      ),
    )
    .post(`/${PAGE_PATHS.deletion}`, parseFormBody, (request, response) =>
      handleEmailForm(context, request, response),
    )
    .post(
      `/${PAGE_PATHS.deletionConfirmation}`,
      parseFormBody,
      (request, response) => handleCodeForm(context, request, response),
    );
}

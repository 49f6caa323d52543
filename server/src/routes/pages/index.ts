import { LEGAL_DOCUMENTS } from '@homefolk/contract/rules/legal';
import { Router } from 'express';
import type { Context } from '../../context';
import { getOperator } from '../../services/privacy/operator';
import { createDeletionRouter } from './deletionRouter';
import { getPageLocale, PAGE_PATHS, sendPage } from './layout';
import { createLegalPage } from './legalPages';
import { STYLESHEET, STYLESHEET_PATH } from './stylesheet';

/** The public web pages that the app stores require. */
export function createPageRouter(context: Context): Router {
  const router = Router({ strict: true });
  const operator = getOperator(context);

  for (const document of LEGAL_DOCUMENTS) {
    router.get(`/${PAGE_PATHS[document]}`, (request, response) => {
      const locale = getPageLocale(request);
      sendPage(response, createLegalPage(locale, document, operator));
    });
  }
  router.get(`/${STYLESHEET_PATH}`, (_request, response) => {
    response.set('Cache-Control', 'max-age=3600').type('css').send(STYLESHEET);
  });
  return router.use(createDeletionRouter(context));
}

import { fileURLToPath } from 'node:url';

import ejs from 'ejs';
import { Router } from 'express';

import { idSchema } from '../../http/schemas.ts';
import { selectLocale, type Locale } from '../../locales.ts';
import { PAGE_FINDERS } from './service.ts';
import type { SharePage } from './sharePage.ts';
import { WORDING } from './wording.ts';

const TEMPLATE_PATH = fileURLToPath(new URL('../../../templates/sharePage.ejs', import.meta.url));

interface PageLocation {
  origin: string;
  /** The route that "Open in Platea" leads to. */
  appPath: string;
}

function createUnavailablePage(locale: Locale): SharePage {
  const { unavailableHeading, unavailableText } = WORDING[locale];
  return { heading: unavailableHeading, metadata: [unavailableText], description: unavailableText };
}

function renderPage(page: SharePage, locale: Locale, location: PageLocation): Promise<string> {
  const previewImageUrl =
    page.coverUrl ?? page.posterUrl ?? page.avatarUrl ?? page.entries?.[0]?.title.posterUrl;
  const values = { ...location, page, locale, previewImageUrl, wording: WORDING[locale] };
  return ejs.renderFile(TEMPLATE_PATH, values, { cache: true });
}

export const sharePageRouter = Router();

sharePageRouter.get('/share/:collection/:id', async (request, response) => {
  const { collection } = request.params;
  const id = idSchema.safeParse(request.params.id).data;
  const locale = selectLocale(request.acceptsLanguages());
  const findPage = PAGE_FINDERS.get(collection);
  // A share page is what a visitor may see, even if the request carries a token.
  const visitor = { id: null, locale };
  const page = id && findPage ? await findPage(request.app.locals.services.db, visitor, id) : null;

  const html = await renderPage(page ?? createUnavailablePage(locale), locale, {
    origin: `${request.protocol}://${request.host}`,
    appPath: page ? `/${collection}/${request.params.id}` : '/',
  });
  response
    .status(page ? 200 : 404)
    .set('Cache-Control', 'no-store')
    .send(html);
});

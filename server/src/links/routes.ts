import { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Config } from '../config.js';
import { getPathId } from '../http/parameters.js';
import { Problem, rejectUnknownPath, reportError } from '../http/problem.js';
import type { RouteContext } from '../http/routeContext.js';
import { selectStadiumDetail } from '../stadiums/queries.js';
import { buildAppleAppSiteAssociation, buildAssetLinks } from './appAssociations.js';
import { FONT_PATHS_BY_FILE_NAME } from './fonts.js';
import { renderErrorPage, STYLESHEET_SOURCE } from './layout.js';
import { renderStadiumPage } from './stadiumPage.js';

const NOT_FOUND_PAGE = renderErrorPage(
  'Stadium not found',
  'This link may be incomplete or out of date. Search for the stadium in the app.',
);
const UNAVAILABLE_PAGE = renderErrorPage(
  'Fixtures are unavailable',
  'We can’t load this stadium right now. Try again in a moment.',
);

const setPageSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: [STYLESHEET_SOURCE],
      fontSrc: ["'self'"],
      imgSrc: ['https:', 'data:'],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // The proxy that terminates TLS decides on HSTS for the whole host.
  strictTransportSecurity: false,
});

function createErrorPageHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, headers } = reportError(error, logger);
    response.set({ ...headers, 'Cache-Control': 'no-store' });
    if (status < 500) response.status(404).send(NOT_FOUND_PAGE);
    else response.status(status).send(UNAVAILABLE_PAGE);
  };
}

/** The web page behind a shared link. Mount it at /stadium. */
export function createStadiumPageRoutes(
  { database, cache }: RouteContext,
  config: Config,
  logger: Logger,
): Router {
  const renderPage = cache.createHandler(async (request, now) => {
    const [detail] = await selectStadiumDetail(database, now, getPathId(request));
    if (!detail) throw new Problem(404, 'No stadium has this id');
    return renderStadiumPage(JSON.parse(detail.json), config.publicBaseUrl, now);
  }, 'html');

  return Router()
    .use(setPageSecurityHeaders)
    .get('/:id', cache.serveStored, renderPage)
    .use(rejectUnknownPath)
    .use(createErrorPageHandler(logger));
}

/** The web page's fonts. Mount it at /fonts. */
export function createFontRoutes(): Router {
  const router = Router();
  for (const [fileName, path] of FONT_PATHS_BY_FILE_NAME) {
    router.get(`/${fileName}`, (_request, response) =>
      response.sendFile(path, { maxAge: '30d', dotfiles: 'allow' }),
    );
  }
  return router;
}

function createAssociationHandler(document: object | null, variableName: string): RequestHandler {
  return (_request, response) => {
    if (!document) throw new Problem(404, `${variableName} is not configured`);
    response.set('Cache-Control', 'public, max-age=3600').json(document);
  };
}

/** The files by which iOS and Android verify app links. Mount it at /.well-known. */
export function createAppAssociationRoutes(config: Config): Router {
  return Router()
    .get(
      '/apple-app-site-association',
      createAssociationHandler(buildAppleAppSiteAssociation(config), 'IOS_APP_ID'),
    )
    .get(
      '/assetlinks.json',
      createAssociationHandler(buildAssetLinks(config), 'ANDROID_PACKAGE_NAME'),
    );
}

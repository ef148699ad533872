import cors from 'cors';
import express, { type Express } from 'express';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createClubRoutes } from './clubs/routes.js';
import { createCompetitionRoutes } from './competitions/routes.js';
import type { Config } from './config.js';
import { createDataVersionReader } from './db/dataVersion.js';
import type { DriveTimeEstimator } from './eta/driveTimeEstimator.js';
import { createEtaRoutes } from './eta/routes.js';
import { createEventRoutes } from './events/routes.js';
import { createFixtureRoutes } from './fixtures/routes.js';
import { createHealthHandler } from './health/routes.js';
import { createRequestLogger } from './http/logging.js';
import { createRequestValidator } from './http/parameters.js';
import { createProblemHandler, rejectUnknownPath } from './http/problem.js';
import { createRateLimiter } from './http/rateLimit.js';
import { createResponseCache } from './http/responseCache.js';
import {
  createAppAssociationRoutes,
  createFontRoutes,
  createStadiumPageRoutes,
} from './links/routes.js';
import { createMetaRoutes } from './meta/routes.js';
import { createPlaceRoutes } from './places/routes.js';
import { createSearchRoutes } from './search/routes.js';
import { createStadiumRoutes } from './stadiums/routes.js';

const MAX_BODY_SIZE = '100kb';

export interface AppDependencies {
  config: Config;
  database: pg.Pool;
  logger: Logger;
  getNow: () => Date;
  estimateDriveTime: DriveTimeEstimator;
  /** How long cached responses may be served after an import. */
  dataVersionMaxAgeMs: number;
}

export function createApp(dependencies: AppDependencies): Express {
  const { config, database, logger, getNow } = dependencies;
  const getDataVersion = createDataVersionReader(database, dependencies.dataVersionMaxAgeMs);
  const context = { database, cache: createResponseCache(getDataVersion, getNow) };

  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', config.trustedProxyCount);
  app.use(createRequestLogger(logger));
  app.use(cors({ methods: ['GET', 'POST'], maxAge: 86_400 }));
  app.get('/healthz', createHealthHandler(database));
  // Serving a stored response costs no more than refusing it, so it is not counted.
  app.use('/v1', context.cache.serveStored);
  app.use(createRateLimiter(config.requestsPerMinute));

  app.use('/stadium', createStadiumPageRoutes(context, config, logger));
  app.use('/fonts', createFontRoutes());
  app.use('/.well-known', createAppAssociationRoutes(config));
  app.post(
    '/v1/events',
    createRateLimiter(config.eventBatchesPerMinute),
    express.json({ limit: MAX_BODY_SIZE }),
  );
  app.use(createRequestValidator());
  app.use('/v1', [
    createFixtureRoutes(context),
    createPlaceRoutes(context),
    createSearchRoutes(context),
    createStadiumRoutes(context),
    createClubRoutes(context),
    createCompetitionRoutes(context),
    createMetaRoutes(context),
    createEtaRoutes(dependencies.estimateDriveTime),
    createEventRoutes(database, getNow),
  ]);

  app.use(rejectUnknownPath);
  app.use(createProblemHandler(logger));
  return app;
}

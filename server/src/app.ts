import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { MEDIA_URL_PATH } from './features/media/photo-urls.js';
import { handleError, JSON_BODY_LIMIT_KILOBYTES } from './http/error-handler.js';
import { NotFoundError } from './http/errors.js';
import { createRequestLogger } from './http/request-logger.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const { clock, config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(
    MEDIA_URL_PATH,
    express.static(config.MEDIA_DIRECTORY, { immutable: true, maxAge: '1y', redirect: false }),
  );
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('X-Server-Time', clock.getCurrentTime().toISOString());
    next();
  });

  const parseJson = express.json({ limit: JSON_BODY_LIMIT_KILOBYTES * 1_000 });
  for (const route of routes) {
    const { method, path, body } = route.definition;
    const bodyParsers = body ? [parseJson] : [];
    app[method](path, ...bodyParsers, (request, response) =>
      route.handleRequest(dependencies, request, response),
    );
  }

  app.use(() => {
    throw new NotFoundError('page');
  });
  app.use(handleError);
  return app;
}

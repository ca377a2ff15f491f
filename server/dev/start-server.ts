import { once } from 'node:events';
import { createServer } from 'node:http';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { handleError } from '../src/http/error-handler.js';
import { jobs } from '../src/jobs.js';
import { createScheduler } from '../src/jobs/scheduler.js';
import { createControlRouter } from './control-routes.js';
import type { DevelopmentDependencies } from './dependencies.js';
import { createPaymentPageRouter } from './stand-ins/payment-page.js';
import { createVerificationPageRouter } from './stand-ins/verification-page.js';

/** Serves the production app with the stand-ins' pages and control routes in front of it. */
export async function startDevelopmentServer(
  dependencies: DevelopmentDependencies,
  host: string,
  port: number,
): Promise<void> {
  const scheduler = createScheduler(dependencies, jobs);
  const app = express()
    .disable('x-powered-by')
    // The browser preview runs on another origin. Phones need no CORS.
    .use(cors({ exposedHeaders: ['X-Server-Time'], maxAge: 3_600 }))
    .use(createControlRouter(dependencies, scheduler))
    .use(createPaymentPageRouter(dependencies.paymentProvider))
    .use(createVerificationPageRouter(dependencies.randomSource))
    .use(createApp(dependencies))
    .use(handleError);
  await once(createServer(app).listen(port, host), 'listening');
  scheduler.start();
}

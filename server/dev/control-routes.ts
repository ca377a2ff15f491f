import express, { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../src/http/validation.js';
import type { Scheduler } from '../src/jobs/scheduler.js';
import { DAY_MS, SECOND_MS } from '../src/utils/time.js';
import type { DevelopmentDependencies } from './dependencies.js';

const MAX_ADVANCE_SECONDS = (3_650 * DAY_MS) / SECOND_MS;

const clockSchema = z.object({ advanceSeconds: z.number().min(0).max(MAX_ADVANCE_SECONDS) });
const randomSourceSchema = z.object({ isFailing: z.boolean() });

export function createControlRouter(
  { clock, randomSource, mailer }: DevelopmentDependencies,
  scheduler: Scheduler,
): Router {
  return Router()
    .post('/dev/clock', express.json(), async (request, response) => {
      clock.offsetMs += parseInput(clockSchema, request.body).advanceSeconds * SECOND_MS;
      await scheduler.runDueJobs();
      response.json({ now: clock.getCurrentTime() });
    })
    .post('/dev/random-source', express.json(), (request, response) => {
      randomSource.isFailing = parseInput(randomSourceSchema, request.body).isFailing;
      response.json({ isFailing: randomSource.isFailing });
    })
    .get('/dev/mail', (_request, response) => {
      response.json({ items: mailer.sentMessages });
    });
}

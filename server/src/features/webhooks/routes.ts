import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { z } from 'zod';
import { JSON_BODY_LIMIT_KILOBYTES } from '../../http/error-handler.js';
import { defineRoute } from '../../http/route.js';
import { receiveWebhook } from './receive-webhook.js';

const parseText = promisify(
  express.text({ type: 'application/json', limit: JSON_BODY_LIMIT_KILOBYTES * 1_000 }),
);

/** The signature covers the exact text, which parsing and serialising could change. */
async function readRawBody(request: Request, response: Response): Promise<string> {
  await parseText(request, response);
  return typeof request.body === 'string' ? request.body : '';
}

export const webhookRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/webhooks/paypal',
      operationId: 'receivePayPalWebhook',
      summary: 'Receive a signed event about a payment or payout',
      access: 'public',
      unparsedBody: { contentType: 'application/json', schema: z.looseObject({}) },
      errorStatuses: [400, 413, 502],
    },
    async (dependencies, { request, response }) => {
      const rawBody = await readRawBody(request, response);
      await receiveWebhook(dependencies, { headers: request.headers, rawBody });
    },
  ),
];

import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Context, Member } from './context.js';
import type { IdempotentRequest } from './history.js';

const MAX_ATTEMPT_COUNT = 200;
const RETRY_DELAY_MS = 25;
const RETRYABLE_STATUSES = [502, 503];
/** Concurrent actions invalidate each other, so any of these refusals can be correct. */
const EXPECTED_STATUSES = [200, 204, 401, 402, 403, 404, 409, 429];

interface ApiRequest {
  /** The method and path, such as `GET /wallet`. */
  route: string;
  member?: Member;
  body?: object | string | FormData;
  headers?: Record<string, string>;
}

/** Retries on a randomly chosen instance until one gives a definite answer. */
export async function sendRequest(context: Context, request: ApiRequest) {
  for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const instance = context.random.selectItem(context.cluster.listRunningInstances());
    instance.pendingRequestCount += 1;
    const response = await fetchResponse(instance.url, request).catch(() => null);
    instance.pendingRequestCount -= 1;

    if (response && !RETRYABLE_STATUSES.includes(response.status)) {
      if (!EXPECTED_STATUSES.includes(response.status)) {
        context.history.unexpectedResponses.push(`${request.route}: ${JSON.stringify(response)}`);
      }
      return { ...response, attemptCount };
    }
    await setTimeout(RETRY_DELAY_MS);
  }
  throw new Error(`${request.route} got no definite answer in ${MAX_ATTEMPT_COUNT} attempts`);
}

/** Sends the request once or twice under one key, and returns a success if there was one. */
export async function sendIdempotentRequest(
  context: Context,
  { type, listingId, ...request }: ApiRequest & Pick<IdempotentRequest, 'type' | 'listingId'>,
) {
  const { history } = context;
  const headers = { 'Idempotency-Key': randomUUID() };
  const responses = await sendWithRepeat(context, { ...request, headers });
  const successes = responses.filter(response => response.status === 200);

  if (responses.some(response => response.attemptCount > 1)) {
    history.recordFault('idempotent request retried after a failure');
  }
  history.idempotentRequests.push({
    type,
    listingId,
    userId: request.member.id,
    acknowledgements: successes.map(response => response.body),
    isOutcomeUnknown:
      successes.length === 0 &&
      responses.some(response => response.status === 401 && response.attemptCount > 1),
  });
  return successes[0] ?? responses[0];
}

async function sendWithRepeat(context: Context, request: ApiRequest) {
  const { history, random } = context;
  if (random.generateBoolean(0.1)) {
    history.recordFault('idempotent request sent twice concurrently');
    return Promise.all([sendRequest(context, request), sendRequest(context, request)]);
  }
  if (random.generateBoolean(0.1)) {
    history.recordFault('idempotent request repeated after its response');
    return [await sendRequest(context, request), await sendRequest(context, request)];
  }
  return [await sendRequest(context, request)];
}

async function fetchResponse(baseUrl: string, { route, member, body, headers }: ApiRequest) {
  const [method, path] = route.split(' ');
  const isJsonRequest = typeof body === 'object' && !(body instanceof FormData);
  const response = await fetch(baseUrl + path, {
    method,
    headers: {
      ...(member && { Authorization: `Bearer ${member.token}` }),
      ...(isJsonRequest && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: isJsonRequest ? JSON.stringify(body) : body,
  });
  const isJsonResponse = response.headers.get('Content-Type')?.includes('json');
  return {
    status: response.status,
    body: await (isJsonResponse ? response.json() : response.text()),
  };
}

import nock from 'nock';

export const API_BASE_URL = 'http://api.spotlot.test';
/** What the app takes to be the current time once it has received a response. */
export const SERVER_TIME = '2027-01-10T17:00:00.000Z';

const METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
const responders = new Map();
let requests = [];

class ErrorResponse {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

export function createErrorResponse(status, code, message, fieldErrors?) {
  return new ErrorResponse(status, { code, message, fieldErrors });
}

export const SERVER_ERROR = createErrorResponse(
  500,
  'internal_error',
  'Something went wrong on our side.',
);
/** The connection fails before a response arrives. */
export const NETWORK_FAILURE = Symbol('NETWORK_FAILURE');

/**
 * Answers every request to `route` ("GET /wallet", without a query) until it is mocked again.
 * `response` is a body, an error response or NETWORK_FAILURE, or a function, which may be async,
 * from `{ query, body, headers }` to one of those. A route that is not mocked answers 404.
 */
export function mockRoute(route: string, response: unknown = {}) {
  responders.set(route, typeof response === 'function' ? response : () => response);
}

/** Returns `{ query, body, headers }` of each request that `route` has received. */
export function getRequests(route: string) {
  return requests.filter(request => request.route === route);
}

async function answerRequest(uri, body) {
  const { req: clientRequest } = this;
  const url = new URL(uri, API_BASE_URL);
  const route = `${clientRequest.method} ${url.pathname}`;
  const request = {
    route,
    query: Object.fromEntries(url.searchParams),
    body,
    headers: clientRequest.headers,
  };
  requests.push(request);

  const response = responders.has(route)
    ? await responders.get(route)(request)
    : createErrorResponse(404, 'not_found', `${route} is not mocked`);
  if (response === NETWORK_FAILURE) {
    throw new Error(`Connection reset for ${route}`);
  }
  const headers = { 'X-Server-Time': SERVER_TIME };
  return response instanceof ErrorResponse
    ? [response.status, response.body, headers]
    : [200, response, headers];
}

beforeAll(() => {
  nock.disableNetConnect();
  for (const method of METHODS) {
    nock(API_BASE_URL).persist().intercept(/.*/, method).reply(answerRequest);
  }
});

beforeEach(() => {
  responders.clear();
  requests = [];
});

afterAll(() => {
  nock.cleanAll();
  nock.restore();
});

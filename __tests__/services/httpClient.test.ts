import { createHttpClient } from '../../src/services/httpClient';
import {
  API_BASE_URL,
  createErrorResponse,
  getRequests,
  mockRoute,
  NETWORK_FAILURE,
  SERVER_ERROR,
} from '../support/mockApi';

const httpClient = createHttpClient(API_BASE_URL);

it('times requests out after 15 seconds', () => {
  expect(httpClient.defaults.timeout).toBe(15_000);
});

it.each([
  ['GET', 'a lost connection', 2, NETWORK_FAILURE],
  ['GET', 'a server error', 2, SERVER_ERROR],
  ['GET', 'a refusal', 1, createErrorResponse(403, 'forbidden', 'Not permitted')],
  ['POST', 'a lost connection', 1, NETWORK_FAILURE],
  ['PUT', 'a server error', 1, SERVER_ERROR],
  ['DELETE', 'a lost connection', 1, NETWORK_FAILURE],
])('sends a %s that meets %s %i time(s)', async (method, _description, expectedCount, response) => {
  mockRoute(`${method} /wallet`, response);

  await expect(httpClient.request({ method, url: '/wallet' })).rejects.toThrow();

  expect(getRequests(`${method} /wallet`)).toHaveLength(expectedCount);
});

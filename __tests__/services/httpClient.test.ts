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

// Android's multipart builder refuses any Content-Type other than multipart, such as axios's default.
it("leaves the Content-Type of an upload to React Native's FormData", async () => {
  const request = { open: jest.fn(), setRequestHeader: jest.fn(), send: () => request.ontimeout() };
  global.XMLHttpRequest = jest.fn(() => request);
  // axios recognises React Native's FormData by `getParts`.
  const formData = Object.assign(new FormData(), { getParts: () => [] });
  let nativeClient;
  jest.isolateModules(() => {
    nativeClient = require('../../src/services/httpClient').createHttpClient(API_BASE_URL);
  });

  await expect(
    nativeClient.post('/media', formData, { headers: { Authorization: null } }),
  ).rejects.toThrow('timeout');

  expect(request.setRequestHeader.mock.calls.map(([name]) => name)).toEqual(['Accept']);
});

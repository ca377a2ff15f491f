import axios, { type AxiosInstance } from 'axios';
import axiosRetry from 'axios-retry';

const REQUEST_TIMEOUT_MS = 15_000;

/** A read is retried once after a timeout, network error or 5xx. A write never is. */
export function createHttpClient(baseURL: string): AxiosInstance {
  const httpClient = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  axiosRetry(httpClient, {
    retries: 1,
    shouldResetTimeout: true,
    retryCondition: ({ config, response }) =>
      config?.method === 'get' && (!response || response.status >= 500),
  });
  return httpClient;
}

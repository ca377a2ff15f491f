import { z } from 'zod';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../utils/time.js';
import type { Clock } from '../clock.js';
import { isPayPalError, PayPalError } from './paypal-error.js';
import type { PayPalSettings } from './settings.js';

const TOKEN_EXPIRY_MARGIN_MS = MINUTE_MS;

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

interface RequestOptions {
  method?: 'POST';
  headers?: Record<string, string>;
  body?: string;
}

/** Sends authenticated JSON requests, each with a timeout. */
export class PayPalClient {
  private cachedToken?: { value: string; expiresAt: Date };
  /** Shared by concurrent requests, because PayPal rate-limits token requests. */
  private pendingToken?: Promise<string>;

  constructor(
    private readonly settings: PayPalSettings,
    private readonly clock: Clock,
  ) {}

  async sendRequest(path: string, options: RequestOptions = {}): Promise<unknown> {
    const token = await this.getToken();
    try {
      return await this.sendWithToken(path, options, token);
    } catch (error) {
      if (!isPayPalError(error, 401)) {
        throw error;
      }
      // PayPal can revoke a token before it expires.
      if (this.cachedToken?.value === token) {
        this.cachedToken = undefined;
      }
      return this.sendWithToken(path, options, await this.getToken());
    }
  }

  private sendWithToken(path: string, options: RequestOptions, token: string): Promise<unknown> {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    return this.fetchJson(path, { ...options, headers: { ...headers, ...options.headers } });
  }

  private async getToken(): Promise<string> {
    if (this.cachedToken && this.clock.getCurrentTime() < this.cachedToken.expiresAt) {
      return this.cachedToken.value;
    }
    this.pendingToken ??= this.requestToken().finally(() => {
      this.pendingToken = undefined;
    });
    return this.pendingToken;
  }

  private async requestToken(): Promise<string> {
    const credentials = `${this.settings.PAYPAL_CLIENT_ID}:${this.settings.PAYPAL_CLIENT_SECRET}`;
    const body = await this.fetchJson('/v1/oauth2/token', {
      method: 'POST',
      headers: {
        Authorization: `Basic ${Buffer.from(credentials).toString('base64')}`,
        'Content-Type': 'application/x-www-form-urlencoded',
      },
      body: 'grant_type=client_credentials',
    });
    const { access_token: value, expires_in: lifetimeSeconds } = tokenSchema.parse(body);
    const lifetimeMs = lifetimeSeconds * SECOND_MS - TOKEN_EXPIRY_MARGIN_MS;
    this.cachedToken = {
      value,
      expiresAt: addMilliseconds(this.clock.getCurrentTime(), lifetimeMs),
    };
    return value;
  }

  private async fetchJson(path: string, options: RequestOptions): Promise<unknown> {
    const response = await fetch(this.settings.PAYPAL_BASE_URL + path, {
      ...options,
      redirect: 'error',
      signal: AbortSignal.timeout(this.settings.PAYPAL_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new PayPalError(path, response, await response.json().catch(() => null));
    }
    return response.json();
  }
}

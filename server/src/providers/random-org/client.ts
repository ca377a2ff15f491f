import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import { z } from 'zod';
import { DAY_MS } from '../../utils/time.js';
import type { Clock } from '../clock.js';
import { QUOTA_ERROR_CODES, RandomOrgRefusalError } from './errors.js';
import type { RandomOrgSettings } from './settings.js';

const INVOKE_PATH = '/json-rpc/4/invoke';

const responseSchema = z.object({
  result: z.unknown().optional(),
  error: z.object({ code: z.int(), message: z.string() }).nullish(),
});

const advisoryDelaySchema = z.object({ advisoryDelay: z.number() });

type Params = Record<string, unknown>;

/**
 * A JSON-RPC client that follows RANDOM.ORG's guidelines: one request at a time, `advisoryDelay`
 * between requests, and no use of an exhausted key before midnight UTC. Reviewers read its error
 * messages, so they never contain the API key.
 */
export class RandomOrgClient {
  private readonly enqueueRequest = pLimit(1);
  private nextRequestAtMs = 0;
  private quotaPause?: { error: RandomOrgRefusalError; endsAtMs: number };

  constructor(
    private readonly settings: RandomOrgSettings,
    private readonly clock: Clock,
  ) {}

  invokeMethod<Result>(
    method: string,
    params: Params,
    resultSchema: z.ZodType<Result>,
  ): Promise<Result> {
    return this.enqueueRequest(async () => {
      if ('apiKey' in params) {
        this.assertQuotaAvailable();
      }
      await this.waitForAdvisoryDelay();
      const body = await this.sendRequest(method, params);
      const { result, error } = parseResponse(method, responseSchema, body);
      if (error) {
        throw this.recordRefusal(method, error.code, error.message);
      }
      const advisoryDelayMs = advisoryDelaySchema.safeParse(result).data?.advisoryDelay ?? 0;
      this.nextRequestAtMs = this.getCurrentTimeMs() + advisoryDelayMs;
      return parseResponse(method, resultSchema, result);
    });
  }

  private assertQuotaAvailable(): void {
    if (this.quotaPause && this.getCurrentTimeMs() < this.quotaPause.endsAtMs) {
      throw this.quotaPause.error;
    }
  }

  private async waitForAdvisoryDelay(): Promise<void> {
    const delayMs = this.nextRequestAtMs - this.getCurrentTimeMs();
    if (delayMs > 0) {
      await setTimeout(delayMs);
    }
  }

  private async sendRequest(method: string, params: Params): Promise<unknown> {
    const { RANDOM_ORG_BASE_URL, RANDOM_ORG_TIMEOUT_MS } = this.settings;
    const signal = AbortSignal.timeout(RANDOM_ORG_TIMEOUT_MS);
    const throwFailure = (description: string): never => {
      const reason = signal.aborted ? `timed out after ${RANDOM_ORG_TIMEOUT_MS} ms` : description;
      throw new Error(`RANDOM.ORG ${method} ${reason}`);
    };

    const response = await fetch(RANDOM_ORG_BASE_URL + INVOKE_PATH, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ jsonrpc: '2.0', method, params, id: randomUUID() }),
      // Following a redirect would send the API key to another address.
      redirect: 'manual',
      signal,
    }).catch((error: { cause?: NodeJS.ErrnoException }) =>
      throwFailure(`got no response (${error.cause?.code ?? 'network error'})`),
    );
    if (!response.ok) {
      await response.body?.cancel();
      throwFailure(`returned HTTP status ${response.status}`);
    }
    return response.json().catch(() => throwFailure('returned invalid JSON'));
  }

  private recordRefusal(method: string, code: number, message: string): RandomOrgRefusalError {
    const redactedMessage = message.replaceAll(this.settings.RANDOM_ORG_API_KEY, '[API key]');
    const error = new RandomOrgRefusalError(method, code, redactedMessage);
    if (QUOTA_ERROR_CODES.includes(code)) {
      const nextUtcMidnightMs = (Math.floor(this.getCurrentTimeMs() / DAY_MS) + 1) * DAY_MS;
      this.quotaPause = { error, endsAtMs: nextUtcMidnightMs };
    }
    return error;
  }

  private getCurrentTimeMs(): number {
    return this.clock.getCurrentTime().getTime();
  }
}

function parseResponse<Output>(method: string, schema: z.ZodType<Output>, input: unknown): Output {
  const { success, data } = schema.safeParse(input);
  if (!success) {
    throw new Error(`RANDOM.ORG ${method} returned a response in an unexpected format`);
  }
  return data;
}

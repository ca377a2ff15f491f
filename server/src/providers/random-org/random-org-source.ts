import type { KeyObject } from 'node:crypto';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Clock } from '../clock.js';
import type { RandomSource, SignedIntegerRequest, SignedResult } from '../random-source.js';
import { RandomOrgClient } from './client.js';
import { RandomOrgRefusalError, TICKET_USED_ERROR_CODE } from './errors.js';
import type { RandomOrgSettings } from './settings.js';

const VERIFICATION_FORM_PATH = '/signatures/form';
const MAX_VERIFICATION_URL_LENGTH = 2_046;

/** The service signs the compact JSON of `random` in the received key order, which a record keeps. */
const signedResultSchema = z
  .object({ random: z.record(z.string(), z.unknown()), signature: z.string() })
  .transform(({ random, signature }) => ({ rawResult: JSON.stringify(random), signature }));

const createdTicketsSchema = z.tuple([z.object({ ticketId: z.string().min(1) })]);

const ticketSchema = z.object({
  usedTime: z.string().nullable(),
  result: signedResultSchema.nullish(),
});

/** RANDOM.ORG's Signed API, release 4. */
export class RandomOrgSource implements RandomSource {
  readonly name = 'RANDOM.ORG';
  readonly publicKey: KeyObject;
  private readonly client: RandomOrgClient;
  /** Admits one ticket request at a time to the client's queue, so draws overtake a backlog. */
  private readonly enqueueTicketRequest = pLimit(1);

  constructor(
    private readonly settings: RandomOrgSettings,
    clock: Clock,
  ) {
    this.publicKey = settings.RANDOM_ORG_PUBLIC_KEY;
    this.client = new RandomOrgClient(settings, clock);
  }

  async createTicket(): Promise<string> {
    // showResult lets this server recover a lost result, and lets anyone look it up.
    const params = { apiKey: this.settings.RANDOM_ORG_API_KEY, n: 1, showResult: true };
    const [ticket] = await this.enqueueTicketRequest(() =>
      this.client.invokeMethod('createTickets', params, createdTicketsSchema),
    );
    return ticket.ticketId;
  }

  async getTicketResult(ticketId: string): Promise<SignedResult | null> {
    const ticket = await this.client.invokeMethod('getTicket', { ticketId }, ticketSchema);
    if (ticket.usedTime !== null && !ticket.result) {
      throw new Error(`RANDOM.ORG reports ticket ${ticketId} as used, but returned no result`);
    }
    return ticket.result ?? null;
  }

  async generateSignedInteger(request: SignedIntegerRequest): Promise<SignedResult> {
    const params = {
      apiKey: this.settings.RANDOM_ORG_API_KEY,
      n: 1,
      min: 1,
      max: request.max,
      replacement: false,
      licenseData: this.settings.RANDOM_ORG_LICENSE_DATA,
      userData: request.userData,
      ticketId: request.ticketId,
    };
    try {
      return await this.client.invokeMethod('generateSignedIntegers', params, signedResultSchema);
    } catch (error) {
      const result = isTicketPossiblyUsed(error) && (await this.getTicketResult(request.ticketId));
      if (!result) {
        throw error;
      }
      return result;
    }
  }

  /** Above the length limit it returns the empty form, into which the result can be pasted. */
  getVerificationUrl({ rawResult, signature }: SignedResult): string {
    const formUrl = this.settings.RANDOM_ORG_BASE_URL + VERIFICATION_FORM_PATH;
    const random = Buffer.from(rawResult).toString('base64');
    const url = `${formUrl}?${new URLSearchParams({ format: 'json', random, signature }).toString()}`;
    return url.length <= MAX_VERIFICATION_URL_LENGTH ? url : formUrl;
  }
}

function isTicketPossiblyUsed(error: unknown): boolean {
  return !(error instanceof RandomOrgRefusalError) || error.code === TICKET_USED_ERROR_CODE;
}

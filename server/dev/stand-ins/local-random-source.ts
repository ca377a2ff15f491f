import { createPublicKey, randomBytes, randomInt, sign, type KeyObject } from 'node:crypto';
import type { Clock } from '../../src/providers/clock.js';
import type {
  RandomSource,
  SignedIntegerRequest,
  SignedResult,
} from '../../src/providers/random-source.js';

/** Signs local random numbers in the provider's format, and accepts each ticket once. */
export class LocalRandomSource implements RandomSource {
  readonly name: string = 'Development random source';
  readonly publicKey: KeyObject;
  readonly resultsByTicketId = new Map<string, SignedResult>();
  lastSerialNumber = 0;
  isFailing = false;
  /** Replaces the random number, for repeatable sample data and tests. */
  nextValue: number | null = null;

  constructor(
    private readonly privateKey: KeyObject,
    private readonly clock: Clock,
    private readonly publicUrl: string,
  ) {
    this.publicKey = createPublicKey(privateKey);
  }

  async createTicket(): Promise<string> {
    await this.checkAvailability();
    return randomBytes(8).toString('hex');
  }

  async getTicketResult(ticketId: string): Promise<SignedResult | null> {
    await this.checkAvailability();
    return this.resultsByTicketId.get(ticketId) ?? null;
  }

  async generateSignedInteger(request: SignedIntegerRequest): Promise<SignedResult> {
    await this.checkAvailability();
    if (this.resultsByTicketId.has(request.ticketId)) {
      throw new Error(`Ticket ${request.ticketId} has already been used`);
    }
    this.lastSerialNumber += 1;
    const rawResult = JSON.stringify(this.createRandomObject(request));
    const result = {
      rawResult,
      signature: sign('sha512', Buffer.from(rawResult), this.privateKey).toString('base64'),
    };
    this.resultsByTicketId.set(request.ticketId, result);
    return result;
  }

  getVerificationUrl({ rawResult, signature }: SignedResult): string {
    return `${this.publicUrl}/dev/verification?${new URLSearchParams({ rawResult, signature }).toString()}`;
  }

  protected createRandomObject({ ticketId, max, userData }: SignedIntegerRequest): object {
    return {
      method: 'generateSignedIntegers',
      n: 1,
      min: 1,
      max,
      replacement: false,
      pregeneratedRandomization: null,
      data: [this.nextValue ?? randomInt(1, max + 1)],
      userData,
      ticketData: { ticketId },
      completionTime: this.clock.getCurrentTime().toISOString(),
      serialNumber: this.lastSerialNumber,
    };
  }

  private checkAvailability(): Promise<void> {
    return this.isFailing
      ? Promise.reject(new Error('The random source is set to fail'))
      : Promise.resolve();
  }
}

import type { KeyObject } from 'node:crypto';

export interface DrawUserData {
  listingId: string;
  entriesHash: string;
}

export interface SignedIntegerRequest {
  ticketId: string;
  /** The result is one integer from 1 to `max`. */
  max: number;
  userData: DrawUserData;
}

export interface SignedResult {
  /** The signed text, byte for byte: the JSON `random` object of RANDOM.ORG's Signed API. */
  rawResult: string;
  /** Base64 RSASSA-PKCS1-v1_5 SHA-512 signature of `rawResult`. */
  signature: string;
}

/** An independent service that signs at most one random integer for each ticket. */
export interface RandomSource {
  /** The signer's name, as certificates show it. */
  readonly name: string;
  readonly publicKey: KeyObject;
  createTicket(): Promise<string>;
  /** Returns null while the ticket is unused. */
  getTicketResult(ticketId: string): Promise<SignedResult | null>;
  generateSignedInteger(request: SignedIntegerRequest): Promise<SignedResult>;
  getVerificationUrl(result: SignedResult): string;
}

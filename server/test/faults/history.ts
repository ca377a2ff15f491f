export const FAULT_KINDS = [
  'SIGKILL with requests in flight',
  'connection terminated in a transaction',
  'idempotent request retried after a failure',
  'idempotent request repeated after its response',
  'idempotent request sent twice concurrently',
  'PayPal outage',
  'PayPal timeout',
  'lost createOrder response',
  'lost captureOrder response',
  'lost createPayout response',
  'lost RANDOM.ORG request',
  'lost createTickets response',
  'lost getTicket response',
  'lost generateSignedIntegers response',
  'lost webhook',
  'duplicate webhook',
] as const;

type FaultKind = (typeof FAULT_KINDS)[number];

export interface IdempotentRequest {
  /** The type of the wallet transaction that a success creates. */
  type: 'topup' | 'spot_purchase' | 'bin_purchase' | 'payout';
  userId: string;
  listingId?: string;
  /** The body of every 200 response to this request's key. */
  acknowledgements: object[];
  /** The member was deleted before a retry could return the outcome. */
  isOutcomeUnknown: boolean;
}

/** What the clients and providers observed, recorded without reading the server's ledger. */
export class History {
  /** Requests that moved money and were acknowledged. A bulk refund counts once. */
  moneyOperationCount = 0;
  readonly faultCounts = Object.fromEntries(FAULT_KINDS.map(kind => [kind, 0]));
  readonly idempotentRequests: IdempotentRequest[] = [];
  readonly reversalsByTopupId = new Map<string, object>();
  readonly unexpectedResponses: string[] = [];

  recordFault(kind: FaultKind, count = 1): void {
    this.faultCounts[kind] += count;
  }

  recordMoneyOperation({ status }: { status: number }): void {
    if (status < 300) {
      this.moneyOperationCount += 1;
    }
  }

  /** Returns each acknowledged request merged with its first response. */
  listAcknowledgedRequests(type: IdempotentRequest['type']) {
    return this.idempotentRequests
      .filter(request => request.type === type && request.acknowledgements.length > 0)
      .map(request => ({ ...request, ...request.acknowledgements[0] }));
  }
}

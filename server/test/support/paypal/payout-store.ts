import { createErrorReply, createId, createNotFoundReply, type Reply } from './replies.js';

interface PayoutItem {
  receiver: string;
  amount: { currency: string; value: string };
}

interface BatchRequestBody {
  sender_batch_header: { sender_batch_id: string };
  items: [PayoutItem];
}

interface Batch {
  id: string;
  payoutId: string;
  item: PayoutItem;
  batchStatus: string;
  itemStatus: string;
}

/** The state behind the Payouts API. */
export class PayoutStore {
  readonly batchesByPayoutId = new Map<string, Batch>();
  private readonly batchesById = new Map<string, Batch>();
  /** The `transaction_status` that new items get. */
  initialItemStatus = 'SUCCESS';

  constructor(private readonly baseUrl: string) {}

  findBatch(payoutId: string): Batch {
    const batch = this.batchesByPayoutId.get(payoutId);
    if (!batch) {
      throw new Error(`No PayPal batch has sender_batch_id ${payoutId}`);
    }
    return batch;
  }

  /** Returns the item, which is the resource of a PAYMENT.PAYOUTS-ITEM webhook. */
  setItemStatus(payoutId: string, itemStatus: string): object {
    const batch = this.findBatch(payoutId);
    batch.itemStatus = itemStatus;
    return renderItem(batch);
  }

  handleCreatePayout(rawBody: string): Reply {
    const request = JSON.parse(rawBody) as BatchRequestBody;
    const payoutId = request.sender_batch_header.sender_batch_id;
    const originalBatch = this.batchesByPayoutId.get(payoutId);
    if (originalBatch) {
      const link = [
        { rel: 'self', href: `${this.baseUrl}/v1/payments/payouts/${originalBatch.id}` },
      ];
      const details = [{ field: 'SENDER_BATCH_ID', issue: 'The batch already exists', link }];
      return createErrorReply(400, 'USER_BUSINESS_ERROR', { details });
    }
    const batch: Batch = {
      id: createId(),
      payoutId,
      item: request.items[0],
      batchStatus: 'SUCCESS',
      itemStatus: this.initialItemStatus,
    };
    this.batchesById.set(batch.id, batch);
    this.batchesByPayoutId.set(payoutId, batch);
    return { status: 201, body: { batch_header: renderHeader(batch, 'PENDING') } };
  }

  handleGetPayout(batchId: string): Reply {
    const batch = this.batchesById.get(batchId);
    if (!batch) {
      return createNotFoundReply();
    }
    const body = {
      batch_header: renderHeader(batch, batch.batchStatus),
      items: [renderItem(batch)],
    };
    return { status: 200, body };
  }
}

function renderHeader({ id, payoutId }: Batch, batchStatus: string): object {
  return {
    payout_batch_id: id,
    batch_status: batchStatus,
    sender_batch_header: { sender_batch_id: payoutId },
  };
}

function renderItem({ id, item, itemStatus }: Batch): object {
  return {
    payout_item_id: `ITEM${id}`,
    payout_batch_id: id,
    transaction_status: itemStatus,
    payout_item: item,
  };
}

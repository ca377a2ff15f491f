import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type Express, type Request, type RequestHandler } from 'express';
import { OrderStore } from './order-store.js';
import { PayoutStore } from './payout-store.js';
import { createErrorReply, createId, type Reply } from './replies.js';
import { handleVerifyWebhook, WEBHOOK_ID } from './webhook-signer.js';

const CLIENT_ID = 'test-client-id';
const CLIENT_SECRET = 'test-client-secret';
const TOKEN_LIFETIME_SECONDS = 9 * 60 * 60;

type PayPalOperation =
  | 'createToken'
  | 'createOrder'
  | 'getOrder'
  | 'captureOrder'
  | 'getCapture'
  | 'createPayout'
  | 'getPayout'
  | 'verifyWebhook';

/**
 * `disconnect` and `timeout` perform the operation and lose its response, by closing the
 * connection or never answering. A `Reply` is sent instead of performing the operation.
 */
type PayPalFault = 'disconnect' | 'timeout' | Reply;

interface OperationRequest {
  headers: IncomingHttpHeaders;
  rawBody: string;
  resourceId: string;
  requestId: string | undefined;
}

/** A stateful stand-in for the parts of PayPal's REST API that the adapter calls. */
export class PayPalServer {
  readonly orders: OrderStore;
  readonly payouts: PayoutStore;
  /** The environment variables that point a Spotlot server here. */
  readonly settings: Record<string, string>;
  readonly exchanges: (OperationRequest & { operation: PayPalOperation; reply: Reply })[] = [];
  readonly accessTokens = new Set<string>();
  /** Decides on a fault for each request that has none from `failNextRequest`. */
  chooseFault?: (operation: PayPalOperation) => PayPalFault | undefined;
  private readonly nextFaults = new Map<PayPalOperation, PayPalFault>();

  constructor(private readonly server: Server) {
    const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    this.orders = new OrderStore(baseUrl);
    this.payouts = new PayoutStore(baseUrl);
    this.settings = {
      PAYPAL_BASE_URL: baseUrl,
      PAYPAL_CLIENT_ID: CLIENT_ID,
      PAYPAL_CLIENT_SECRET: CLIENT_SECRET,
      PAYPAL_WEBHOOK_ID: WEBHOOK_ID,
    };
    server.on('request', this.createApp());
  }

  failNextRequest(operation: PayPalOperation, fault: PayPalFault): void {
    this.nextFaults.set(operation, fault);
  }

  listRequests(operation: PayPalOperation): OperationRequest[] {
    return this.exchanges.filter(exchange => exchange.operation === operation);
  }

  async stop(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  private createApp(): Express {
    const { orders, payouts } = this;
    const app = express().use(express.text({ type: '*/*', limit: '1mb' }));
    const addRoute = (
      operation: PayPalOperation,
      method: 'get' | 'post',
      path: string,
      handleRequest: (request: OperationRequest) => Reply,
    ): void => {
      app[method](path, this.createHandler(operation, handleRequest));
    };

    addRoute('createToken', 'post', '/v1/oauth2/token', () => this.issueToken());
    addRoute('createOrder', 'post', '/v2/checkout/orders', ({ rawBody, requestId }) =>
      orders.handleCreateOrder(rawBody, requestId),
    );
    addRoute('getOrder', 'get', '/v2/checkout/orders/:id', ({ resourceId }) =>
      orders.handleGetOrder(resourceId),
    );
    addRoute('captureOrder', 'post', '/v2/checkout/orders/:id/capture', request =>
      orders.handleCaptureOrder(request.resourceId, request.requestId),
    );
    addRoute('getCapture', 'get', '/v2/payments/captures/:id', ({ resourceId }) =>
      orders.handleGetCapture(resourceId),
    );
    addRoute('createPayout', 'post', '/v1/payments/payouts', ({ rawBody }) =>
      payouts.handleCreatePayout(rawBody),
    );
    addRoute('getPayout', 'get', '/v1/payments/payouts/:id', ({ resourceId }) =>
      payouts.handleGetPayout(resourceId),
    );
    addRoute('verifyWebhook', 'post', '/v1/notifications/verify-webhook-signature', ({ rawBody }) =>
      handleVerifyWebhook(rawBody),
    );
    // The approval URL: a POST stands for the payer's approval.
    app.post('/checkout/:topupId', (request, response) => {
      const { id, returnUrl } = orders.approveOrder(request.params.topupId);
      response.redirect(303, `${returnUrl}?token=${id}&PayerID=TESTPAYER`);
    });
    return app;
  }

  private createHandler(
    operation: PayPalOperation,
    handleRequest: (request: OperationRequest) => Reply,
  ): RequestHandler {
    return (httpRequest, response) => {
      const request = readRequest(httpRequest);
      const fault = this.nextFaults.get(operation) ?? this.chooseFault?.(operation);
      this.nextFaults.delete(operation);
      const refusal = typeof fault === 'object' ? fault : this.checkCredentials(operation, request);
      const reply = refusal ?? handleRequest(request);
      this.exchanges.push({ ...request, operation, reply });

      if (fault === 'disconnect') {
        response.destroy();
      } else if (fault !== 'timeout') {
        response.status(reply.status).json(reply.body);
      }
    };
  }

  private checkCredentials(
    operation: PayPalOperation,
    { headers: { authorization = '' }, rawBody }: OperationRequest,
  ): Reply | undefined {
    const isAuthenticated =
      operation === 'createToken'
        ? authorization === `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}` &&
          rawBody === 'grant_type=client_credentials'
        : this.accessTokens.has(authorization.replace('Bearer ', ''));
    return isAuthenticated ? undefined : createErrorReply(401, 'AUTHENTICATION_FAILURE');
  }

  private issueToken(): Reply {
    const token = createId();
    this.accessTokens.add(token);
    const body = { access_token: token, token_type: 'Bearer', expires_in: TOKEN_LIFETIME_SECONDS };
    return { status: 200, body };
  }
}

export async function startPayPalServer(): Promise<PayPalServer> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return new PayPalServer(server);
}

function readRequest(request: Request): OperationRequest {
  return {
    headers: request.headers,
    rawBody: typeof request.body === 'string' ? request.body : '',
    resourceId: String(request.params.id),
    requestId: request.get('PayPal-Request-Id'),
  };
}

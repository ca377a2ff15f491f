import { createHash, generateKeyPair, randomBytes, randomInt, sign } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { promisify } from 'node:util';
import type { SignedIntegerRequest } from '../../src/providers/random-source.js';

const API_KEY = '00000000-1111-4222-8333-444444444444';

// The service's key size, which decides the length of verification URLs.
const { publicKey, privateKey } = await promisify(generateKeyPair)('rsa', { modulusLength: 4096 });

type Params = SignedIntegerRequest & Record<string, unknown>;
type SignedOutput = { random: { data: number[] } & Record<string, unknown>; signature: string };
type Outcome = { result: unknown } | { error: { code: number; message: string; data: null } };

interface RpcRequest {
  id: string;
  method: string;
  params: Params;
}

/** A lost or stalled response comes after the request took effect. The other faults have none. */
type Fault =
  | 'lose_request'
  | 'lose_response'
  | 'stall_response'
  | { errorCode: number }
  | { httpStatus: number; body: string };

/** RANDOM.ORG's Signed API on loopback, written from its documentation. It signs with a test key. */
export class RandomOrgServer {
  readonly requests: RpcRequest[] = [];
  readonly results: { ticketId: string; listingId: string; output: SignedOutput }[] = [];
  advisoryDelayMs = 0;
  /** The generated integer. It is random when this is undefined. */
  nextValue?: number;
  /** Called for each request. The response waits for a returned promise. */
  selectFault: (request: RpcRequest) => Fault | void | Promise<Fault | void> = () => undefined;
  private readonly showResultByTicketId = new Map<string, boolean>();
  private readonly server = createServer((request, response) => {
    // Reading fails when the client is killed during a request.
    this.handleRequest(request, response).catch(() => response.destroy());
  });

  static async start(): Promise<RandomOrgServer> {
    const randomOrg = new RandomOrgServer();
    await once(randomOrg.server.listen(0, '127.0.0.1'), 'listening');
    return randomOrg;
  }

  /** The environment variables that direct the adapter to this server. */
  get settings(): Record<string, string> {
    return {
      RANDOM_ORG_BASE_URL: `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`,
      RANDOM_ORG_API_KEY: API_KEY,
      RANDOM_ORG_PUBLIC_KEY: publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    };
  }

  countTicketResults(ticketId: string): number {
    return this.results.filter(result => result.ticketId === ticketId).length;
  }

  async stop(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const isJson = request.headers['content-type'] === 'application/json';
    if (request.method !== 'POST' || request.url !== '/json-rpc/4/invoke' || !isJson) {
      response.writeHead(404).end();
      return;
    }
    const rpcRequest = (await json(request)) as RpcRequest;
    this.requests.push(rpcRequest);

    const fault = await this.selectFault(rpcRequest);
    if (fault === 'lose_request') {
      response.destroy();
      return;
    }
    if (typeof fault === 'object' && 'httpStatus' in fault) {
      response.writeHead(fault.httpStatus).end(fault.body);
      return;
    }
    const outcome =
      typeof fault === 'object' ? buildError(fault.errorCode) : this.invokeMethod(rpcRequest);
    if (fault === 'lose_response') {
      response.destroy();
    } else if (fault !== 'stall_response') {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify({ jsonrpc: '2.0', ...outcome, id: rpcRequest.id }));
    }
  }

  private invokeMethod({ method, params }: RpcRequest): Outcome {
    if (method !== 'getTicket' && params.apiKey !== API_KEY) {
      return buildError(400);
    }
    if (method === 'createTickets') {
      const ticketId = randomBytes(8).toString('hex');
      this.showResultByTicketId.set(ticketId, params.showResult === true);
      return { result: [{ ...buildTicketData(ticketId), creationTime: formatCurrentTime() }] };
    }
    const showResult = this.showResultByTicketId.get(params.ticketId);
    if (showResult === undefined) {
      return buildError(420);
    }
    const output = this.results.find(result => result.ticketId === params.ticketId)?.output;
    if (method === 'getTicket') {
      return { result: buildTicket(params.ticketId, showResult, output) };
    }
    if (method === 'generateSignedIntegers') {
      return output ? buildError(422) : { result: this.generateOutput(params) };
    }
    return buildError(-32601);
  }

  private generateOutput(params: Params): SignedOutput {
    const { ticketId, n, min, max, userData, replacement = true, licenseData = null } = params;
    const random = {
      method: 'generateSignedIntegers',
      hashedApiKey: createHash('sha512').update(API_KEY).digest('base64'),
      n,
      min,
      max,
      replacement,
      base: 10,
      pregeneratedRandomization: null,
      data: [this.nextValue ?? randomInt(1, max + 1)],
      license: {
        type: 'test',
        text: 'Signed by a loopback test server with a key generated for this run',
        infoUrl: null,
      },
      licenseData,
      userData,
      ticketData: buildTicketData(ticketId),
      completionTime: formatCurrentTime(),
      serialNumber: this.results.length + 1,
    };
    const signature = sign('sha512', Buffer.from(JSON.stringify(random)), privateKey);
    const output = {
      random,
      signature: signature.toString('base64'),
      advisoryDelay: this.advisoryDelayMs,
    };
    this.results.push({ ticketId, listingId: userData.listingId, output });
    return output;
  }
}

function buildTicketData(ticketId: string): object {
  return { ticketId, previousTicketId: null, nextTicketId: null };
}

function buildTicket(ticketId: string, showResult: boolean, output?: SignedOutput): object {
  return {
    ...buildTicketData(ticketId),
    showResult,
    usedTime: output?.random.completionTime ?? null,
    serialNumber: output?.random.serialNumber ?? null,
    result: showResult ? (output ?? null) : undefined,
  };
}

/** The message quotes the API key, so that tests notice when an adapter passes it on. */
function buildError(code: number): Outcome {
  return { error: { code, message: `Request with key ${API_KEY} refused`, data: null } };
}

/** The service's format, such as `2021-03-26 15:19:59Z`. */
function formatCurrentTime(): string {
  return `${new Date().toISOString().slice(0, 19).replace('T', ' ')}Z`;
}

import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import path from 'node:path';

export const PASSWORD = 'correct-password';
export const APPROVED_CARD_NUMBER = '4242424242424242';
export const DECLINED_CARD_NUMBER = '4000000000000002';
export const PHOTO_DIRECTORY = path.join(__dirname, '../../server/dev/seed/photos');
export const PHOTO_PATH = path.join(PHOTO_DIRECTORY, 'rookie-card.jpg');

export function createRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Prepares a test's starting state through the server's public API. */
export class Marketplace {
  constructor(server) {
    this.server = server;
  }

  /** `route` is a method and a path: "POST /listings". `member` is null for no session. */
  async sendRequest(member, route: string, body?: object) {
    const [method, urlPath] = route.split(' ');
    const isForm = body instanceof FormData;
    const response = await fetch(this.server.url + urlPath, {
      method,
      headers: {
        ...(member && { Authorization: `Bearer ${member.token}` }),
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${route} answered ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? undefined : response.json();
  }

  /** Returns the member's session: `{ token, user }`. */
  async createMember({ balanceCents = 0, ...overrides } = {}) {
    const input = {
      email: `${randomUUID()}@example.com`,
      password: PASSWORD,
      dob: '1990-05-20',
      country: 'US',
      ...overrides,
    };
    const member = await this.sendRequest(null, 'POST /auth/signup', input);
    if (balanceCents > 0) {
      const { approvalUrl } = await this.sendRequest(member, 'POST /wallet/topups', {
        amount: balanceCents,
        method: 'card',
      });
      await fetch(approvalUrl, {
        method: 'POST',
        body: new URLSearchParams({ cardNumber: APPROVED_CARD_NUMBER }),
      });
    }
    return member;
  }

  async getReviewer() {
    if (!this.reviewer) {
      const { token, user } = await this.createMember();
      await this.server.runScript('src/commands/grant-reviewer.ts', user.email);
      this.reviewer = { token, user: await this.sendRequest({ token }, 'GET /me') };
    }
    return this.reviewer;
  }

  /** Ten spots of 5.00 for 7 days, with a Buy It Now price of 60.00. `seller` is a session. */
  async createPendingListing({ seller, ...overrides } = {}) {
    seller ??= await this.createMember();
    const form = new FormData();
    form.append('photos', await openAsBlob(PHOTO_PATH), 'card.jpg');
    const { urls } = await this.sendRequest(seller, 'POST /media', form);
    const { id } = await this.sendRequest(seller, 'POST /listings', {
      title: 'Rookie card',
      category: 'sports_cards',
      condition: 'Graded',
      description: 'Sharp corners.',
      photoUrls: urls,
      totalPriceCents: 5_000,
      spotCount: 10,
      binPriceCents: (overrides.totalPriceCents ?? 5_000) + 1_000,
      durationDays: 7,
      shippingRegion: 'domestic',
      ...overrides,
    });
    return { ...(await this.sendRequest(seller, `POST /listings/${id}/submit`)), seller };
  }

  async createLiveListing(overrides = {}) {
    const { id, revision, seller } = await this.createPendingListing(overrides);
    return {
      ...(await this.sendRequest(await this.getReviewer(), `POST /review/${id}/approve`, {
        revision,
      })),
      seller,
    };
  }

  async buySpots(member, listing, spotNumbers: number[]) {
    await this.sendRequest(member, `POST /listings/${listing.id}/holds`, { spotNumbers });
    await this.sendRequest(member, `POST /listings/${listing.id}/purchase`, { spotNumbers });
  }

  /** Resolves once the jobs that became due have run. */
  advanceClock(advanceSeconds: number) {
    return this.sendRequest(null, 'POST /dev/clock', { advanceSeconds });
  }
}

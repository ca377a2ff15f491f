import { LocalRandomSource } from '../../dev/stand-ins/local-random-source.js';

/** Returns `nextValue`, signed with a test key. */
export class FakeRandomSource extends LocalRandomSource {
  override readonly name = 'Test random source';
  nextValue = 1;
  /** Replaces fields of the signed object. */
  signedFieldOverrides = {};
  /** Uses the ticket and then fails, as a timeout after generation does. */
  isLosingResponses = false;

  override async generateSignedInteger(request) {
    const result = await super.generateSignedInteger(request);
    if (this.isLosingResponses) {
      throw new Error(`The response for ticket ${request.ticketId} timed out`);
    }
    return result;
  }

  protected override createRandomObject(request) {
    return {
      ...super.createRandomObject(request),
      data: [this.nextValue],
      ...this.signedFieldOverrides,
    };
  }
}

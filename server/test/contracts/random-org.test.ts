import { describe, expect, it, onTestFinished } from 'vitest';
import { parseSettings } from '../../src/config.js';
import { systemClock } from '../../src/providers/clock.js';
import { RandomOrgSource } from '../../src/providers/random-org/random-org-source.js';
import { randomOrgSettingsSchema } from '../../src/providers/random-org/settings.js';
import { isSignatureValid } from '../../src/providers/verify-signature.js';
import { readContractFile, readContractJson } from '../support/contract-data.js';
import { RandomOrgServer } from '../support/random-org-server.js';

const samples = readContractJson('random-org/signed-responses.json');
const publicKey = randomOrgSettingsSchema.shape.RANDOM_ORG_PUBLIC_KEY.parse(
  readContractFile('random-org/public-key.pem'),
);

async function startServer() {
  const server = await RandomOrgServer.start();
  onTestFinished(() => server.stop());
  const settings = parseSettings(randomOrgSettingsSchema, server.settings);
  return { server, source: new RandomOrgSource(settings, systemClock) };
}

function generateInteger(source: RandomOrgSource, ticketId: string) {
  const userData = { listingId: 'listing', entriesHash: 'hash' };
  return source.generateSignedInteger({ ticketId, max: 10, userData });
}

/** Returns what the adapter makes of a response that holds `result`. */
async function replayResult(result) {
  const { server, source } = await startServer();
  // Indented, because the whitespace of the response is not part of the signed text.
  server.selectFault = () => ({ httpStatus: 200, body: JSON.stringify({ result }, null, 2) });
  return generateInteger(source, 'ticket');
}

describe.each(samples)('published response $name', ({ random, signature, signedText }) => {
  it('yields the signed text byte for byte', async () => {
    expect((await replayResult({ random, signature })).rawResult).toBe(signedText);
  });

  it("verifies with RANDOM.ORG's public key", async () => {
    expect(isSignatureValid(await replayResult({ random, signature }), publicKey)).toBe(true);
  });

  it.each([
    ['value', { ...random, data: random.data.with(0, random.data[0] + 1) }],
    ['serialNumber', { ...random, serialNumber: random.serialNumber + 1 }],
    ['userData', { ...random, userData: { listingId: 'another' } }],
    ['key order', Object.fromEntries(Object.entries(random).reverse())],
  ])('does not verify with an altered %s', async (_description, alteredRandom) => {
    const result = await replayResult({ random: alteredRandom, signature });

    expect(isSignatureValid(result, publicKey)).toBe(false);
  });
});

it('reproduces the published verification URL', async () => {
  const { server, source } = await startServer();
  const sample = samples.find(candidate => candidate.publishedVerificationUrl);
  const publishedOrigin = new URL(sample.publishedVerificationUrl).origin;

  const url = source.getVerificationUrl({
    rawResult: sample.signedText,
    signature: sample.signature,
  });

  expect(url.replace(server.settings.RANDOM_ORG_BASE_URL, publishedOrigin)).toBe(
    sample.publishedVerificationUrl,
  );
});

it('has a loopback server that signs the published fields in the published order', async () => {
  const { source } = await startServer();
  const sample = samples.find(candidate => candidate.random.ticketData);

  const { rawResult } = await generateInteger(source, await source.createTicket());

  expect(Object.keys(JSON.parse(rawResult))).toEqual(Object.keys(sample.random));
});

// @ts-check
// JavaScript, because Node loads a worker's file itself, without tsx or Vitest.
import decodeHeic from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

/**
 * Returns `{ width, height, data }`, and transfers the RGBA pixels instead of copying them.
 *
 * @param {Uint8Array} buffer
 */
export default async function decodeImage(buffer) {
  const image = await decodeHeic({ buffer });
  return move({ [transferableSymbol]: [image.data.buffer], [valueSymbol]: image });
}

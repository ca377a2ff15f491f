import { Piscina } from 'piscina';
import { SECOND_MS } from '../../utils/time.js';

interface RgbaImage {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

const DECODE_TIMEOUT_MS = 90 * SECOND_MS;

// WebAssembly memory never shrinks, so there is one worker and it exits when idle.
const workerPool = new Piscina<Uint8Array, RgbaImage>({
  filename: new URL('./heic-worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: SECOND_MS,
});

/** The prebuilt sharp has no HEVC decoder. heic-decode is synchronous, so it runs in a worker. */
export function decodeHeic(content: Buffer): Promise<RgbaImage> {
  return workerPool.run(content, { signal: AbortSignal.timeout(DECODE_TIMEOUT_MS) });
}

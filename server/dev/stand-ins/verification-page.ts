import escapeHtml from 'escape-html';
import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../../src/http/validation.js';
import type { RandomSource } from '../../src/providers/random-source.js';
import { isSignatureValid } from '../../src/providers/verify-signature.js';
import { renderPage } from './render-page.js';

const signedResultSchema = z.object({ rawResult: z.string(), signature: z.string() });

export function createVerificationPageRouter(randomSource: RandomSource): Router {
  return Router().get('/dev/verification', (request, response) => {
    const result = parseInput(signedResultSchema, request.query);
    const isValid = isSignatureValid(result, randomSource.publicKey);
    response.send(
      renderPage(
        isValid ? 'Signature is valid' : 'Signature is not valid',
        `<p>Checked with this development server's own key. No independent service was involved.</p>
        <section><strong>Signed text</strong><pre>${escapeHtml(result.rawResult)}</pre></section>`,
      ),
    );
  });
}

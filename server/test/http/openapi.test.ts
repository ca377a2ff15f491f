import { expect, it } from 'vitest';
import storedDocument from '../../openapi.json' with { type: 'json' };
import { createOpenApiDocument } from '../../src/http/openapi.js';
import { routes } from '../../src/routes.js';

it('matches the route schemas; `npm run generate` in the project root updates it', () => {
  expect(storedDocument).toEqual(createOpenApiDocument(routes));
});

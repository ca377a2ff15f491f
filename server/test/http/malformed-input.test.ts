import { inspect } from 'node:util';
import { expect, it } from 'vitest';
import { expectBalancedLedger } from '../support/races.js';
import { createClient } from '../support/test-server.js';
import { createReviewer } from '../support/users.js';
import { listMutations } from './malformed-requests.js';
import { operations, sendRequest } from './openapi-operations.js';
import { VALID_REQUEST_FACTORIES } from './valid-requests.js';

const operationsWithInput = operations.filter(
  operation => operation.parameters.length > 0 || operation.requestBody,
);

async function createValidRequest({ operationId }) {
  return VALID_REQUEST_FACTORIES[operationId]?.() ?? { user: await createReviewer() };
}

async function fetchStatus(operation, request) {
  return (await sendRequest(request.user?.client ?? createClient(), operation, request)).status;
}

it.each(operationsWithInput)(
  '$operationId answers no malformed input with a server error',
  async operation => {
    let request = await createValidRequest(operation);
    const failedMutations = [];

    for (const index of listMutations(operation, request).keys()) {
      // Listed again, because `request` may since have been replaced.
      const mutation = listMutations(operation, request)[index];
      const status = await fetchStatus(operation, { ...request, ...mutation });
      if (status >= 500) {
        failedMutations.push(inspect(mutation, { maxStringLength: 40, maxArrayLength: 3 }));
      }
      // An accepted write or a reached limit would hide the following inputs behind 409 or 429.
      if (operation.method !== 'get' && (status < 400 || status === 429)) {
        request = await createValidRequest(operation);
      }
    }

    expect(failedMutations).toEqual([]);
    expect(await fetchStatus(operation, request), 'status of the valid request').toBeLessThan(300);
    await expectBalancedLedger();
  },
);

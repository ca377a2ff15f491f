import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createClient } from '../support/test-server.js';
import { createUser } from '../support/users.js';
import {
  MEMBER_OPERATION_IDS,
  PUBLIC_OPERATION_IDS,
  REVIEWER_OPERATION_IDS,
} from './access-table.js';
import { operations, sendRequest } from './openapi-operations.js';

function callOperation(client, operationId: string) {
  const operation = operations.find(candidate => candidate.operationId === operationId);
  return sendRequest(client, operation, { path: { id: randomUUID(), number: 1 } });
}

it('has one entry in access-table.ts for each operation of openapi.json', () => {
  const listedIds = [...PUBLIC_OPERATION_IDS, ...MEMBER_OPERATION_IDS, ...REVIEWER_OPERATION_IDS];

  expect(listedIds.sort()).toEqual(operations.map(operation => operation.operationId).sort());
});

it.each(PUBLIC_OPERATION_IDS)('%s needs no session', async operationId => {
  const { status } = await callOperation(createClient(), operationId);

  expect(status).toBeOneOf([200, 400, 404]);
});

it.each([...MEMBER_OPERATION_IDS, ...REVIEWER_OPERATION_IDS])(
  '%s is 401 without a session',
  async operationId => {
    await callOperation(createClient(), operationId).expect(401);
  },
);

it.each(MEMBER_OPERATION_IDS)('%s needs no reviewer flag', async operationId => {
  const { status } = await callOperation((await createUser()).client, operationId);

  expect(status).not.toBeOneOf([401, 403, 500]);
});

it.each(REVIEWER_OPERATION_IDS)('%s is 403 for a member', async operationId => {
  await callOperation((await createUser()).client, operationId).expect(403);
});

import { randomBytes } from 'node:crypto';

export interface Reply {
  status: number;
  body: object;
}

export function createId(): string {
  return randomBytes(8).toString('hex').toUpperCase();
}

export function createErrorReply(status: number, name: string, fields: object = {}): Reply {
  return { status, body: { name, message: name, debug_id: createId(), ...fields } };
}

export function createIssueReply(issue: string, description = issue, fields: object = {}): Reply {
  return createErrorReply(422, 'UNPROCESSABLE_ENTITY', {
    details: [{ issue, description }],
    ...fields,
  });
}

export function createNotFoundReply(): Reply {
  return createErrorReply(404, 'RESOURCE_NOT_FOUND', {
    details: [{ issue: 'INVALID_RESOURCE_ID' }],
  });
}

import type { operations } from './openapi';

export type * from './openapi';

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : never;

export type ResponseOf<Id extends keyof operations> = operations[Id]['responses'] extends {
  200: infer Response;
}
  ? JsonContent<Response>
  : void;

export type BodyOf<Id extends keyof operations> = JsonContent<operations[Id]['requestBody']>;

/** An operation's query parameters, without the page number. */
export type QueryOf<Id extends keyof operations> = Omit<
  NonNullable<operations[Id]['parameters']['query']>,
  'page'
>;

export interface Page<Item> {
  items: Item[];
  nextPage: ResponseOf<'listTransactions'>['nextPage'];
}

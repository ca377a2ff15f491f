import type { Deployment } from '../support/deployment.js';
import type { Cluster } from './cluster.js';
import type { History } from './history.js';
import type { SeededRandom } from './seeded-random.js';

export interface Member {
  id: string;
  email: string;
  token: string;
  country: 'CA' | 'US';
  currency: 'CAD' | 'USD';
  photoUrls: string[];
}

/** Each concurrent client has its own `random` and shares the rest. */
export interface Context extends Pick<Deployment, 'db' | 'paypal' | 'randomOrg'> {
  cluster: Cluster;
  history: History;
  random: SeededRandom;
  /** The members who start actions. They both buy and sell, so their wallet locks collide. */
  activeMembers: Member[];
  /** Everyone who has signed up. */
  membersById: Map<string, Member>;
  reviewer: Member;
}

export async function queryRows({ db }: Context, statement: string, values: unknown[] = []) {
  return (await db.$client.query(statement, values)).rows;
}

/** Returns undefined when `statement` matches no row. */
export async function selectRandomRow(context: Context, statement: string, values: unknown[] = []) {
  return context.random.selectItem(await queryRows(context, statement, values));
}

import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from './database.js';

/**
 * Declares a query that is built once per connection and planned once by PostgreSQL. Use it on
 * frequently called routes. `name` must be unique in the server.
 */
export function definePreparedQuery<PreparedQuery>(
  name: string,
  buildQuery: (db: Queryable) => { prepare(name: string): PreparedQuery },
): (db: Queryable) => PreparedQuery {
  const queriesByDatabase = new WeakMap<Queryable, PreparedQuery>();
  return db => {
    const query = queriesByDatabase.get(db) ?? buildQuery(db).prepare(name);
    queriesByDatabase.set(db, query);
    return query;
  };
}

/** Refers to the value that `execute` receives under `name`. */
export function bindParameter(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

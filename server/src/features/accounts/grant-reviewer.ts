import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';

export async function grantReviewer(db: Queryable, email: string): Promise<void> {
  const { rowCount } = await db
    .update(users)
    .set({ isReviewer: true })
    .where(sql`lower(${users.email}) = lower(${email.trim()})`);
  if (rowCount === 0) {
    throw new Error(`No account has the email ${email}`);
  }
}

import { sql } from 'kysely';

/**
 * An SQL test of whether the user in one column has blocked the user in another. It is a scalar
 * sub-select so that it is one index look-up for each row, and never a join that reorders them.
 */
export const isBlockedBy = (userColumn: string, otherColumn: string) =>
  sql.raw<boolean>(`(
    select true from blocks where blocks.user_id = ${userColumn} and blocked_id = ${otherColumn}
  ) is not null`);

import type { SanctionsMatch } from '@florin/database';
import type { Context } from '#lib/context';

/** Called outside any transaction. */
export const screenName = async (
  _context: Context,
  _name: string,
  _dob?: string,
): Promise<SanctionsMatch | undefined> => undefined;

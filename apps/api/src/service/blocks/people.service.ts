import type { Person } from '@florin/contract';
import { Result } from 'neverthrow';
import type { Context } from '#lib/context';
import { countRowsToRead, readCursor, toPage } from '#lib/database/paging';
import { findEntries, getPosition, toTransaction } from '#service/activity/activity.service';
import { shortName } from '#service/auth/users.service';
import { lookUpPerson, readHandle } from '#service/requests/people';
import { findBlock } from './blocks.repository';

export const getPerson = async (context: Context, userId: string, typed: string) =>
  (await lookUpPerson(context, userId, typed)).asyncMap(
    async ({ id, handle, legalName }): Promise<Person> => ({
      handle,
      name: shortName(legalName),
      blocked: (await findBlock(context.db, userId, id)) !== undefined,
    }),
  );

/** A stranger and an unused handle both give an empty list, so this is not a payee look-up. */
export const listTransactionsWith = (
  { db }: Context,
  userId: string,
  typed: string,
  { limit, cursor }: { limit?: number; cursor?: string },
) =>
  Result.combine([readHandle(typed), readCursor(cursor, ['time', 'number'])]).asyncMap(
    async ([withHandle, position]) =>
      toPage(
        await findEntries(db, { userId, withHandle }, countRowsToRead(limit), position),
        limit,
        getPosition,
        toTransaction,
      ),
  );

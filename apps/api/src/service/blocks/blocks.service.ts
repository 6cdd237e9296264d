import type { Context } from '#lib/context';
import { countRowsToRead, readCursor, toPage } from '#lib/database/paging';
import { inTransaction } from '#lib/database/transaction';
import { shortName } from '#service/auth/users.service';
import { lookUpPerson, readHandle } from '#service/requests/people';
import { formatCounterparty } from '#service/transfers/payee';
import { deleteBlock, findBlockedPeople, insertBlock, removeFromInbox } from './blocks.repository';

/** Requests and references are hidden as they are read. Only the inbox keeps a copy of their words. */
export const blockPerson = async (context: Context, userId: string, handle: string) =>
  (await lookUpPerson(context, userId, handle)).asyncMap(person =>
    inTransaction(context.db, async tx => {
      await insertBlock(tx, { userId, blockedId: person.id, createdAt: context.clock.now() });
      await removeFromInbox(tx, userId, person.id, `From ${formatCounterparty(person)}`);
    }),
  );

/** It succeeds for any handle, so it reveals nothing and does not count as a payee look-up. */
export const unblockPerson = ({ db }: Context, userId: string, typed: string) =>
  readHandle(typed).asyncMap(handle => deleteBlock(db, userId, handle));

export const listBlockedPeople = (
  { db }: Context,
  userId: string,
  { limit, cursor }: { limit?: number; cursor?: string },
) =>
  readCursor(cursor, ['text']).asyncMap(async position =>
    toPage(
      await findBlockedPeople(db, userId, countRowsToRead(limit), position?.[0]),
      limit,
      ({ handle }) => [handle],
      ({ handle, legalName }) => ({ handle, name: shortName(legalName) }),
    ),
  );

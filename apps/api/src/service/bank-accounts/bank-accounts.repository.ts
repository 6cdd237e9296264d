import type { UkAccount } from '@florin/banking';
import type { Db, Row } from '@florin/database';
import { sql } from 'kysely';

const open = (db: Db) => db.selectFrom('bankAccounts').where('status', '=', 'open');

export const findAccountsOf = (db: Db, userId: string) =>
  open(db).selectAll().where('userId', '=', userId).orderBy('openedAt', 'desc').execute();

export const findAccount = (db: Db, id: string) =>
  open(db).selectAll().where('id', '=', id).executeTakeFirst();

/** Does nothing if the number is taken, or the user has an account in that currency. */
export const insertAccount = (db: Db, account: Row<'bankAccounts'>) =>
  db
    .insertInto('bankAccounts')
    .values(account)
    .onConflict(conflict => conflict.doNothing())
    .execute();

/** Every account that has one of these details, and perhaps others. */
export const findAccountsAmong = (db: Db, ibans: string[], domestic: UkAccount[]) =>
  open(db)
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'handle', 'legalName', 'currency', 'iban'])
    .where(
      sql<boolean>`(iban = any(${ibans}) or (
      sort_code = any(${domestic.map(({ sortCode }) => sortCode)})
      and account_number = any(${domestic.map(({ accountNumber }) => accountNumber)})))`,
    )
    .$narrowType<{ legalName: string }>()
    .execute();

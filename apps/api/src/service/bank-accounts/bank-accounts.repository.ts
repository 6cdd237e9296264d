import type { UkAccount } from '@florin/banking';
import type { Db, Row } from '@florin/database';
import { sql } from 'kysely';

const open = (db: Db) => db.selectFrom('bankAccounts').where('status', '=', 'open');

export const findUserAccounts = (db: Db, userId: string) =>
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

/**
 * Finds the accounts with these details, open or closed. Sort codes and account numbers are matched
 * separately, so the caller must check each pair.
 */
export const findAccountsAmong = (db: Db, ibans: string[], domestic: UkAccount[]) =>
  db
    .selectFrom('bankAccounts')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'handle', 'legalName', 'currency', 'iban'])
    .select(sql<boolean>`status = 'open' and kyc_status = 'passed'`.as('isOpen'))
    .where(
      sql<boolean>`(iban = any(${ibans}) or (
      sort_code = any(${domestic.map(({ sortCode }) => sortCode)})
      and account_number = any(${domestic.map(({ accountNumber }) => accountNumber)})))`,
    )
    .$narrowType<{ legalName: string }>()
    .execute();

export const findReference = (db: Db, userId: string) =>
  db.selectFrom('personalReferences').selectAll().where('userId', '=', userId).executeTakeFirst();

/** Does nothing if the reference is taken, or the user has one. */
export const insertReference = (db: Db, row: Row<'personalReferences'>) =>
  db
    .insertInto('personalReferences')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .execute();

export const findReferenceOwners = (db: Db, references: string[]) =>
  db
    .selectFrom('personalReferences')
    .innerJoin('users', 'users.id', 'userId')
    .select(['reference', 'userId'])
    .where('kycStatus', '=', 'passed')
    .where('reference', '=', sql<string>`any(${references})`)
    .execute();

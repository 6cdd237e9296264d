import type { Selectable } from 'kysely';
import type { LedgerTables } from './ledger';
import type { PaymentTables } from './payments';
import type { UserTables } from './users';
import type { PayeesTables } from './payees';
import type { BankTables } from './bank';
import type { MarketplaceTables } from './marketplace';
import type { CardsTables } from './cards';
import type { LendingTables } from './lending';
import type { ReceiptsTables } from './receipts';
import type { ReviewTables } from './review';

export type * from './ledger';
export type * from './payments';
export type * from './users';
export type * from './payees';
export type * from './bank';
export type * from './marketplace';
export type * from './cards';
export type * from './lending';
export type * from './receipts';
export type * from './review';

export type Tables = LedgerTables &
  UserTables &
  PaymentTables &
  PayeesTables &
  BankTables &
  MarketplaceTables &
  CardsTables &
  LendingTables &
  ReceiptsTables &
  ReviewTables;

export type Row<T extends keyof Tables> = Selectable<Tables[T]>;

import type { Selectable } from 'kysely';
import type { AccountTables } from './account';
import type { CorrectionTables } from './corrections';
import type { LedgerTables } from './ledger';
import type { PaymentTables } from './payments';
import type { UserTables } from './users';
import type { PayeesTables } from './payees';
import type { BankTables } from './bank';
import type { MarketplaceTables } from './marketplace';
import type { CardsTables } from './cards';
import type { LendingTables } from './lending';
import type { ReceiptsTables } from './receipts';
import type { RestrictionTables } from './restrictions';
import type { RequestTables } from './requests';
import type { ReviewTables } from './review';
import type { SupportTables } from './support';
import type { WriteKeyTables } from './write-keys';

export type * from './account';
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
  AccountTables &
  UserTables &
  PaymentTables &
  PayeesTables &
  BankTables &
  CorrectionTables &
  MarketplaceTables &
  CardsTables &
  LendingTables &
  ReceiptsTables &
  RestrictionTables &
  RequestTables &
  SupportTables &
  WriteKeyTables &
  ReviewTables;

export type Row<T extends keyof Tables> = Selectable<Tables[T]>;

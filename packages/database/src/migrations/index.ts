import ledger from './0001-ledger';
import users from './0002-users';
import payments from './0003-payments';
import payees from './0004-payees';
import bank from './0005-bank';
import marketplace from './0006-marketplace';
import cards from './0007-cards';
import lending from './0008-lending';
import receipts from './0009-receipts';
import review from './0010-review';
import bankSafeguards from './0011-bank-safeguards';

/** In order. A released migration is never edited: a change is a new one. */
export const MIGRATIONS: Record<string, string> = {
  '0001-ledger': ledger,
  '0002-users': users,
  '0003-payments': payments,
  '0004-payees': payees,
  '0005-bank': bank,
  '0006-marketplace': marketplace,
  '0007-cards': cards,
  '0008-lending': lending,
  '0009-receipts': receipts,
  '0010-review': review,
  '0011-bank-safeguards': bankSafeguards,
};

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
import bankFiles from './0012-bank-files';
import desk from './0013-desk';
import writeKeys from './0014-write-keys';
import knownDevices from './0015-known-devices';
import account from './0016-account';
import operations from './0018-operations';
import chainDeposits from './0019-chain-deposits';
import paymentChecks from './0020-payment-checks';
import restrictions from './0021-restrictions';
import cases from './0022-cases';
import corrections from './0023-corrections';
import requests from './0024-requests';
import later from './0025-later';
import fixedSide from './0026-fixed-side';
import holdings from './0028-holdings';
import payoutsAndCredits from './0030-payouts-and-credits';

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
  '0012-bank-files': bankFiles,
  '0013-desk': desk,
  '0014-write-keys': writeKeys,
  '0015-known-devices': knownDevices,
  '0016-account': account,
  '0018-operations': operations,
  '0019-chain-deposits': chainDeposits,
  '0020-payment-checks': paymentChecks,
  '0021-restrictions': restrictions,
  '0022-cases': cases,
  '0023-corrections': corrections,
  '0024-requests': requests,
  '0025-later': later,
  '0026-fixed-side': fixedSide,
  '0028-holdings': holdings,
  '0030-payouts-and-credits': payoutsAndCredits,
};

import type { Db } from '@florin/database';
import type { Context } from '#lib/context';
import { inSnapshot } from '#lib/database/transaction';
import { auditLedger } from '#service/ledger/ledger.audit';
import { auditLending } from '#service/lending/lending.audit';
import { auditSettlement } from '#service/settlement/settlement.audit';
import { auditToken } from '#service/token/token.audit';
import { auditTransfers } from '#service/transfers/transfers.audit';

const AUDITS: ((tx: Db) => Promise<string[]>)[] = [
  auditLedger,
  auditTransfers,
  auditSettlement,
  auditToken,
  auditLending,
];

async function runAudits(tx: Db) {
  const problems: string[] = [];
  for (const check of AUDITS) problems.push(...(await check(tx)));
  return { ok: problems.length === 0, problems };
}

/** Recomputes the books from the entries, as they stood at one moment. Figures are minor units. */
export const audit = ({ db }: Context) => inSnapshot(db, runAudits, { long: true });

import { isZero } from '@florin/money';
import { Command } from 'commander';
import { openImport } from '#lib/imports/import-file';
import { orThrow } from '#lib/refusal';
import { reconcile } from '#service/reconciliation/reconciliation.service';
import { importSanctions } from '#service/sanctions/sanctions.service';
import { importBankFile } from '#service/settlement/bank-files.service';
import { withContext } from './with-context';

export const bankCommands = [
  new Command('import-sanctions')
    .description('replace the sanctions list')
    .argument('<file>', "a CSV file in the UK Sanctions List's layout")
    .action((path: string) =>
      withContext(async context => {
        const list = orThrow(await importSanctions(context, await openImport(path)));
        console.log(`Imported ${list.names} names of ${list.designations} people and firms.`);
      }),
    ),

  new Command('import-statement')
    .description("book a statement or a status report from the operator's bank")
    .argument('<file>', 'an ISO 20022 camt.053 or pain.002 file')
    .action((path: string) =>
      withContext(async context => {
        const report = orThrow(await importBankFile(context, await openImport(path)));
        const { settled, credited, returned, rejected, unmatched, alreadyBooked } = report;
        console.log(
          `${settled} settled, ${credited} credited, ${returned} returned, ${unmatched} for a reviewer, ${alreadyBooked} already booked.`,
        );
        if (rejected) console.log(`${rejected} rejected by the bank, and refunded.`);
        if (report.discrepancies)
          console.log(`${report.discrepancies} for a reviewer to check against their balances.`);
        for (const account of report.skippedAccounts)
          console.log(`Skipped ${JSON.stringify(account)}, which is not one of our accounts.`);
        for (const id of report.unknownRejections)
          console.log(`The bank rejected ${JSON.stringify(id)}, which Florin did not send.`);
      }),
    ),

  new Command('reconcile')
    .description("compare the bank's closing balances with the ledger, and fail if any differs")
    .action(() =>
      withContext(async context => {
        const { items } = await reconcile(context);
        for (const { currency, bankBalance, bankDate, stale, ledgerBalance, difference } of items) {
          const bank = `bank ${bankBalance ?? 'unknown'} (${bankDate ?? 'no statement'}${stale ? ', stale' : ''})`;
          console.log(`${currency}: ${bank}, ledger ${ledgerBalance}, difference ${difference}`);
        }
        const differing = items.flatMap(item => (isZero(item.difference) ? [] : item.currency));
        if (differing.length > 0)
          throw new Error(`The bank and the ledger differ in ${differing.join(', ')}.`);
        console.log('The bank and the ledger agree.');
      }),
    ),
];

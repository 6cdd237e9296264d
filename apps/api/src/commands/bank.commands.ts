import { Command } from 'commander';
import { openImport } from '#lib/import-file';
import { orThrow } from '#lib/refusal';
import { importSanctions } from '#service/sanctions/sanctions.service';
import { importStatement } from '#service/settlement/bank-statements.service';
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
    .description("book a statement from the operator's bank")
    .argument('<file>', 'an ISO 20022 camt.053 file')
    .action((path: string) =>
      withContext(async context => {
        const { settled, credited, returned, unmatched, alreadyBooked } = orThrow(
          await importStatement(context, await openImport(path)),
        );
        console.log(
          `${settled} settled, ${credited} credited, ${returned} returned, ${unmatched} for a reviewer, ${alreadyBooked} already booked.`,
        );
      }),
    ),
];

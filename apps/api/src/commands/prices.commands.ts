import { buffer } from 'node:stream/consumers';
import { Command } from 'commander';
import { openImport } from '#lib/import-file';
import { orThrow } from '#lib/refusal';
import { MAX_PRICE_FILE_BYTES, importPrices } from '#service/prices/import.service';
import { withContext } from './with-context';

export const pricesCommands = [
  new Command('import-prices')
    .description('feed in prices from a CSV file with the columns asset, gbp and, optionally, at')
    .argument('<file>')
    .action(async (path: string) => {
      const file = await buffer(await openImport(path));
      if (file.length > MAX_PRICE_FILE_BYTES) {
        throw new Error(`A price file is at most ${MAX_PRICE_FILE_BYTES / 1024 ** 2} MB.`);
      }
      await withContext(async context => {
        const { imported, ignoredColumns } = orThrow(await importPrices(context, file));
        console.log(`Imported ${imported} ${imported === 1 ? 'price' : 'prices'}.`);
        if (ignoredColumns.length > 0)
          console.log(`Ignored columns: ${ignoredColumns.join(', ')}.`);
      });
    }),
];

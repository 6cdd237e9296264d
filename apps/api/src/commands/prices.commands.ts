import { buffer } from 'node:stream/consumers';
import { Command } from 'commander';
import { openImport } from '#lib/imports/import-file';
import { orThrow } from '#lib/refusal';
import {
  MAX_PRICE_FILE_BYTES,
  describeHeldPrice,
  importPrices,
} from '#service/review/price-decisions.service';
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
        const { imported, held, skipped, ignoredColumns } = orThrow(
          await importPrices(context, null, file),
        );
        console.log(`Imported ${imported} ${imported === 1 ? 'price' : 'prices'}.`);
        for (const price of held)
          console.log(`Held for a reviewer, as it jumps: ${describeHeldPrice(price)}.`);
        for (const { asset, gbp, at } of skipped)
          console.log(`Skipped, as it jumps and is not the latest: ${asset} at £${gbp}, ${at}.`);
        if (ignoredColumns.length > 0)
          console.log(`Ignored columns: ${ignoredColumns.join(', ')}.`);
      });
    }),
];

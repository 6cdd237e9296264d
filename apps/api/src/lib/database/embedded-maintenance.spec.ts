import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { importSanctions, screenName } from '#service/sanctions/sanctions.service';
import { sanctionsFile } from '#testing/live';
import { useTestApi } from '#testing/test-api';
import { onPostgres } from '#testing/test-database';
import { maintainEmbedded } from './embedded-maintenance';
import { orThrow } from '#lib/refusal';

const MB = 1024 * 1024;

describe.runIf(!onPostgres)('the embedded database', () => {
  const api = useTestApi();
  const measure = async query => (await api.context.db.read<any>(query))[0].bytes;
  const sizeOfTable = name => measure(sql`select pg_total_relation_size(${name}) as bytes`);

  it('reuses the space of the sanctions lists that it replaced', async () => {
    const rows = Array.from(
      { length: 2500 },
      (_, n) =>
        `N${n},${randomBytes(8).toString('hex')},Al,,,,,,,${randomBytes(40).toString('hex')},Individual,`,
    );
    const [header, listed] = sanctionsFile.split('\n');
    const file = Buffer.from([header, ...rows, listed].join('\n'));
    const sizes = [];
    for (let imports = 0; imports < 8; imports += 1) {
      orThrow(await importSanctions(api.context, Readable.from([file])));
      sizes.push(await sizeOfTable('sanctions_names'));
    }
    expect(Math.max(...sizes)).toBeLessThan(3 * sizes[0]);
    expect(await screenName(api.context, 'Edith Morvane')).toMatchObject({ uniqueId: 'F1' });
  });

  it("frees any table's deleted rows, and trims its log", async () => {
    const { db } = api.context;
    await sql`create table scraps (text text); alter table scraps alter text set storage plain`.execute(
      db,
    );
    for (let rounds = 0; rounds < 5; rounds += 1) {
      await sql`insert into scraps select repeat('x', 4000) from generate_series(1, 9000)`.execute(
        db,
      );
      await sql`delete from scraps`.execute(db);
      await maintainEmbedded(api.context);
    }
    expect(await sizeOfTable('scraps')).toBeLessThan(MB);
    expect(await measure(sql`select sum(size)::bigint as bytes from pg_ls_waldir()`)).toBeLessThan(
      100 * MB,
    );
  });
});

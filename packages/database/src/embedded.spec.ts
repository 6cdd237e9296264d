import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, expect, it, vi } from 'vitest';
import { connect, migrate } from './index';

const dataDir = fs.mkdtempSync(join(tmpdir(), 'florin-'));
afterAll(() => fs.rmSync(dataDir, { recursive: true }));

it('syncs its log to disk before a commit returns', async () => {
  const { db, close } = await connect({ dataDir });
  await migrate(db);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await db.insertInto('prices').values({ asset: 'ETH', at: new Date(), gbp: '1' }).execute();
  const synced = fsync.mock.calls.map(([file]) => fs.fstatSync(file).ino);
  const log = join(dataDir, 'database', 'pg_wal');
  expect(fs.readdirSync(log).some(name => synced.includes(fs.statSync(join(log, name)).ino))).toBe(
    true,
  );
  await close();
});

it('admits one holder at a time, and opens again with its data and exact amounts', async () => {
  const { db, close } = await connect({ dataDir });
  await expect(connect({ dataDir })).rejects.toThrow('is in use');
  expect(await migrate(db)).toEqual([]);
  expect(await db.selectFrom('prices').select('asset').execute()).toEqual([{ asset: 'ETH' }]);
  expect((await sql`select ${10n ** 30n + 1n}::numeric as amount`.execute(db)).rows).toEqual([
    { amount: 10n ** 30n + 1n },
  ]);
  await close();
});

it('stops when its log cannot be written, and opens again with all that it committed', async () => {
  const { db, crashed, close } = await connect({ dataDir });
  const addPrice = asset =>
    db.insertInto('prices').values({ asset, at: new Date(), gbp: '1' }).execute();
  const write = vi.spyOn(fs, 'writeSync').mockImplementation(() => {
    throw Object.assign(new Error('The disk is full'), { code: 'ENOSPC' });
  });
  await expect(addPrice('BTC')).rejects.toMatchObject({ code: '53100' });
  write.mockRestore();
  await expect(addPrice('BTC')).rejects.toThrow('No space left');
  await expect(db.write([sql`select 1`])).rejects.toThrow('No space left');
  expect((await crashed)?.message).toMatch(/has stopped: .*No space left/);
  await close();

  const again = await connect({ dataDir });
  expect(await again.db.selectFrom('prices').select('asset').execute()).toEqual([{ asset: 'ETH' }]);
  await again.close();
});

import type { Db } from '@florin/database';

export const findKnownDevice = (db: Db, userId: string, deviceHash: string) =>
  db
    .selectFrom('knownDevices')
    .select('passedAt')
    .where('userId', '=', userId)
    .where('deviceHash', '=', deviceHash)
    .executeTakeFirst();

export const saveKnownDevice = (
  tx: Db,
  userId: string,
  deviceHash: string,
  passedAt = new Date(),
) =>
  tx
    .insertInto('knownDevices')
    .values({ userId, deviceHash, passedAt })
    .onConflict(conflict => conflict.columns(['userId', 'deviceHash']).doUpdateSet({ passedAt }))
    .execute();

const deleteUserDevices = (db: Db, userId: string) =>
  db.deleteFrom('knownDevices').where('userId', '=', userId);

export const deleteKnownDevice = (tx: Db, userId: string, deviceHash: string) =>
  deleteUserDevices(tx, userId).where('deviceHash', '=', deviceHash).execute();

export const deleteOtherKnownDevices = (tx: Db, userId: string, keptHash: string | null) =>
  deleteUserDevices(tx, userId).where('deviceHash', 'is distinct from', keptHash).execute();

export const deleteDevicesPassedBefore = (db: Db, moment: Date) =>
  db.deleteFrom('knownDevices').where('passedAt', '<', moment).execute();

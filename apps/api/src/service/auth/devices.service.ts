import type { DeviceSession } from '@florin/contract';
import Bowser from 'bowser';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { readCursor, countRowsToRead, toPage } from '#lib/database/paging';
import { notFound } from '#lib/refusal';
import { digest } from '#lib/secrets/crypto';
import { deleteKnownDevice, saveKnownDevice } from './known-devices.repository';
import {
  deleteDeviceSessions,
  deleteSessionById,
  findOpenSessions,
  updateSession,
} from './sessions.repository';
import type { Caller, Device } from './sessions.service';
import { withCredentialsLock } from './credentials-lock';

const MAX_USER_AGENT_LENGTH = 300;
/** The app on a phone is known by the HTTP library that React Native uses there. */
const PHONE_APPS = [
  { library: 'CFNetwork/', name: 'App on iOS' },
  { library: 'okhttp/', name: 'App on Android' },
];

/**
 * Such as "Firefox on Windows". The name appears in the owner's inbox, so it is built from fixed
 * words and never copied from the header.
 */
function nameDevice(userAgent: string) {
  const app = PHONE_APPS.find(({ library }) => userAgent.includes(library));
  if (app) return app.name;
  const { browser, os } = Bowser.parse(userAgent.slice(0, MAX_USER_AGENT_LENGTH));
  const browserName = Object.values(Bowser.BROWSER_MAP).find(name => name === browser.name);
  return os.name ? `${browserName ?? 'Browser'} on ${os.name}` : null;
}

export const readDevice = (deviceToken?: string, userAgent?: string): Device => ({
  deviceHash: deviceToken ? digest(deviceToken) : null,
  deviceName: userAgent ? nameDevice(userAgent) : null,
});

/** Makes the device known for a session that has passed the PIN but began with no device token. */
export async function registerDevice(context: Context, caller: Caller, device: Device) {
  const { deviceHash } = device;
  if (caller.deviceHash || !deviceHash) return ok();
  return withCredentialsLock(context, caller, {}, async tx => {
    await updateSession(tx, caller.tokenHash, device);
    await saveKnownDevice(tx, caller.id, deviceHash);
    return ok();
  });
}

export const listSessions = (
  { db }: Context,
  caller: Pick<Caller, 'id' | 'tokenHash'>,
  { limit, cursor }: { limit?: number; cursor?: string },
) =>
  readCursor(cursor, ['time', 'id']).asyncMap(async position =>
    toPage(
      await findOpenSessions(db, caller.id, countRowsToRead(limit), position),
      limit,
      session => [session.startedAt, session.id],
      (session): DeviceSession => ({
        id: session.id,
        current: session.tokenHash === caller.tokenHash,
        device: session.deviceName,
        pinPassed: session.pinPassed,
        startedAt: session.startedAt.toISOString(),
        lastUsedAt: session.lastUsedAt.toISOString(),
      }),
    ),
  );

/** Another device may be in a thief's hands, so it stops being known and loses all its sessions. */
export const signOutDevice = (context: Context, caller: Caller, sessionId: string) =>
  withCredentialsLock(context, caller, {}, async tx => {
    const ended = await deleteSessionById(tx, caller.id, sessionId);
    if (!ended) return notFound('session');
    if (ended.deviceHash && ended.deviceHash !== caller.deviceHash) {
      await deleteDeviceSessions(tx, caller.id, ended.deviceHash);
      await deleteKnownDevice(tx, caller.id, ended.deviceHash);
    }
    return ok();
  });

import sharp from 'sharp';
import { signedIn, succeed, type Customer } from './client';

export const photo = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'steelblue' } });

/** The form of `POST /kyc`. A Buffer goes as a file. */
export async function identityForm(changes: Record<string, string | Buffer | undefined> = {}) {
  const jpeg = await photo().jpeg().toBuffer();
  const fields = {
    legalName: 'Nadia Example',
    dob: '1990-05-17',
    country: 'GB',
    address: '1 Example Street, London',
    document: jpeg,
    selfie: jpeg,
    ...changes,
  };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined)
      form.set(name, typeof value === 'string' ? value : new Blob([new Uint8Array(value)]));
  }
  return form;
}

/** A newcomer whose identity check is with the reviewers. */
export async function applicant(
  api: { newcomer(): Promise<Customer> },
  changes?: Parameters<typeof identityForm>[0],
) {
  const user = await api.newcomer();
  const { id } = await succeed(user.post('/kyc', await identityForm(changes)));
  return { ...user, checkId: id as string };
}

/** A customer who came through the identity queue, so has photos on file. Calls carry a device key. */
export async function verifiedApplicant(
  api: { address: string; newcomer(): Promise<Customer>; reviewer(): Promise<Customer> },
  changes?: Parameters<typeof identityForm>[0],
) {
  const { checkId, ...user } = await applicant(api, changes);
  const pin = '246810';
  await succeed(user.put('/me/pin', { pin }));
  const key = await succeed(user.post('/me/device-key', undefined, { confirmation: `pin ${pin}` }));
  await succeed((await api.reviewer()).post(`/admin/${checkId}/approve`, {}));
  return { ...signedIn(api.address, { ...user, ...key, pin }), checkId };
}

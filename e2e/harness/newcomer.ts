import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { Api } from './api';
import type { Phone } from './phone';

export const ANY_PHOTO = fileURLToPath(
  new URL('../../apps/mobile/assets/icon.png', import.meta.url),
);

export const readAnyPhoto = async () =>
  new Blob([await readFile(ANY_PHOTO)], { type: 'image/png' });

export function newcomer() {
  const handle = `new_${randomUUID().slice(0, 8)}`;
  return { handle, email: `${handle}@example.com`, password: 'three plain words', pin: '246810' };
}

/** Someone who has signed up and chosen a PIN, and is not verified. */
export async function applicant(api: Api) {
  const { email, handle, password, pin } = newcomer();
  const { token, user } = await api.call(null, 'POST /auth/signup', { email, handle, password });
  await api.call({ token, pin: '' }, 'PUT /me/pin', { pin });
  return { token, user: { ...user, hasPin: true }, email, password, pin };
}

/** Puts a new applicant's identity check in the reviewers' queue. */
export async function submitCheck(api: Api, legalName: string) {
  const form = new FormData();
  const details = { legalName, dob: '1990-03-14', country: 'GB', address: '1 Mill Lane, Leeds' };
  for (const [name, value] of Object.entries(details)) form.append(name, value);
  const photo = await readAnyPhoto();
  for (const name of ['document', 'selfie']) form.append(name, photo, `${name}.png`);
  return api.call(await applicant(api), 'POST /kyc', form);
}

export const readRecoveryCode = async (app: Phone) =>
  (await app.button(/^Copy Recovery code/).getAttribute('aria-label'))!.split(', ')[1]!;

/** Signs up on a fresh install, as far as the identity check. Returns the recovery code. */
export async function signUp(
  app: Phone,
  { email, handle, password, pin }: ReturnType<typeof newcomer>,
) {
  await app.visit();
  await app.tap('Create account');
  await app.field('Email').fill(email);
  await app.field('Handle').fill(handle);
  await app.field('Password').fill(password);
  await app.tap('Create account');
  const recoveryCode = await readRecoveryCode(app);
  await app.shot('recovery-code');
  await app.tap('I’ve saved it');
  await app.enterPin(pin);
  await app.see('Enter it again');
  await app.shot('choose-pin');
  await app.enterPin(pin);
  await app.see('Verify your identity');
  return recoveryCode;
}

/** Answers onboarding's questions and submits them. */
export async function submitIdentity(
  app: Phone,
  { legalName, dob = '14/03/1990' }: { legalName: string; dob?: string },
) {
  await app.field('Legal name').fill(legalName);
  await app.tap('Continue');
  await app.field('Date of birth').fill(dob);
  await app.shot('identity-dob');
  await app.tap('Continue');
  await app.shot('identity-country');
  await app.choose('United Kingdom');
  await app.field('Address').fill('1 Mill Lane\nLeeds LS1 1AA');
  await app.tap('Continue');
  await takePhotos(app);
  await app.shot('identity-check');
  await app.tap('Submit');
}

export async function takePhotos(app: Phone) {
  for (const photo of ['document', 'selfie']) {
    await app.shot(`identity-${photo}`);
    const [camera] = await Promise.all([
      app.page.waitForEvent('filechooser'),
      app.tap('Take photo'),
    ]);
    await camera.setFiles(ANY_PHOTO);
    await app.button('Retake').waitFor();
    await app.shot(`identity-${photo}-taken`);
    await app.tap('Continue');
  }
}

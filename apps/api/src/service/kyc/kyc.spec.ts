import { MAX_PHOTO_BYTES } from '@florin/contract';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { inLondon } from '#lib/time/clock';
import { FICTIONAL_LIST } from '#service/sanctions/fictional-list';
import { succeed, type Customer } from '#testing/client';
import { applicant, identityForm, photo } from '#testing/identity';
import { useTestApi } from '#testing/test-api';
import { isAdult } from './details';

const api = useTestApi();
let reviewer: Customer;
beforeAll(async () => void (reviewer = await api.reviewer()));

const fetchPhoto = (id: string, kind = 'document') =>
  succeed(reviewer.get(`/admin/kyc/${id}/photos/${kind}`));
const storedPhotos = (id: string) =>
  api.context.db.selectFrom('kycPhotos').selectAll().where('checkId', '=', id).execute();

async function submitRefused(changes) {
  const user = await api.newcomer();
  const { body } = await user.post('/kyc', await identityForm(changes));
  expect(await succeed(user.get('/kyc'))).toMatchObject({ id: null, status: 'none' });
  return body;
}

describe('photos', () => {
  it('keeps them upright and at most 2000 pixels a side, without their metadata', async () => {
    const document = await photo(3000, 1500)
      .withExif({ IFD0: { Copyright: 'Taken at home' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(document.includes('Taken at home')).toBe(true);
    const kept = await fetchPhoto((await applicant(api, { document })).checkId);
    const { width, height, exif, icc } = await sharp(kept).metadata();
    expect({ width, height, exif, icc }).toEqual({ width: 1000, height: 2000 });
    expect(kept.includes('Taken at home')).toBe(false);
  });

  it('takes PNG and WebP too', async () => {
    const { checkId } = await applicant(api, {
      document: await photo().png().toBuffer(),
      selfie: await photo().webp().toBuffer(),
    });
    for (const kind of ['document', 'selfie'])
      expect((await sharp(await fetchPhoto(checkId, kind)).metadata()).format).toBe('jpeg');
  });

  it('encrypts them at rest, each bound to its own check', async () => {
    const [one, two] = [await applicant(api), await applicant(api)];
    const [served, stored] = [await fetchPhoto(one.checkId), await storedPhotos(one.checkId)];
    expect(stored).toHaveLength(2);
    for (const { sealed } of stored)
      expect(Buffer.from(sealed).includes(served.subarray(0, 16))).toBe(false);
    expect(stored[0].sealed).not.toEqual(stored[1].sealed);

    await api.context.db
      .updateTable('kycPhotos')
      .set({ sealed: stored[0].sealed })
      .where('checkId', '=', two.checkId)
      .execute();
    expect(
      (await reviewer.get(`/admin/kyc/${two.checkId}/photos/${stored[0].kind}`)).body.code,
    ).toBe('wrong_state');
  });

  it.each([
    ['text', async () => Buffer.from('not a photo')],
    ['an empty file', async () => Buffer.alloc(0)],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['half a JPEG', async () => (await photo(800, 800).jpeg().toBuffer()).subarray(0, 1500)],
    ['a field in place of a file', async () => 'selfie.jpg'],
    ['nothing', async () => undefined],
  ])('refuses %s, naming the photo', async (_, make) => {
    expect(await submitRefused({ selfie: await make() })).toMatchObject({
      code: 'invalid_request',
      field: 'selfie',
    });
  });

  it('takes 10 MB and not a byte more', async () => {
    const jpeg = await photo().jpeg().toBuffer();
    await applicant(api, { document: Buffer.concat([jpeg], MAX_PHOTO_BYTES) });
    expect(
      await submitRefused({ document: Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1) }),
    ).toMatchObject({ status: 413, code: 'too_large' });
  });
});

describe('details', () => {
  it('refuses a name with no letter to show', async () => {
    expect(await submitRefused({ legalName: '\u200B' })).toMatchObject({ field: 'legalName' });
  });

  it('drops direction marks from a name, and keeps a home currency that was chosen', async () => {
    const user = await applicant(api, { legalName: '\u202ENadia\tExample\u200B', country: 'FR' });
    await succeed(user.patch('/me', { homeCurrency: 'USD' }));
    await succeed(reviewer.post(`/admin/${user.checkId}/approve`));
    expect(await succeed(user.get('/me'))).toMatchObject({
      legalName: 'Nadia Example',
      homeCurrency: 'USD',
    });
  });
});

describe('age', () => {
  it.each([
    ['2000-03-01', '2018-02-28', false],
    ['2000-03-01', '2018-03-01', true],
    ['2004-02-29', '2022-02-28', false],
    ['2004-02-29', '2022-03-01', true],
  ])('takes someone born %s, on %s, as an adult: %s', (dob, today, adult) => {
    expect(isAdult(dob, today)).toBe(adult);
  });

  it('fails a child at once and keeps no photo, then accepts them on their 18th birthday', async () => {
    const now = inLondon(api.context.clock.now());
    const birthday = now.plus({ years: 1 }).set({ month: 7, day: 1 }).startOf('day');
    await api.advance(Math.floor(birthday.diff(now).as('seconds')) - 3600);
    const dob = birthday.minus({ years: 18 }).toISODate()!;

    const user = await applicant(api, { dob });
    expect(await succeed(user.get('/kyc'))).toMatchObject({
      status: 'failed',
      reason: expect.stringContaining('18'),
    });
    expect(await storedPhotos(user.checkId)).toEqual([]);

    // Just past midnight in London, while it is still 30 June in UTC.
    await api.advance(3660);
    const { id, status } = await succeed(user.post('/kyc', await identityForm({ dob })));
    expect(status).toBe('pending');
    expect(await succeed(reviewer.get(`/admin/kyc/${id}`))).toMatchObject({
      age: 18,
      earlierFailures: 1,
    });
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'keeps a date of birth as typed in %s',
    async zone => {
      vi.stubEnv('TZ', zone);
      onTestFinished(() => void vi.unstubAllEnvs());
      const user = await applicant(api, { dob: '2000-03-01' });
      await succeed(reviewer.post(`/admin/${user.checkId}/approve`));
      expect((await succeed(user.get('/me'))).dob).toBe('2000-03-01');
    },
  );

  it.each([
    { dob: '2999-01-01' },
    { dob: '1850-01-01' },
    { dob: '2001-02-29' },
    { country: 'ZZ' },
    { legalName: ' ' },
  ])('refuses %j', async wrong => {
    expect(await submitRefused(wrong)).toMatchObject({
      code: 'invalid_request',
      field: Object.keys(wrong)[0],
    });
  });
});

describe('a check', () => {
  it('shows a sanctions match to the reviewer, and nothing of it to the customer', async () => {
    const { name, uniqueId } = FICTIONAL_LIST[0];
    const user = await applicant(api, { legalName: name });
    expect(await succeed(reviewer.get(`/admin/kyc/${user.checkId}`))).toMatchObject({
      status: 'review',
      screeningMatch: { uniqueId },
    });
    expect(await succeed(user.get('/kyc'))).toEqual({
      id: user.checkId,
      status: 'pending',
      reason: null,
      submittedAt: expect.any(String),
    });

    await succeed(
      reviewer.post(`/admin/${user.checkId}/reject`, { note: 'A true sanctions match' }),
    );
    const told = [
      await succeed(user.get('/kyc')),
      await succeed(user.get('/me')),
      await user.notifications(),
    ];
    expect(JSON.stringify(told)).not.toMatch(new RegExp(`sanction|${uniqueId}`, 'i'));
  });

  it('can be made again after failing, but not while one waits or once one has passed', async () => {
    const user = await applicant(api);
    const again = async () =>
      user.post('/kyc', await identityForm({ legalName: 'Nadia  Second ' }));
    expect((await again()).body.code).toBe('wrong_state');
    await succeed(reviewer.post(`/admin/${user.checkId}/reject`));
    expect(await succeed(user.get('/me'))).toMatchObject({ kycStatus: 'failed', legalName: null });

    const replies = await Promise.all([again(), again()]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
    await succeed(reviewer.post(`/admin/${(await succeed(user.get('/kyc'))).id}/approve`));
    expect(await succeed(user.get('/me'))).toMatchObject({
      kycStatus: 'passed',
      legalName: 'Nadia Second',
    });
    expect((await again()).body.code).toBe('wrong_state');
  });
});

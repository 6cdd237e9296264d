import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { succeed, type Customer } from '#testing/client';
import { applicant } from '#testing/identity';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
let reviewer: Customer;
beforeAll(async () => void (reviewer = await api.reviewer()));

const waiting = async (q = '') =>
  (await succeed(reviewer.get(`/admin/queues?q=${encodeURIComponent(q)}`))).kyc.items;
const fetchLog = async (id: string) =>
  (await succeed(reviewer.get(`/admin/log?caseId=${id}`))).items;

describe('the identity queue', () => {
  it('lists checks oldest first, a page at a time, and marks the overdue', async () => {
    const first = await applicant(api, { legalName: 'Paged One' });
    await api.advance(24 * 3600 + 1);
    const second = await applicant(api, { legalName: 'Paged Two' });

    const { kyc } = await succeed(reviewer.get('/admin/queues?limit=1'));
    expect(kyc.items).toMatchObject([{ id: first.checkId, userId: first.id, overdue: true }]);
    expect(
      await succeed(reviewer.get(`/admin/queues?limit=1&cursor=${kyc.nextCursor}`)),
    ).toMatchObject({
      kyc: { items: [{ id: second.checkId, overdue: false }], nextCursor: null },
      transfers: { items: [], nextCursor: null },
    });
    expect(await succeed(reviewer.get('/admin/queues/counts'))).toMatchObject({
      kyc: 2,
      overdue: 1,
    });
    const elsewhere = await reviewer.get(`/admin/queues/transfers?cursor=${kyc.nextCursor}`);
    expect(elsewhere.body).toMatchObject({ code: 'invalid_request', field: 'cursor' });
  });

  it('finds a check by name in any order, handle, email or id, and reads % as text', async () => {
    const user = await applicant(api, { legalName: 'Zofia Żółć' });
    for (const q of ['żółć ZOFIA', `@${user.handle}`, user.email, user.checkId])
      expect(await waiting(q), q).toMatchObject([{ id: user.checkId }]);
    expect(await waiting('%')).toEqual([]);
  });
});

describe('deciding an identity check', () => {
  it('verifies the customer on approval, which needs no note', async () => {
    const user = await applicant(api, { country: 'fr' });
    await succeed(reviewer.post(`/admin/${user.checkId}/approve`));
    expect(await succeed(user.get('/me'))).toMatchObject({
      kycStatus: 'passed',
      legalName: 'Nadia Example',
      country: 'FR',
    });
    expect(await waiting(user.handle)).toEqual([]);
    expect(await succeed(reviewer.get(`/admin/kyc/${user.checkId}`))).toMatchObject({
      status: 'passed',
      decision: { action: 'approved', reviewerHandle: reviewer.handle, note: null },
    });
  });

  it('tells the customer the chosen reason, and never the note', async () => {
    const user = await applicant(api);
    await succeed(
      reviewer.post(`/admin/${user.checkId}/reject`, { note: 'Looks forged', reason: 'unclear' }),
    );
    const told = JSON.stringify([await succeed(user.get('/kyc')), await user.notifications()]);
    expect(told).toContain('We could not read your document');
    expect(told).not.toContain('forged');
    expect(await fetchLog(user.checkId)).toMatchObject([
      { action: 'rejected', note: 'Looks forged' },
    ]);
  });

  it('lets one of two reviewers win, and tells the other who did', async () => {
    const [user, rival] = [await applicant(api), await api.reviewer()];
    const replies = await Promise.all([
      reviewer.post(`/admin/${user.checkId}/approve`),
      rival.post(`/admin/${user.checkId}/reject`),
    ]);
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    expect([won.status, lost.status]).toEqual([200, 409]);
    expect(lost.body).toMatchObject({
      code: 'already_decided',
      detail: `@${won.body.reviewerHandle} has already ${won.body.action} this case.`,
    });
    expect(await fetchLog(user.checkId)).toEqual([won.body]);
  });

  it("keeps a reviewer's own check from them", async () => {
    const user = await applicant(api);
    await succeed(user.put('/me/pin', { pin: '246810' }));
    await api.context.db
      .updateTable('users')
      .set({ role: 'reviewer' })
      .where('id', '=', user.id)
      .execute();
    const id = user.checkId;
    for (const reply of [
      await user.post(`/admin/${id}/approve`),
      await user.get(`/admin/kyc/${id}`),
      await user.get(`/admin/kyc/${id}/photos/selfie`),
    ])
      expect(reply.body.code).toBe('forbidden');
    expect((await succeed(user.get(`/admin/queues?q=${id}`))).kyc.items).toEqual([]);
    await succeed(reviewer.post(`/admin/${id}/reject`, { note: 'Not for their eyes' }));
    expect((await succeed(user.get(`/admin/log?caseId=${id}`))).items).toEqual([]);
  });

  it('answers not_found for an id that is not a case', async () => {
    expect((await reviewer.post(`/admin/${randomUUID()}/approve`)).body.code).toBe('not_found');
  });
});

describe('the log', () => {
  it('holds every view of a photo, which no cache may keep', async () => {
    const user = await applicant(api);
    for (const kind of ['document', 'selfie', 'selfie']) {
      const { headers } = await reviewer.get(`/admin/kyc/${user.checkId}/photos/${kind}`);
      expect([headers.get('content-type'), headers.get('cache-control')]).toEqual([
        'image/jpeg',
        'no-store',
      ]);
    }
    expect((await user.get(`/admin/kyc/${user.checkId}/photos/selfie`)).status).toBe(403);
    const views = await fetchLog(user.checkId);
    expect(views.map(view => view.action)).toEqual([
      'viewed_selfie',
      'viewed_selfie',
      'viewed_document',
    ]);
    expect(views[0]).toMatchObject({
      reviewerHandle: reviewer.handle,
      customerHandle: user.handle,
    });

    const { nextCursor } = await succeed(reviewer.get('/admin/log?limit=2'));
    expect((await succeed(reviewer.get(`/admin/log?limit=1&cursor=${nextCursor}`))).items).toEqual([
      views[2],
    ]);
  });

  it.each(["update review_log set note = 'x'", 'delete from review_log', 'truncate review_log'])(
    'is kept by the database from: %s',
    statement => expect(sql.raw(statement).execute(api.context.db)).rejects.toThrow('append-only'),
  );
});

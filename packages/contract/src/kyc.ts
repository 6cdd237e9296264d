import { Type, type Static } from '@sinclair/typebox';
import { KycStatus } from './accounts';
import { endpoint } from './endpoint';
import { Day, Id, Instant, Words, nullable } from './shapes';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const KycDetails = Type.Object({
  legalName: Words(140),
  dob: Day,
  country: Type.String({ pattern: '^[A-Za-z]{2}$', description: 'a two-letter country code' }),
  address: Words(500),
});
export type KycDetails = Static<typeof KycDetails>;

export const KycState = Type.Object({
  id: nullable(Id),
  status: KycStatus,
  reason: nullable(Type.String({ description: 'Why it failed, in words for the customer' })),
  submittedAt: nullable(Instant),
});
export type KycState = Static<typeof KycState>;

const Photo = Type.Unsafe<unknown>({ format: 'binary', contentMediaType: 'image/jpeg' });

export const kycApi = {
  submit: endpoint({
    method: 'POST',
    path: '/kyc',
    summary: 'Submit an identity check',
    consumes: 'multipart/form-data',
    body: Type.Object({ ...KycDetails.properties, document: Photo, selfie: Photo }),
    response: KycState,
  }),
  get: endpoint({
    method: 'GET',
    path: '/kyc',
    summary: 'The latest identity check',
    response: KycState,
  }),
};

import { Type, type Static } from '@sinclair/typebox';
import { KycStatus, Secret } from './accounts';
import { endpoint } from './endpoint';
import { Day, Id, Instant, NonBlankText, nullable, oneOf } from './shapes';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const KycDetails = Type.Object({
  legalName: NonBlankText(140),
  dob: Day,
  country: Type.String({ pattern: '^[A-Za-z]{2}$', description: 'a two-letter country code' }),
  address: NonBlankText(500),
});
export type KycDetails = Static<typeof KycDetails>;

export const CheckPurpose = oneOf(['identity', 'details', 'pin_reset']);
export type CheckPurpose = Static<typeof CheckPurpose>;

export const KycState = Type.Object({
  id: nullable(Id),
  status: KycStatus,
  reason: nullable(Type.String({ description: 'Why it failed, in words for the customer' })),
  submittedAt: nullable(Instant),
});
export type KycState = Static<typeof KycState>;

export const SubmittedCheck = Type.Object({ ...KycState.properties, answers: KycDetails });
export type SubmittedCheck = Static<typeof SubmittedCheck>;

export const OwnDetails = Type.Object({
  verified: KycDetails,
  change: nullable({ ...SubmittedCheck, description: 'The latest change, unless it was approved' }),
});
export type OwnDetails = Static<typeof OwnDetails>;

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
  answers: endpoint({
    method: 'GET',
    path: '/kyc/answers',
    summary: 'What was typed for the latest identity check, to start the next one from',
    response: Type.Object({ answers: nullable(KycDetails) }),
  }),
  details: endpoint({
    method: 'GET',
    path: '/me/details',
    access: 'verified',
    summary: 'The verified details, and any change to them that is waiting or was refused',
    response: OwnDetails,
  }),
  changeDetails: endpoint({
    method: 'POST',
    path: '/me/details',
    access: 'verified',
    confirm: true,
    summary: 'Ask to change name, address or country. The old ones stand until it is approved',
    consumes: 'multipart/form-data',
    body: Type.Object({
      ...Type.Omit(KycDetails, ['dob']).properties,
      document: Photo,
      selfie: Photo,
    }),
    response: KycState,
  }),
};

/** It holds no personal details, since the session that reads it has not passed the PIN. */
export const PinReset = Type.Pick(KycState, ['status', 'reason', 'submittedAt']);
export type PinReset = Static<typeof PinReset>;

export const pinResetApi = {
  request: endpoint({
    method: 'POST',
    path: '/me/pin-reset',
    beforePin: true,
    summary: 'Ask for a new PIN with the password and a selfie, which a reviewer compares',
    consumes: 'multipart/form-data',
    body: Type.Object({ password: Secret, pin: Secret, selfie: Photo }),
    response: PinReset,
  }),
  get: endpoint({
    method: 'GET',
    path: '/me/pin-reset',
    beforePin: true,
    summary: "This session's latest request. Once it has passed, the new PIN works",
    response: PinReset,
  }),
  stop: endpoint({
    method: 'DELETE',
    path: '/me/pin-reset',
    summary: 'Stop every PIN reset that is waiting, and sign out the devices that asked',
  }),
};

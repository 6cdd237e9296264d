import { MAX_PHOTO_BYTES, kycApi, pinResetApi } from '@florin/contract';
import { ok } from 'neverthrow';
import { invalidField, orThrow } from '#lib/refusal';
import { readOwnDetails, requestDetailsChange } from '#service/kyc/details-change.service';
import { readAnswers, readKycState, submitCheck } from '#service/kyc/kyc.service';
import { readPinReset, requestPinReset, stopPinResets } from '#service/kyc/pin-reset.service';
import { watchForHangUp } from './http/hang-up';
import { route } from './http/route';

const PHOTO_LIMIT = { bodyLimit: MAX_PHOTO_BYTES };

const requireFile = (field: string, part: unknown) =>
  orThrow(Buffer.isBuffer(part) ? ok(part) : invalidField(field, `Send the ${field} as a file.`));

const requirePhotos = <Form extends { document: unknown; selfie: unknown }>(form: Form) => ({
  ...form,
  document: requireFile('document', form.document),
  selfie: requireFile('selfie', form.selfie),
});

export const kycRoutes = [
  route(
    kycApi.submit,
    ({ context, caller, body, request }) =>
      submitCheck(context, caller.id, requirePhotos(body), watchForHangUp(request)),
    PHOTO_LIMIT,
  ),
  route(kycApi.get, ({ context, caller }) => readKycState(context, caller.id)),
  route(kycApi.answers, ({ context, caller }) => readAnswers(context, caller.id)),
  route(kycApi.details, ({ context, caller }) => readOwnDetails(context, caller.id)),
  route(
    kycApi.changeDetails,
    ({ context, caller, body, request }) =>
      requestDetailsChange(context, caller.id, requirePhotos(body), watchForHangUp(request)),
    PHOTO_LIMIT,
  ),

  route(
    pinResetApi.request,
    ({ context, caller, body, request }) => {
      const selfie = requireFile('selfie', body.selfie);
      return requestPinReset(context, caller, { ...body, selfie }, watchForHangUp(request));
    },
    PHOTO_LIMIT,
  ),
  route(pinResetApi.get, ({ context, caller }) => readPinReset(context, caller)),
  route(pinResetApi.stop, ({ context, caller }) => stopPinResets(context, caller)),
];

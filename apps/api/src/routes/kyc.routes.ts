import { MAX_PHOTO_BYTES, kycApi } from '@florin/contract';
import { invalidField } from '#lib/refusal';
import { readKycState, submitCheck } from '#service/kyc/kyc.service';
import { route } from './http/route';

export const kycRoutes = [
  route(
    kycApi.submit,
    ({ context, caller, body: { document, selfie, ...details } }) => {
      if (!Buffer.isBuffer(document))
        return invalidField('document', 'Send the document as a file.');
      if (!Buffer.isBuffer(selfie)) return invalidField('selfie', 'Send the selfie as a file.');
      return submitCheck(context, caller.id, { ...details, document, selfie });
    },
    { bodyLimit: MAX_PHOTO_BYTES },
  ),
  route(kycApi.get, ({ context, caller }) => readKycState(context, caller.id)),
];

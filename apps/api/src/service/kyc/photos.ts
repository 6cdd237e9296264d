import type { Db, Row } from '@florin/database';
import { Result, ok } from 'neverthrow';
import { perContext, type Context } from '#lib/context';
import { invalidField, notFound, refuse, type Outcome } from '#lib/refusal';
import { deriveKey, seal, unseal } from '#lib/secrets/crypto';
import { findPhoto, insertPhoto } from './kyc.repository';
import { PhotoProcess } from './photo-process';

export type PhotoKind = Row<'kycPhotos'>['kind'];

const photoKey = perContext(({ config }) => deriveKey(config.secretKey, 'identity photos'));

const photoProcess = new PhotoProcess();

/** Re-encodes a photo as a JPEG, which drops its location and other metadata. */
export async function cleanPhoto(
  kind: PhotoKind,
  upload: Buffer,
  signal?: AbortSignal,
): Promise<Outcome<Buffer>> {
  const jpeg = await photoProcess.rewrite(upload, signal);
  return jpeg
    ? ok(jpeg)
    : invalidField(kind, `The ${kind} is not a JPEG, PNG or WebP photo that we can read.`);
}

export async function storePhoto(
  context: Context,
  tx: Db,
  checkId: string,
  kind: PhotoKind,
  jpeg: Buffer,
) {
  await insertPhoto(tx, { checkId, kind, sealed: seal(photoKey(context), checkId + kind, jpeg) });
}

/** A JPEG, for reviewers only. */
export async function readPhoto(
  context: Context,
  db: Db,
  checkId: string,
  kind: PhotoKind,
): Promise<Outcome<Buffer>> {
  const photo = await findPhoto(db, checkId, kind);
  if (!photo) return notFound('photo');
  return Result.fromThrowable(unseal)(photoKey(context), photo.checkId + kind, photo.sealed).orElse(
    () => refuse('wrong_state', 'That photo was stored under a different SECRET_KEY.'),
  );
}

import type { Db, Row } from '@florin/database';
import { Result, ok } from 'neverthrow';
import { perContext, type Context } from '#lib/context';
import { invalidField, notFound, refuse, type Outcome } from '#lib/refusal';
import { deriveKey, seal, unseal } from '#lib/secrets';
import { PhotoProcess } from './photo-process';

export type PhotoKind = Row<'kycPhotos'>['kind'];

const photoKey = perContext(({ config }) => deriveKey(config.secretKey, 'identity photos'));

const photoProcess = new PhotoProcess();

/** Decodes a photo and writes it anew as a JPEG, which leaves its location and other metadata behind. */
export async function cleanPhoto(kind: PhotoKind, upload: Buffer): Promise<Outcome<Buffer>> {
  const jpeg = await photoProcess.rewrite(upload);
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
  await tx
    .insertInto('kycPhotos')
    .values({ checkId, kind, sealed: seal(photoKey(context), checkId + kind, jpeg) })
    .execute();
}

/** A JPEG, for reviewers only. */
export async function readPhoto(
  context: Context,
  db: Db,
  checkId: string,
  kind: PhotoKind,
): Promise<Outcome<Buffer>> {
  const photo = await db
    .selectFrom('kycPhotos')
    .selectAll()
    .where('checkId', '=', checkId)
    .where('kind', '=', kind)
    .executeTakeFirst();
  if (!photo) return notFound('photo');
  return Result.fromThrowable(unseal)(photoKey(context), photo.checkId + kind, photo.sealed).orElse(
    () => refuse('wrong_state', 'That photo was stored under a different SECRET_KEY.'),
  );
}

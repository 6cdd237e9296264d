import type { Db, Row } from '@florin/database';
import { Result, ResultAsync } from 'neverthrow';
import { perContext, type Context } from '#lib/context';
import { invalidField, notFound, refuse, type Outcome } from '#lib/refusal';
import { deriveKey, seal, unseal } from '#lib/secrets';

export type PhotoKind = Row<'kycPhotos'>['kind'];

const MAX_PIXELS = 100_000_000;
const KEPT_SIDE = 2000;

const photoKey = perContext(({ config }) => deriveKey(config.secretKey, 'identity photos'));

let loadedSharp: ReturnType<typeof loadSharp> | undefined;

/** Only ever once: blocking again would fail any photo being read at that moment. */
const loadSharp = async () => {
  const { default: sharp } = await import('sharp');
  // Photos only: its other decoders, such as SVG's, are not for strangers' files.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp'].map(format => `VipsForeignLoad${format}Buffer`),
  });
  return sharp;
};

/** Decodes a photo and writes it anew as a JPEG, which leaves its location and other metadata behind. */
export async function cleanPhoto(kind: PhotoKind, upload: Buffer): Promise<Outcome<Buffer>> {
  const sharp = await (loadedSharp ??= loadSharp());
  const rewrite = ResultAsync.fromThrowable(async () =>
    sharp(upload, { limitInputPixels: MAX_PIXELS })
      .autoOrient()
      .resize(KEPT_SIDE, KEPT_SIDE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 85 })
      .toBuffer(),
  );
  return rewrite().orElse(() =>
    invalidField(kind, `The ${kind} is not a JPEG, PNG or WebP photo that we can read.`),
  );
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

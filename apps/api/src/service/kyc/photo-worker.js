// Runs as a process of its own, so it is plain JavaScript. It answers each upload with a JPEG, or null.
import { constants, setPriority } from 'node:os';
import sharp from 'sharp';

const MAX_PIXELS = 100_000_000;
const KEPT_SIDE = 2000;

// Allow only photo formats. The other decoders, such as SVG's, are unsafe on untrusted files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map(format => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

// Use one core at most, at a lower priority than payments.
sharp.concurrency(1);
setPriority(constants.priority.PRIORITY_LOW);

const rewrite = async upload =>
  sharp(upload, { limitInputPixels: MAX_PIXELS })
    .autoOrient()
    .resize(KEPT_SIDE, KEPT_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer();

const input = process.stdin[Symbol.asyncIterator]();

/** The next upload is not sent until this one is answered, so no chunk holds parts of two. */
async function readUpload(length) {
  const upload = Buffer.alloc(length);
  for (let end = 0; end < length;) end += (await input.next()).value.copy(upload, end);
  return upload;
}

process.on('message', async length =>
  process.send(
    await readUpload(length)
      .then(rewrite)
      .catch(() => null),
  ),
);
process.on('disconnect', () => process.exit());

// Runs as a process of its own, so it is plain JavaScript. It answers each upload with a JPEG, or null.
import sharp from 'sharp';

const MAX_PIXELS = 100_000_000;
const KEPT_SIDE = 2000;

// Photos only: its other decoders, such as SVG's, are not for strangers' files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map(format => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

const rewrite = async upload =>
  sharp(upload, { limitInputPixels: MAX_PIXELS })
    .autoOrient()
    .resize(KEPT_SIDE, KEPT_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer();

process.on('message', async upload => process.send(await rewrite(upload).catch(() => null)));

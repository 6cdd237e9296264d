import sharp from 'sharp';
import { expect, it } from 'vitest';
import { photo } from '#testing/identity';
import { PhotoProcess } from './photo-process';

it('gives each of many uploads its own answer', async () => {
  const photos = new PhotoProcess();
  const widths = [10, null, 30, 40, null, 60];
  const answers = widths.map(async width => {
    const jpeg = await photos.rewrite(width ? await photo(width).png().toBuffer() : Buffer.of());
    return jpeg && (await sharp(jpeg).metadata()).width;
  });
  expect(await Promise.all(answers)).toEqual(widths);
});

it('gives up on a photo that takes too long, and goes on to the next', async () => {
  const photos = new PhotoProcess(0);
  const upload = await photo().png().toBuffer();
  expect(await Promise.all([photos.rewrite(upload), photos.rewrite(upload)])).toEqual([null, null]);
});

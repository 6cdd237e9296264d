import sharp from 'sharp';
import { expect, it } from 'vitest';
import { cleanPhoto } from './photos';

it('reads every photo when many arrive at once', async () => {
  const photo = await sharp({ create: { width: 40, height: 40, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
  const cleanInTurn = async () => {
    for (let count = 0; count < 25; count += 1)
      expect((await cleanPhoto('selfie', photo)).isOk()).toBe(true);
  };
  await Promise.all(Array.from({ length: 8 }, cleanInTurn));
});

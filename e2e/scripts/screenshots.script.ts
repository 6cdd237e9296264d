import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { expect, test } from '../harness';
import { demoCustomer } from '../harness/demo';
import { confirm } from '../harness/paying';

const OUTPUT = fileURLToPath(new URL('../../docs/screens.png', import.meta.url));
const SCALE = 1.5;
const [WIDTH, HEIGHT, GAP] = [390 * SCALE, 844 * SCALE, 24 * SCALE];

test.use({ demoData: true, deviceScaleFactor: SCALE });

test('draws the README’s strip of screens', async ({ api, app }) => {
  const screens: Buffer[] = [];
  async function capture() {
    await expect(app.page.getByRole('progressbar')).toHaveCount(0);
    await expect(app.page.getByRole('status').first()).toBeEmpty();
    await app.page.mouse.move(0, 0);
    screens.push(await app.page.screenshot());
  }

  const amara = await demoCustomer(api, 'amara');
  await app.open(amara);
  await app.see('British pound');
  await capture();
  await app.tap('Send');
  await app.field('Amount').fill('42.50');
  await capture();
  await app.tap('Continue');
  await app.field('Recipient').fill('@ben');
  await app.tap('Continue');
  await app.field('Reference').fill('Dinner on Friday');
  await app.field('Reference').blur();
  await expect(app.button('Confirm and send')).toBeEnabled();
  await capture();
  await confirm(app, amara);
  await app.see('Completed');
  await capture();
  await app.tap('Done');
  await app.tab('Marketplace');
  await app.see(/AER/);
  await capture();

  const corners = Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="${GAP / 2}"/></svg>`,
  );
  const tiles = screens.map(async (screen, place) => ({
    input: await sharp(screen)
      .composite([{ input: corners, blend: 'dest-in' }])
      .toBuffer(),
    left: GAP + place * (WIDTH + GAP),
    top: GAP,
  }));
  const size = { width: GAP + screens.length * (WIDTH + GAP), height: HEIGHT + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: '#E9E9EE' } })
    .composite(await Promise.all(tiles))
    .png({ palette: true, effort: 10 })
    .toFile(OUTPUT);
});

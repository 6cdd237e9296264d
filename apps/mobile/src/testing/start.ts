import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { tailwindCli } from 'nativewind/dist/metro/tailwind';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { prepareFlorin } from '../../../api/test/testing/prepare';
import { startServer } from '../../../../e2e/harness/server';

/** Compiles the app's classes as NativeWind does under Metro. */
async function compileStyles(platform: string, folder: string) {
  const input = join(__dirname, '../theme/global.css');
  const css = await tailwindCli(() => {}).getCSSForPlatform({ platform, input });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  await writeFile(join(folder, `${platform}.json`), JSON.stringify(styles));
}

/** Each worker has a real API to itself, since some tests move its clock or make it fail. */
export default async function start({ maxWorkers }: { maxWorkers: number }) {
  const root = join(__dirname, '../../../..');
  const styles = await mkdtemp(join(tmpdir(), 'florin-styles-'));
  const [removePrepared] = await Promise.all([
    prepareFlorin(root),
    ...['ios', 'android'].map(platform => compileStyles(platform, styles)),
  ]);
  const servers = await Promise.all(
    Array.from({ length: maxWorkers }, () => startServer({ apiOnly: true })),
  );
  Object.assign(process.env, { TEST_APIS: JSON.stringify(servers), TEST_STYLES: styles });
  Object.assign(globalThis, { servers, removePrepared });
}

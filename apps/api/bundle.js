import { copyFileSync, readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

// What holds native code or reads its own files cannot be bundled, so the package depends on it.
const { dependencies } = JSON.parse(readFileSync('../../package.json', 'utf8'));

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: { florin: 'src/main.ts' },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
});
copyFileSync('../../packages/token/src/florin-token.sol', 'dist/florin-token.sol');
copyFileSync('src/service/kyc/photo-worker.js', 'dist/photo-worker.js');

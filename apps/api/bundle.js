import { copyFileSync, readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

// Packages that hold native code or read their own files cannot be bundled. They are the root
// package's dependencies.
const { dependencies } = JSON.parse(readFileSync('../../package.json', 'utf8'));

const [outdir = 'dist'] = process.argv.slice(2);

rmSync(outdir, { recursive: true, force: true });
await build({
  entryPoints: {
    florin: 'src/main.ts',
    'solver-worker': 'src/service/marketplace/solver-worker.js',
  },
  outdir,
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
copyFileSync('../../packages/token/src/florin-token.sol', `${outdir}/florin-token.sol`);
copyFileSync('src/service/kyc/photo-worker.js', `${outdir}/photo-worker.js`);

// Packs Florin, installs it in an empty folder, and uses it there as a newcomer would.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const folder = mkdtempSync(join(tmpdir(), 'florin-package-'));
const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: 'inherit' });

npm('.', 'pack', '--pack-destination', folder);
const [tarball] = readdirSync(folder);
writeFileSync(join(folder, 'package.json'), '{}');
npm(folder, 'install', `./${tarball}`);

const florin = spawn(join(folder, 'node_modules/.bin/florin'), {
  cwd: folder,
  env: { PATH: process.env.PATH, PORT: '0' },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const exited = once(florin, 'exit');
try {
  await useAt(await addressFrom(florin.stdout));
  console.log('The package serves the app, the API reference and a statement.');
} finally {
  florin.kill();
  await exited;
  rmSync(folder, { recursive: true });
}

async function addressFrom(output) {
  for await (const line of createInterface(output)) {
    const address = /(http\S+)\/app\//.exec(line)?.[1];
    if (address) return address;
  }
  throw new Error('florin ended without printing its address');
}

async function useAt(address) {
  const fetched = async (path, options) => {
    const response = await fetch(address + path, options);
    assert.equal(response.status, 200, path);
    return response.text();
  };
  await fetched(/<script src="([^"]+)"/.exec(await fetched('/app/'))[1]);
  await fetched('/docs');
  const { token } = JSON.parse(
    await fetched('/auth/signin', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: 'amara@example.com', password: 'florin-demo' }),
    }),
  );
  const month = new Date().toISOString().slice(0, 7);
  const headers = { authorization: `Bearer ${token}`, confirmation: 'pin 246810' };
  assert.match(await fetched(`/statements?month=${month}&currency=GBP`, { headers }), /^%PDF/);
}

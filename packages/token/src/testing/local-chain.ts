import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { createTestClient, http, parseEther } from 'viem';
import { generatePrivateKey, privateKeyToAddress } from 'viem/accounts';

/** A throwaway EVM on a free loopback port. */
export async function startLocalChain() {
  const launcher = createRequire(import.meta.url).resolve('@foundry-rs/anvil/bin.mjs');
  const anvil = spawn(process.execPath, [launcher, '--host', '127.0.0.1', '--port', '0'], {
    env: { ...process.env, TARGET_TOOL: 'anvil' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const rpcUrl = await new Promise<string>((resolve, reject) => {
    anvil.once('exit', () => reject(new Error('anvil stopped before it listened')));
    createInterface(anvil.stdout).on('line', line => {
      if (line.startsWith('Listening on')) resolve(line.replace('Listening on ', 'http://'));
    });
  });
  const chain = createTestClient({ mode: 'anvil', transport: http(rpcUrl) });

  return {
    rpcUrl,
    stop: () => void anvil.kill(),
    async fundedKey() {
      const privateKey = generatePrivateKey();
      await chain.setBalance({ address: privateKeyToAddress(privateKey), value: parseEther('10') });
      return privateKey;
    },
  };
}

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Hex } from 'viem';

const SOURCE = 'florin-token.sol';

interface CompilerOutput {
  errors?: { severity: string; formattedMessage: string }[];
  contracts?: { [SOURCE]: { FlorinToken: { evm: { bytecode: { object: string } } } } };
}

/** Compiles the contract from its source, so what is deployed is what can be read. */
export async function compileToken(): Promise<Hex> {
  const { default: solc } = await import('solc');
  const { resolve } = createRequire(import.meta.url);
  const input = {
    language: 'Solidity',
    sources: { [SOURCE]: { content: readFileSync(new URL(SOURCE, import.meta.url), 'utf8') } },
    settings: {
      evmVersion: 'cancun',
      optimizer: { enabled: true },
      outputSelection: { [SOURCE]: { FlorinToken: ['evm.bytecode.object'] } },
    },
  };
  const readImport = (path: string) => ({ contents: readFileSync(resolve(path), 'utf8') });
  const output = solc.compile(JSON.stringify(input), { import: readImport }) as string;
  const { errors = [], contracts } = JSON.parse(output) as CompilerOutput;
  const failure = errors.find(({ severity }) => severity === 'error');
  if (failure || !contracts) throw new Error(failure?.formattedMessage);
  return `0x${contracts[SOURCE].FlorinToken.evm.bytecode.object}`;
}

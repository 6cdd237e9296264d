import { formatMoney } from '@florin/money';
import { Type } from '@sinclair/typebox';
import { Command } from 'commander';
import { readSettings } from '#lib/settings/config';
import { syncChain } from '#service/token/token.service';
import { withContext } from './with-context';

const SETTINGS = {
  TOKEN_RPC_URL: Type.String({ pattern: '^https?://' }),
  TOKEN_OPERATOR_KEY: Type.Unsafe<`0x${string}`>({
    type: 'string',
    pattern: '^0x[0-9a-fA-F]{64}$',
  }),
};

async function matchToken({ redeploy }: { redeploy?: boolean }) {
  const settings = readSettings(SETTINGS, process.env);
  // Loaded here, since viem is slow to load and no other command needs it.
  const { connectOperator, explain } = await import('@florin/token');
  await withContext(async context => {
    const operator = await connectOperator(
      { rpcUrl: settings.TOKEN_RPC_URL, privateKey: settings.TOKEN_OPERATOR_KEY },
      (step, hash) => console.error(`Waiting for ${step}: ${hash}`),
    );
    const { address, issued, reserve } = await syncChain(context, operator, redeploy);
    console.log(
      `${address} on chain ${operator.chainId} has ${formatMoney(issued, 'FLN')}, backed by ${formatMoney(reserve, 'GBP')}.`,
    );
  }).catch((cause: unknown) => {
    throw explain(cause);
  });
}

export const tokenCommands = [
  new Command('token')
    .description('deploy FLN if need be, then mint or burn to match the ledger')
    .option('--redeploy', 'deploy a new contract, as after a test chain was reset')
    .action(matchToken),
];

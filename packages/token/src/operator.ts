import { createWalletClient, getAddress, getContract, http, publicActions, type Hex } from 'viem';
import { privateKeyToAccount } from 'viem/accounts';
import { florinTokenAbi } from './abi';
import { compileToken } from './compile';

const POLL_MS = 500;

/** What the ledger says: FLN in minor units, and the reserve in pence. */
export interface Backing {
  issued: bigint;
  reserve: bigint;
}

/** Connects to the operator's own node, to deploy and manage the FLN contract. */
export async function connectOperator(
  { rpcUrl, privateKey }: { rpcUrl: string; privateKey: Hex },
  onSent: (step: string, hash: Hex) => void,
) {
  const client = createWalletClient({
    account: privateKeyToAccount(privateKey),
    transport: http(rpcUrl),
    pollingInterval: POLL_MS,
  }).extend(publicActions);
  const onThisChain = { chain: null };

  async function mined(step: string, hash: Hex) {
    onSent(step, hash);
    const receipt = await client.waitForTransactionReceipt({ hash });
    if (receipt.status === 'reverted') throw new Error(`The chain reverted ${step} (${hash}).`);
    return receipt;
  }

  return {
    chainId: await client.getChainId(),

    async deploy(): Promise<string> {
      const contract = { abi: florinTokenAbi, bytecode: await compileToken(), ...onThisChain };
      const { contractAddress } = await mined('deploy', await client.deployContract(contract));
      return getAddress(contractAddress ?? '');
    },

    /** Each step starts from what the chain holds, so a run that was cut short can be repeated. */
    async match(address: string, { issued, reserve }: Backing) {
      const { read, write } = getContract({
        address: getAddress(address),
        abi: florinTokenAbi,
        client,
      });
      const [supply, attested] = await Promise.all([read.totalSupply(), read.reservePence()]);
      // In this order the supply is within the reserve after every step.
      if (supply > issued) await mined('burn', await write.burn([supply - issued], onThisChain));
      if (attested !== reserve) {
        await mined('attest', await write.attestReserve([reserve], onThisChain));
      }
      if (supply < issued) await mined('mint', await write.mint([issued - supply], onThisChain));
    },
  };
}

export type Operator = Awaited<ReturnType<typeof connectOperator>>;

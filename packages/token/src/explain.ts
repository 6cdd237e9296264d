import {
  BaseError,
  ContractFunctionRevertedError,
  ContractFunctionZeroDataError,
  HttpRequestError,
} from 'viem';

const REVERTS: Record<string, string> = {
  OwnableUnauthorizedAccount: 'That key does not own the contract.',
  ERC20InsufficientBalance: 'The operator’s address holds less FLN than must be burnt.',
};

function describe(error: BaseError) {
  if (error.walk(cause => cause instanceof HttpRequestError)) return 'The node did not answer.';
  if (error.walk(cause => cause instanceof ContractFunctionZeroDataError)) {
    return 'The contract is no longer on that chain. If the chain was reset, use --redeploy.';
  }
  const revert = error.walk(cause => cause instanceof ContractFunctionRevertedError);
  const name = revert instanceof ContractFunctionRevertedError && revert.data?.errorName;
  return (name && REVERTS[name]) || error.shortMessage.replace(/\s+/g, ' ');
}

/** A chain's failure in one line. viem's own runs to pages, and shows the node's private address. */
export const explain = (error: unknown) =>
  error instanceof BaseError ? new Error(describe(error)) : error;

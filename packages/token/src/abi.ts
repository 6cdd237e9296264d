import { erc20Abi, parseAbi } from 'viem';

/** The part of the contract that the operator uses, typed. */
export const florinTokenAbi = [
  ...erc20Abi,
  ...parseAbi([
    'function reservePence() view returns (uint256)',
    'function attestReserve(uint256 pence)',
    'function mint(uint256 amount)',
    'function burn(uint256 amount)',
    'error SupplyExceedsReserve(uint256 supply, uint256 reservePence)',
    'error OwnableUnauthorizedAccount(address account)',
    'error ERC20InsufficientBalance(address sender, uint256 balance, uint256 needed)',
  ]),
] as const;

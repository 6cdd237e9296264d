import * as contract from '@florin/contract';

/** The contract's groups of endpoints, such as `walletsApi`, by name. */
export type EndpointGroups = Pick<typeof contract, Extract<keyof typeof contract, `${string}Api`>>;

/** Every endpoint of the contract, with its group and its name there. */
export const ENDPOINTS = Object.entries(contract)
  .filter(([group]) => group.endsWith('Api'))
  .flatMap(([group, endpoints]) =>
    Object.entries(endpoints as Record<string, contract.Endpoint>).map(([name, endpoint]) => ({
      group: group as keyof EndpointGroups,
      name,
      endpoint,
    })),
  );

/** Whether an endpoint's replies are stored for offline use. What a reviewer sees of others is not. */
export const isStoredOffline = ({ method, access }: contract.Endpoint) =>
  method === 'GET' && access !== 'reviewer';

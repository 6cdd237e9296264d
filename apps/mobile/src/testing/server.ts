/** This worker's own API. */
export const server: { url: string; sandboxKey: string } = JSON.parse(process.env.TEST_APIS!)[
  Number(process.env.JEST_WORKER_ID) - 1
];

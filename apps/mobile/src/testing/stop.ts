import { rm } from 'node:fs/promises';

export default async function stop() {
  const { servers, removePrepared } = globalThis as any;
  await Promise.all(servers.map((server: any) => server.stop()));
  await removePrepared();
  await rm(process.env.TEST_STYLES!, { recursive: true });
}

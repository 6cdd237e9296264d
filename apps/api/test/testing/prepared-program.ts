import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** Node's arguments for running what `prepareFlorin` made. */
export function listProgramArguments() {
  const folder = process.env.TEST_PREPARED!;
  const savedClusters = pathToFileURL(join(folder, '../test/testing/saved-clusters.js'));
  return ['--import', savedClusters.href, join(folder, 'florin.js')];
}

import { configDefaults, defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const needingPostgres = process.env.TEST_DATABASE_URL
  ? []
  : ['test/proof/{crashes,database-faults,database-addresses}.spec.ts'];

const isSlow = ({ moduleId }: TestSpecification) => moduleId.includes('/test/proof/');

/** A slow file that started last would leave the other workers idle. */
class SlowFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    return (await super.sort(files)).sort((a, b) => Number(isSlow(b)) - Number(isSlow(a)));
  }
}

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    globalSetup: 'test/testing/global-setup.ts',
    setupFiles: 'test/testing/each-file.ts',
    // Loading the API and compiling the embedded database take longer than most files' tests.
    isolate: false,
    maxWorkers: '100%',
    sequence: { sequencer: SlowFirst },
    expect: { poll: { timeout: 30_000 } },
    exclude: [...configDefaults.exclude, ...needingPostgres],
  },
});

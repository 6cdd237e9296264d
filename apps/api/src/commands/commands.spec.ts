import { expect, it } from 'vitest';
import { runFlorin } from '#testing/spawn-florin';

it('names an unknown command, and the nearest that it knows', async () => {
  expect(await runFlorin(['audti'], {})).toMatchObject({
    code: 1,
    stderr: "error: unknown command 'audti'\n(Did you mean audit?)\n",
  });
});

it('serves when no command is named', async () => {
  const { stderr } = await runFlorin(['--api-only'], { PORT: 'none' });
  expect(stderr).toMatch(/^florin: Check the settings: PORT/);
});

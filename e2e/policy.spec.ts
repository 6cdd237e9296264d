import { expect, test } from './harness';

// The harness fails any test in which the policy blocks something.
test('the app and the API reference run under a policy that forbids inline script', async ({
  app,
  page,
  server,
}) => {
  for (const [path, words] of [
    ['/app/review/log', 'Create account'],
    ['/docs', 'Florin API'],
  ] as const) {
    const reply = await page.goto(server.url + path);
    expect(reply!.headers()['content-security-policy']).toContain("script-src 'self';");
    await app.see(words);
  }
});

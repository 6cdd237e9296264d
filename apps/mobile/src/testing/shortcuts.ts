// These save time and memory under Jest, and change nothing that the app does.

// React records a stack for each element until this count passes its limit. That is a quarter of
// the time spent drawing, and only adds detail to React's warnings.
Object.defineProperty(
  require('react').__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);

// Each of React Native's exports is a getter that calls `require`, which Jest makes slow.
const reactNative = require('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let loaded: unknown;
  if (get) Object.defineProperty(reactNative, name, { get: () => (loaded ??= get()) });
}

// The cache's timers run for a day, and each would keep its file's whole app in memory.
const timers = new Set<ReturnType<typeof setTimeout>>();
const startTimer = setTimeout;
globalThis.setTimeout = ((...given: Parameters<typeof setTimeout>) => {
  const timer = startTimer(...given);
  timers.add(timer);
  return timer;
}) as typeof setTimeout;
afterAll(() => timers.forEach(clearTimeout));

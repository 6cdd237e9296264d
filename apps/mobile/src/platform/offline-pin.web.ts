/** A browser keeps no PIN hash, so it unlocks only while online. */
export const offlinePin = {
  keep: async () => {},
  check: async () => 'unknown' as const,
  forget: async () => {},
};

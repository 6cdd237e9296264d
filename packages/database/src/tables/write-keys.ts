export interface WriteKeyTables {
  /** The idempotency keys of writes that move no money. Those of money calls are `operations`. */
  writeKeys: {
    userId: string;
    keyHash: string;
    state: 'running' | 'done' | 'abandoned' | 'unknown';
    requestHash: string | null;
    sealedReply: Buffer | null;
    createdAt: Date;
  };
}

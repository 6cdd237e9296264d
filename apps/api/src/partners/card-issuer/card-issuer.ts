/** Makes Florin's cards and keeps their numbers. It asks Florin to approve each purchase. */
export interface CardIssuer {
  /** Idempotent: the same key always returns the same card. */
  issue(key: string): Promise<{ issuerRef: string; last4: string }>;
}

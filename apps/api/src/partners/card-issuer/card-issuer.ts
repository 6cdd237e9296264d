/** Makes Florin's cards and keeps their numbers. It asks Florin to approve each purchase. */
export interface CardIssuer {
  /** Gives the same card for the same key, however often it is asked. */
  issue(key: string): Promise<{ issuerRef: string; last4: string }>;
}

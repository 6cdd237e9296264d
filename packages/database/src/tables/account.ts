export interface AccountTables {
  /** The session that asked for a new PIN by selfie, and that PIN until the check is decided. */
  pinResets: { checkId: string; tokenHash: string; pinHash: string | null };
  issuedRecoveryCodes: {
    userId: string;
    codeHash: string;
    issuedAt: Date;
    usableAt: Date;
    expiresAt: Date;
  };
  /** A closed account's email moves here, which frees it for a new sign-up. */
  accountClosures: { userId: string; email: string | null; closedAt: Date; erasedAt: Date | null };
}

import type { CheckPurpose, User } from '@florin/contract';
import type { FiatAsset } from '@florin/money';
import type { Generated } from 'kysely';

export interface UserTables {
  /** The legal name, date of birth and country are set only once they are verified. */
  users: {
    id: string;
    email: string;
    handle: string;
    legalName: string | null;
    dob: string | null;
    country: string | null;
    homeCurrency: Generated<FiatAsset>;
    homeCurrencyChosen: Generated<boolean>;
    kycStatus: Generated<User['kycStatus']>;
    role: Generated<User['role']>;
    bannersEnabled: Generated<boolean>;
    createdAt: Date;
  };
  credentials: {
    userId: string;
    passwordHash: string;
    recoveryHash: string;
    pinHash: string | null;
    recoveryConfirmed: Generated<boolean>;
    /** Identifies the latest sign-up or recovery, for as long as its device may retry it. */
    retryHash: string | null;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    deviceKeyHash: string | null;
    id: Generated<string>;
    deviceHash: string | null;
    deviceName: string | null;
    pinPassed: Generated<boolean>;
    /** A quick hash of the PIN, keyed by the session's token. */
    pinVerifier: string | null;
    wrongPins: Generated<number>;
    locked: Generated<boolean>;
    lastUsedAt: Generated<Date>;
    startedAt: Date;
    expiresAt: Date;
  };
  /** The devices on which a user has passed the PIN. */
  knownDevices: { userId: string; deviceHash: string; passedAt: Date };
  throttles: { key: string; tries: number; resetsAt: Date };
  kycChecks: {
    id: string;
    userId: string;
    purpose: CheckPurpose;
    /** The passed check that a change of details would replace. */
    previousId: string | null;
    legalName: string;
    dob: string;
    country: string;
    address: string;
    /** `pending` and `review` both wait for a reviewer; `review` matched the sanctions list. */
    result: 'pending' | 'review' | 'passed' | 'failed';
    reason: string | null;
    screeningMatch: SanctionsMatch | null;
    submittedAt: Date;
    decidedAt: Date | null;
  };
  kycPhotos: { checkId: string; kind: 'document' | 'selfie'; sealed: Buffer };
}

export interface SanctionsMatch {
  uniqueId: string;
  listedName: string;
  regime: string;
}

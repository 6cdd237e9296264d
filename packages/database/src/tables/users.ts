import type { User } from '@florin/contract';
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
    wrongPins: Generated<number>;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    deviceKeyHash: string | null;
    locked: Generated<boolean>;
    startedAt: Date;
    expiresAt: Date;
  };
  throttles: { key: string; tries: number; resetsAt: Date };
  kycChecks: {
    id: string;
    userId: string;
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

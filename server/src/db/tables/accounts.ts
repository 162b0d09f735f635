import type { Role } from '@telecom/contract/route';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    role: Role;
    /** Null for an agent. */
    companyId: string | null;
    email: string | null;
    passwordHash: string | null;
    consentVersion: string | null;
    consentedAt: Date | null;
    createdAt: Date;
    lineCeasedAt: Date | null;
  };
  simLinks: {
    userId: string;
    lineId: string;
    isPrimary: boolean;
    historyFrom: string | null;
    linkedAt: Date;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    needsConfirmation: Generated<boolean>;
    expiresAt: Date;
  };
  codes: {
    id: Generated<number>;
    recipient: string;
    purpose: string;
    hash: string;
    wrongTries: number;
    isSpent: Generated<boolean>;
    expiresAt: Date;
  };
}

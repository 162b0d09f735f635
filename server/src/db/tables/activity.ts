import type { ActivityAction } from '@telecom/contract/features/activity/rules';
import type { Generated } from 'kysely';

export interface ActivityDetails {
  /** The line's cost centre after an `editHolder`. */
  costCentre?: string | null;
  /** How many lines an `importHolders` changed. */
  lineCount?: number;
}

export interface ActivityTables {
  activity: {
    id: Generated<number>;
    companyId: string;
    action: ActivityAction;
    lineId: string | null;
    actorLogin: string | null;
    actorName: string | null;
    holderName: string | null;
    orderId: string | null;
    bulkChangeId: string | null;
    details: ActivityDetails;
    createdAt: Date;
  };
  actors: { id: string; login: string | null; name: string | null };
}

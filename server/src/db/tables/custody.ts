import type { BlockEnding } from '@telecom/contract/features/custody/rules';
import type { Generated } from 'kysely';

export interface CustodyTables {
  handOvers: {
    lineId: string;
    id: Generated<number>;
    endedAt: Date | null;
    givenOn: string | null;
  };
  simBlocks: {
    lineId: string;
    id: Generated<number>;
    orderId: string;
    remedyId: string | null;
    reportedAt: Date;
    liftedAt: Date | null;
    liftedBy: BlockEnding | null;
  };
}

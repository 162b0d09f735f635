export interface SpendTables {}

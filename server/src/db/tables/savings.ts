export interface SavingTables {}

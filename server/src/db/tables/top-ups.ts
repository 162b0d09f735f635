export interface TopUpTables {}

export interface CustodyTables {}

export interface AbroadTables {}

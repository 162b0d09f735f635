export interface HolderTables {}

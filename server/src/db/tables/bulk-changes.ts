export interface BulkChangeTables {}

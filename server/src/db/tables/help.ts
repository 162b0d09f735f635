export interface HelpTables {}

import type { ColumnType, Generated } from 'kysely';

export interface HelpTables {
  importedFaqs: {
    isOnlyRow: Generated<boolean>;
    edition: Generated<string>;
    entries: ColumnType<unknown, string, unknown>;
  };
}
